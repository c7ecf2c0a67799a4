import { HEARTBEAT_INTERVAL_MS, type TaskEvent } from '@volunteer/core/events';
import { createParser } from 'eventsource-parser';
import type { Unsubscribe } from '../device/device';

const POLL_INTERVAL_MS = 5000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS;

type OpenStream = (path: string, signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
type TaskEventListener = (event: TaskEvent) => void;

/** Resolves when the server ends the stream. Rejects if it fails, is aborted or misses its heartbeats. */
async function readEvents(openStream: OpenStream, request: AbortController, onEvent: TaskEventListener) {
  const reader = (await openStream('/api/events', request.signal)).getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as TaskEvent) });
  for (;;) {
    const idleTimer = setTimeout(() => request.abort(), IDLE_TIMEOUT_MS);
    const { done, value } = await reader.read().finally(() => clearTimeout(idleTimer));
    if (done) return;
    parser.feed(decoder.decode(value, { stream: true }));
  }
}

/** Keeps a stream open. While it is down, emits an event with a null `taskId` at the poll interval. */
function connectToEvents(openStream: OpenStream, onEvent: TaskEventListener): Unsubscribe {
  let request: AbortController;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isConnected = false;
  let isStopped = false;

  function handleEvent(event: TaskEvent): void {
    isConnected = true;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    onEvent(event);
  }

  function scheduleReconnect(): void {
    isConnected = false;
    if (isStopped) return;
    // The jitter spreads out the clients of a restarted server.
    reconnectTimer = setTimeout(connect, reconnectDelayMs * (0.5 + Math.random()));
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function connect(): void {
    request = new AbortController();
    readEvents(openStream, request, handleEvent).then(scheduleReconnect, scheduleReconnect);
  }

  connect();
  const pollTimer = setInterval(() => {
    if (!isConnected) onEvent({ taskId: null });
  }, POLL_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    request.abort();
  };
}

// Listeners share one stream, because a browser allows only six connections to an HTTP/1.1 host.
const listeners = new Set<TaskEventListener>();
let disconnect: Unsubscribe | undefined;

export function subscribeToTaskEvents(openStream: OpenStream, listener: TaskEventListener): Unsubscribe {
  listeners.add(listener);
  disconnect ??= connectToEvents(openStream, (event) => listeners.forEach((notify) => notify(event)));
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    disconnect?.();
    disconnect = undefined;
  };
}
