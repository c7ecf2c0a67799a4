/** The event stream is never silent for longer than this, so that proxies keep it open. */
export const HEARTBEAT_INTERVAL_MS = 15_000;

/** The data of one server-sent event. A null `taskId` means that any task may have changed. */
export interface TaskEvent {
  taskId: string | null;
}
