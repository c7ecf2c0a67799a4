import { instantInputSchema } from '@volunteer/core/schemas/fields';
import { registerAccessControl } from '@volunteer/server/access/access-control';
import type { Dependencies } from '@volunteer/server/context';
import { createDatabase } from '@volunteer/server/db/database';
import { createPool } from '@volunteer/server/db/pool';
import type { Api } from '@volunteer/server/http/api';
import { createServer } from '@volunteer/server/server';
import { createServices } from '@volunteer/server/services';
import { parseSettings } from '@volunteer/server/settings';
import { pino } from 'pino';
import { z } from 'zod';
import { registerDevPage } from './dev-page';
import { createFakeClock, type FakeClock } from './fakes/fake-clock';
import { createDevGeocoder } from './fakes/fake-geocoder';
import { createFakeCodeSender, createFakeNotifier, type SentMessage } from './fakes/fake-senders';
import { runDueWork } from './run-due-work';
import { registerSignInAsRoute } from './sign-in-as';

const DEV_ENVIRONMENT = {
  SECRET: 'development-only-4f9Qz7XcK2mVb8LwT5nHy3RjD6pG',
  PUBLIC_URL: 'http://localhost:3000',
  SMS_ALLOW_DRAMA_NUMBERS: 'true',
};

interface DevServerOptions extends Partial<Pick<Dependencies, 'codeSender' | 'notifier' | 'logger'>> {
  /** Settings by their environment names. `DATABASE_URL` is required. */
  environment: Record<string, string | undefined>;
  clock?: FakeClock;
  onMessage?: (message: SentMessage) => void;
}

/** Builds the production server with fake senders, geocoder and clock, and adds the `/dev` routes. */
export async function createDevServer({
  environment,
  clock = createFakeClock(),
  onMessage,
  ...overrides
}: DevServerOptions) {
  const messages: SentMessage[] = [];
  const recordMessage = (message: SentMessage) => {
    messages.push(message);
    onMessage?.(message);
  };

  const settings = parseSettings({ ...DEV_ENVIRONMENT, ...environment });
  const pool = createPool(settings.DATABASE_URL);
  const db = createDatabase(pool);
  const services = createServices({
    settings,
    pool,
    db,
    clock,
    logger: pino({ level: 'error' }),
    codeSender: createFakeCodeSender(recordMessage),
    notifier: createFakeNotifier(recordMessage),
    createGeocoder: createDevGeocoder,
    ...overrides,
  });

  const server = await createServer(services);
  await server.register(
    (api: Api) => {
      registerAccessControl(api, services);
      registerSignInAsRoute(api);
      registerDevPage(api);
      api.get('/messages', { config: { permission: 'public' } }, () => messages);
      api.put(
        '/clock',
        { config: { permission: 'public' }, schema: { body: z.object({ now: instantInputSchema }) } },
        async ({ body }) => {
          clock.setNow(body.now);
          await runDueWork(services);
          return { now: clock.getNow() };
        },
      );
    },
    { prefix: '/dev' },
  );

  async function close(): Promise<void> {
    await server.close();
    await pool.end();
  }
  return { server, services, clock, messages, close };
}

export type DevServer = Awaited<ReturnType<typeof createDevServer>>;
