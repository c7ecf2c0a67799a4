/** Wraps `operation` so that calls made while it is in flight share its result. */
export function deduplicateCalls<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let inFlight: Promise<Result> | null = null;
  return () =>
    (inFlight ??= operation().finally(() => {
      inFlight = null;
    }));
}
