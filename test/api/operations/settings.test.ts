import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseProductionSettings } from '@volunteer/server/production/production-settings';
import { settingsSchema } from '@volunteer/server/settings';
import { expect, test } from 'vitest';
import { createDevServer } from '../../../dev/dev-server';

const EXAMPLE_FILE = readFileSync('.env.example', 'utf8');

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://volunteer.example.org',
  SECRET: 'q8Zr2LxT0vBn5KdW7mYc1HgJ4sFa9PeU',
  SMTP_HOST: 'smtp.example.org',
  MAIL_FROM: 'hello@example.org',
};

function parseWith(overrides) {
  return parseProductionSettings({ ...VALID_ENVIRONMENT, ...overrides });
}

test('.env.example lists exactly the settings that exist', () => {
  const listedNames = EXAMPLE_FILE.match(/(?<=^(# )?)[A-Z_]+(?==)/gm);
  expect(listedNames.sort()).toEqual(Object.keys(settingsSchema.shape).sort());
});

test('the commented values in .env.example are the defaults', () => {
  const exampleValues = parseEnv(EXAMPLE_FILE.replace(/^# (?=[A-Z_]+=)/gm, ''));
  expect(parseProductionSettings({ ...exampleValues, ...VALID_ENVIRONMENT })).toEqual(parseWith({}));
});

test('one error names every problem', () => {
  expect(() => parseProductionSettings({ PORT: 'eighty', SMTP_USER: 'hall' })).toThrow(
    /DATABASE_URL.*SECRET.*PUBLIC_URL.*PORT.*SMTP_PASSWORD.*SMTP_HOST/s,
  );
});

test.each([
  ['SECRET', ''],
  ['SECRET', 'q8Zr2LxT0vBn5KdW'],
  ['SECRET', 'a'.repeat(64)],
  ['SECRET', '0123456789abcdef'.repeat(2)],
  ['SECRET', 'change-me-to-something-long-and-random'],
  ['DATABASE_URL', 'mysql://localhost/volunteer'],
  ['PUBLIC_URL', 'volunteer.example.org'],
  ['PUBLIC_URL', 'http://volunteer.example.org'],
  ['PUBLIC_URL', 'https://example.org/volunteer'],
  ['TRUST_PROXY', 'true'],
  ['MAP_TILES', 'missing.pmtiles'],
  ['MAP_TILES', 'package.json'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`- ${name}: `);
});

test('rejects the secret of the dev server', async () => {
  const { services, close } = await createDevServer({
    environment: { DATABASE_URL: VALID_ENVIRONMENT.DATABASE_URL },
  });
  await close();
  expect(() => parseWith({ SECRET: services.settings.SECRET })).toThrow('SECRET: The value is too weak');
});

test('removes a trailing slash from PUBLIC_URL', () => {
  expect(parseWith({ PUBLIC_URL: 'https://Volunteer.example.org/' }).PUBLIC_URL).toBe(
    'https://volunteer.example.org',
  );
});

test('a list ignores case and the spaces around its commas', () => {
  expect(
    parseWith({ SMS_COUNTRIES: 'gb , IE', WEB_PUSH_HOSTS: 'Push.example.org, example.net' }),
  ).toMatchObject({
    SMS_COUNTRIES: ['GB', 'IE'],
    WEB_PUSH_HOSTS: ['push.example.org', 'example.net'],
  });
});

test('accepts a Unix socket in DATABASE_URL', () => {
  const DATABASE_URL = 'postgres:///volunteer?host=/var/run/postgresql';
  expect(parseWith({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});
