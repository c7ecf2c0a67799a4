import { randomBytes } from 'node:crypto';
import { generateVapidSettings } from './adapters/web-push-sender';
import { CommandError } from './command-error';
import type { Context } from './context';
import {
  appointCoordinator,
  resetCodeLimit,
  testChannels,
  verifyCoordinatorDbs,
} from './production/admin-commands';
import { openServices } from './production/open-services';
import { parseProductionSettings } from './production/production-settings';
import { runCommand } from './run-command';
import { createJobContext } from './services';

interface Command {
  /** A last name that ends in "..." takes one or more values. */
  parameters: string[];
  summary: string;
  /** Returns the text to print. */
  run: (values: string[]) => string | Promise<string>;
}

function withContext(operation: (context: Context, ...values: string[]) => Promise<string>): Command['run'] {
  return async (values) => {
    const { services, closeServices } = await openServices(parseProductionSettings(process.env));
    return operation(createJobContext(services), ...values).finally(closeServices);
  };
}

const COMMANDS = new Map(
  Object.entries<Command>({
    'appoint-coordinator': {
      parameters: ['CONTACT'],
      summary: 'Make this person a coordinator, creating the account if needed',
      run: withContext(appointCoordinator),
    },
    'verify-dbs': {
      parameters: ['CONTACT', 'EXPIRY', 'adults|children|both'],
      summary: 'Record the DBS check of the only coordinator',
      run: withContext(verifyCoordinatorDbs),
    },
    'reset-code-limit': {
      parameters: ['CONTACT'],
      summary: 'Let this person sign in again after too many wrong codes',
      run: withContext(resetCodeLimit),
    },
    'test-message': {
      parameters: ['CONTACT...'],
      summary: 'Send a message to each contact and its devices, and report on every channel',
      run: withContext(testChannels),
    },
    'generate-secret': {
      parameters: [],
      summary: 'Print a new SECRET line for .env',
      run: () => `SECRET=${randomBytes(48).toString('base64url')}`,
    },
    'vapid-keys': {
      parameters: [],
      summary: 'Print new browser push keys for .env',
      run: generateVapidSettings,
    },
  }),
);

function formatUsage(): string {
  const lines = [...COMMANDS].map(
    ([name, { parameters, summary }]) => `  ${[name, ...parameters].join(' ')}\n      ${summary}`,
  );
  const footer = 'CONTACT is an e-mail address or a phone number. Put quotes around a value that has spaces.';
  return ['Usage: npm run admin -- COMMAND', ...lines, footer].join('\n');
}

function acceptsValueCount({ parameters }: Command, count: number): boolean {
  return parameters.at(-1)?.endsWith('...') ? count >= parameters.length : count === parameters.length;
}

await runCommand(async () => {
  const [name = '', ...values] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command || !acceptsValueCount(command, values.length)) throw new CommandError(formatUsage());
  console.log(await command.run(values));
});
