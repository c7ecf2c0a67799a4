// Selecting another entry or view can unmount a form without removing its route, which the navigator cannot
// intercept. Such controls ask here first.

/** Receives a navigation that would discard input, and calls it once the user agrees. */
type LeaveInterceptor = (leave: () => void) => void;

const interceptors = new Set<LeaveInterceptor>();

/** Returns a function that removes `interceptor` again. */
export function addLeaveInterceptor(interceptor: LeaveInterceptor): () => void {
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}

/** Calls `leave` at once, or after asking if the screen has unsaved input. */
export function requestLeave(leave: () => void): void {
  const [interceptor] = interceptors;
  if (interceptor) interceptor(leave);
  else leave();
}
