import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import httpProxy from '@fastify/http-proxy';
import type { Api } from '@volunteer/server/http/api';
import { findFreePort } from './find-free-port';

const APP_DIRECTORY = fileURLToPath(new URL('../app/', import.meta.url));

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Expo's bundler behind `server`, so that the app and the API share an origin, as in production. */
export async function proxyExpoDevServer(server: Api): Promise<void> {
  const port = await findFreePort();
  const expoCli = createRequire(APP_DIRECTORY).resolve('expo/bin/cli');
  const bundler = spawn(process.execPath, [expoCli, 'start', '--localhost', '--port', String(port)], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => bundler.kill());

  const upstream = `http://localhost:${port}`;
  while (!(await isResponding(`${upstream}/status`))) {
    if (bundler.exitCode !== null) throw new Error(`expo start exited with code ${bundler.exitCode}`);
    await delay(200);
  }
  // The first bundle of a fresh clone can take minutes on a slow machine.
  await server.register(httpProxy, {
    upstream,
    websocket: true,
    undici: { headersTimeout: 0, bodyTimeout: 0 },
  });
}
