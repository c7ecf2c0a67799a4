import { PassThrough, type Readable } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS, type TaskEvent } from '@volunteer/core/events';
import { canManageTask } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { Services } from '../context';
import { ApiError } from '../http/api-error';
import { createChangeListener } from './change-listener';
import type { TaskChange } from './change-publisher';
import { getSessionRoles } from './get-session-roles';

export const MAX_STREAMS_PER_USER = 10;
export const MAX_STREAMS_PER_SERVER = 2000;
const MAX_BUFFERED_BYTES = 64 * 1024;
const SESSION_CHECK_INTERVAL_MS = 1000;

function formatEvent(name: 'change' | 'resync', event: TaskEvent): string {
  return `event: ${name}\ndata: ${JSON.stringify(event)}\n\n`;
}

const HEARTBEAT = ': heartbeat\n\n';
const RESYNC_EVENT = formatEvent('resync', { taskId: null });

interface Subscriber {
  viewer: Viewer;
  stream: PassThrough;
}

/** Fans task changes out to the open event streams of this server process. */
export function createEventHub({ db, clock, logger, settings }: Services) {
  const subscribers = new Set<Subscriber>();
  let isCheckingSessions = false;
  let isClosed = false;

  const listener = createChangeListener({
    databaseUrl: settings.DATABASE_URL,
    logger,
    onChange: sendChange,
    onConnect: () => broadcastMessage(RESYNC_EVENT),
  });
  const timers = [
    setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS).unref(),
    setInterval(() => void endRevokedStreams(), SESSION_CHECK_INTERVAL_MS).unref(),
  ];

  function sendMessage({ stream }: Subscriber, message: string): void {
    // A client that has stopped reading resyncs when it reconnects.
    if (stream.writableLength > MAX_BUFFERED_BYTES) stream.destroy();
    else stream.write(message);
  }

  function broadcastMessage(message: string): void {
    for (const subscriber of subscribers) sendMessage(subscriber, message);
  }

  function sendChange(change: TaskChange): void {
    const message = formatEvent('change', { taskId: change.taskId });
    for (const subscriber of subscribers) {
      if (canManageTask(subscriber.viewer, change)) sendMessage(subscriber, message);
    }
  }

  /** Without a LISTEN connection changes go unseen, so each heartbeat tells the clients to refetch. */
  function sendHeartbeat(): void {
    broadcastMessage(listener.isConnected() ? HEARTBEAT : RESYNC_EVENT);
  }

  function endStream(subscriber: Subscriber): void {
    subscribers.delete(subscriber);
    subscriber.stream.end();
  }

  /** Ends each stream whose session has ended, or whose user was suspended or given another role. */
  async function endRevokedStreams(): Promise<void> {
    if (subscribers.size === 0 || isCheckingSessions) return;
    isCheckingSessions = true;
    const checkedSubscribers = [...subscribers];
    try {
      const sessionIds = checkedSubscribers.map(({ viewer }) => viewer.sessionId);
      const roles = await getSessionRoles(db, sessionIds, clock.getNow());
      checkedSubscribers
        .filter(({ viewer }) => roles.get(viewer.sessionId) !== viewer.role)
        .forEach(endStream);
    } catch (error) {
      logger.warn({ err: error }, 'Checking the sessions of event streams failed');
    } finally {
      isCheckingSessions = false;
    }
  }

  return {
    /** The stream starts with a `resync` event. Destroying it unsubscribes. */
    async openStream(viewer: Viewer): Promise<Readable> {
      if (!isClosed) await listener.start();
      if (isClosed) throw new ApiError('service_unavailable');

      const ownStreamCount = [...subscribers].filter((other) => other.viewer.id === viewer.id).length;
      if (ownStreamCount >= MAX_STREAMS_PER_USER || subscribers.size >= MAX_STREAMS_PER_SERVER) {
        throw new ApiError('too_many_streams', { status: 429 });
      }
      const subscriber = { viewer, stream: new PassThrough() };
      subscribers.add(subscriber);
      subscriber.stream.on('close', () => subscribers.delete(subscriber));
      sendMessage(subscriber, RESYNC_EVENT);
      return subscriber.stream;
    },

    async close(): Promise<void> {
      isClosed = true;
      timers.forEach(clearInterval);
      subscribers.forEach(endStream);
      await listener.stop();
    },
  };
}
