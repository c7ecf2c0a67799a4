import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from './command-error';
import type { Database } from './db/database';
import { startWorker } from './delivery/worker';
import { getPostcodeEdition } from './postcodes/get-postcode-edition';
import { openServices } from './production/open-services';
import { parseProductionSettings } from './production/production-settings';
import { drainServer, registerShutdown } from './production/shutdown';
import { runCommand } from './run-command';
import { createServer } from './server';
import { startListening } from './start-listening';
import { serveWebApp } from './web/serve-web-app';

const WEB_DIRECTORY = join(import.meta.dirname, '../../app/dist');

async function assertInstalled(db: Database): Promise<void> {
  const problems = [];
  if (!(await getPostcodeEdition(db))) problems.push('The postcode table is empty. Run: npm run postcodes');
  if (!existsSync(join(WEB_DIRECTORY, 'index.html')))
    problems.push('The web app is not built. Run: npm run build');
  if (problems.length > 0) throw new CommandError(problems.join('\n'));
}

await runCommand(async () => {
  const settings = parseProductionSettings(process.env);
  const { services, closeServices } = await openServices(settings);
  await assertInstalled(services.db);

  const server = await createServer(services);
  await serveWebApp(server, WEB_DIRECTORY);
  const worker = await startWorker(services);
  registerShutdown(services.logger, async () => {
    await Promise.all([drainServer(server), worker.stop()]);
    await closeServices();
  });

  await startListening(server);
});
