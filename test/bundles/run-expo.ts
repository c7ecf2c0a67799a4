import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  // Vitest sets this to "test", which changes how Babel compiles the app.
  NODE_ENV: 'production',
  APP_NAME: 'Example Helpers',
  APP_ID: 'org.example.volunteer',
  PUBLIC_URL: 'https://volunteer.example.org/',
};

/** Runs the Expo CLI with a community's settings and resolves to its standard output. */
export async function runExpo(args, environment = {}) {
  const options = { cwd: 'app', env: { ...process.env, ...ENVIRONMENT, ...environment } };
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], options);
  return stdout;
}
