/** A failure that the operator can fix from its message alone, so no stack trace is printed. */
export class CommandError extends Error {}

/** Node reports a refused connection to a dual-stack host with a `code` and an empty message. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message || String((error as NodeJS.ErrnoException).code);
  return error.cause ? `${message}: ${getErrorMessage(error.cause)}` : message;
}
