import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { TASK_CHANGES_CHANNEL, type TaskChange } from './change-publisher';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

interface ChangeListenerOptions {
  databaseUrl: string;
  logger: FastifyBaseLogger;
  onChange: (change: TaskChange) => void;
  /** Called for every new connection. Changes published before it are not replayed. */
  onConnect: () => void;
}

/** Holds one LISTEN connection outside the pool, and replaces it whenever it fails. */
export function createChangeListener({ databaseUrl, logger, onChange, onConnect }: ChangeListenerOptions) {
  let currentClient: pg.Client | undefined;
  let latestAttempt: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isConnected = false;

  function scheduleReconnect(client: pg.Client, error: unknown): void {
    // One failure can both reject a query and emit `error`.
    if (client !== currentClient) return;
    if (isConnected) logger.warn({ err: error }, 'The LISTEN connection was lost');
    currentClient = undefined;
    isConnected = false;
    void client.end();
    clearTimeout(timer);
    timer = setTimeout(() => {
      latestAttempt = connect();
    }, RECONNECT_DELAY_MS);
  }

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'change-listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    currentClient = client;
    const handleError = (error: unknown) => scheduleReconnect(client, error);
    client.on('error', handleError);
    client.on('notification', ({ payload }) => {
      if (payload) onChange(JSON.parse(payload) as TaskChange);
    });

    try {
      await client.connect();
      await client.query(`listen ${TASK_CHANGES_CHANNEL}`);
    } catch (error) {
      handleError(error);
      return;
    }
    isConnected = true;
    // An idle connection that the network dropped reports no error until it is written to.
    timer = setInterval(() => void client.query('select 1').catch(handleError), PING_INTERVAL_MS);
    onConnect();
  }

  return {
    isConnected: () => isConnected,
    /** Connects on the first call. Resolves when the latest attempt has settled, and never rejects. */
    start: () => (latestAttempt ??= connect()),
    async stop(): Promise<void> {
      await latestAttempt;
      clearTimeout(timer);
      const client = currentClient;
      currentClient = undefined;
      await client?.end();
    },
  };
}
