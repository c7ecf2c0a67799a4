import { useState } from 'react';

interface Action<Args extends unknown[]> {
  /** Resolves to whether the operation succeeded. It never rejects: the failure is stored in `error`. */
  run: (...args: Args) => Promise<boolean>;
  isPending: boolean;
  error: unknown;
}

/** A mutation's `run` resolves to `{ok: false, error}` instead of rejecting. This rethrows that error. */
export function throwIfFailed(result: unknown): void {
  if (typeof result === 'object' && result !== null && 'ok' in result && 'error' in result)
    throw result.error;
}

/** Tracks an asynchronous `operation` for a `Button` and an `ErrorBanner`. Requests use `useApiMutation`. */
export function useAction<Args extends unknown[]>(operation: (...args: Args) => unknown): Action<Args> {
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });

  async function run(...args: Args): Promise<boolean> {
    setState({ isPending: true });
    try {
      throwIfFailed(await operation(...args));
      setState({ isPending: false });
      return true;
    } catch (error) {
      setState({ isPending: false, error });
      return false;
    }
  }

  return { run, isPending: state.isPending, error: state.error };
}
