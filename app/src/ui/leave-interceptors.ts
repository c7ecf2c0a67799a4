// A navigator cannot tell a link that replaces a form from the form's own redirect after saving, so such
// links ask here first.

/** Receives a navigation that would discard input, and calls it once the user agrees. */
type LeaveInterceptor = (leave: () => void) => void;

const interceptors = new Set<LeaveInterceptor>();

/** Returns a function that removes `interceptor` again. */
export function addLeaveInterceptor(interceptor: LeaveInterceptor): () => void {
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}

export function hasUnsavedInput(): boolean {
  return interceptors.size > 0;
}

/** Calls `leave` at once, or after asking if the screen has unsaved input. */
export function requestLeave(leave: () => void): void {
  const [interceptor] = interceptors;
  if (interceptor) interceptor(leave);
  else leave();
}
