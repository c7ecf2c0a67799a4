import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { loadInventedPostcodes } from './postcodes';
import { startSmtpProvider } from './providers/smtp-provider';
import { createMigratedDatabase, createTestDatabase } from './test-database';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

/** The child reads no .env and inherits no setting, so it can never reach a real provider. */
function spawnNode(nodeArguments, environment) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|HOME$|TZ$|PG)/.test(name));
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...Object.fromEntries(inherited), ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return {
    child,
    exit,
    getOutput: () => output,
    /** Resolves to `{exitCode, output}`. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

function waitForOrigin({ child, exit, getOutput }) {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', function checkOutput() {
      const origin = /Server listening at (http:[^"]+)"/.exec(getOutput())?.[1];
      if (!origin) return;
      child.stdout.off('data', checkOutput);
      resolve(origin);
    });
    exit.then(({ exitCode, output }) => reject(new Error(`Server exited with code ${exitCode}:\n${output}`)));
  });
}

/**
 * Sets up what the built production server needs: a database with invented postcodes, an SMTP server on
 * loopback and a secret. Requires `npm run build`. Each `overrides` holds settings for that one process.
 */
export async function createInstallation({ environment: extraEnvironment = {} } = {}) {
  const database = await (process.env.TEST_TEMPLATE_DATABASE
    ? createTestDatabase()
    : createMigratedDatabase());
  await loadInventedPostcodes({ databaseUrl: database.url });
  const smtp = await startSmtpProvider();
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    SECRET: randomBytes(32).toString('hex'),
    ...smtp.environment,
    ...extraEnvironment,
  };

  const processes = [];
  function startProcess(nodeArguments, overrides) {
    const nodeProcess = spawnNode(nodeArguments, { ...environment, ...overrides });
    processes.push(nodeProcess);
    return nodeProcess;
  }

  /** Rejects with the server's output if it exits before listening. */
  async function startServer(overrides = {}) {
    const serverProcess = startProcess(['server/dist/main.js'], overrides);
    const origin = await waitForOrigin(serverProcess);

    async function postJson(path, body) {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(origin + path, { method: 'POST', headers, body: JSON.stringify(body) });
      if (!response.ok) throw new Error(`POST ${path}: ${await response.text()}`);
      return response.json();
    }

    /** Signs in with the code that arrives over SMTP. Resolves to `{accessToken, user}`. */
    async function signIn(emailAddress) {
      const { requestId } = await postJson('/api/auth/code', { contact: emailAddress, locale: 'en' });
      const email = smtp.emails.findLast(({ to }) => to[0].address === emailAddress);
      return postJson('/api/auth/verify', { requestId, code: /\b\d{6}\b/.exec(email.text)[0] });
    }
    return { ...serverProcess, origin, signIn };
  }

  return {
    databaseUrl: database.url,
    environment,
    emails: smtp.emails,
    startServer,
    /** Both commands resolve to `{exitCode, output}`. */
    runAdmin: (values, overrides = {}) => startProcess(['server/dist/admin.js', ...values], overrides).exit,
    runPostcodes: (source) =>
      startProcess(['--import', 'tsx', 'server/src/postcodes/cli.ts', source], {}).exit,
    async close() {
      await Promise.all(processes.map((nodeProcess) => nodeProcess.stop('SIGKILL')));
      await Promise.all([smtp.close(), database.drop()]);
    },
  };
}
