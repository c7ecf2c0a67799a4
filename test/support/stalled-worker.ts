// A child process whose worker starts sends that never finish, so that its parent can kill it mid-run.
import { startWorker } from '@volunteer/server/delivery/worker';
import { createDevServer } from '../../dev/dev-server';

const { databaseUrl, now, timing } = JSON.parse(process.argv[2]);

const { services, clock } = await createDevServer({
  environment: { DATABASE_URL: databaseUrl },
  notifier: { channels: ['email'], send: () => new Promise(() => process.send('sending')) },
});
clock.setNow(now);
await startWorker(services, timing);
