import { useDeferredValue, type ReactNode } from 'react';

/**
 * When the parent renders again, keeps the previous `children` until the tapped control has been painted.
 * The children's own state still updates at once, so never wrap a field whose value comes from the parent.
 */
export function DeferredUpdates({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}

/** Mounts `children` in the background, after the rest of the parent has been painted. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
