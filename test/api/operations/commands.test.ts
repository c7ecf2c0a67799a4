import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCodePointFiles, createZip } from '../../support/postcodes';
import { createInstallation } from '../../support/production-server';

let installation;

beforeAll(async () => {
  installation = await createInstallation();
});
afterAll(() => installation.close());

describe('npm run admin', () => {
  test('generate-secret works before any setting exists', async () => {
    expect(await installation.runAdmin(['generate-secret'], { SECRET: '', DATABASE_URL: '' })).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^SECRET=[\w-]{64}\n$/),
    });
  });

  test('a missing argument prints the usage', async () => {
    expect(await installation.runAdmin(['appoint-coordinator'])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('appoint-coordinator CONTACT'),
    });
  });

  test('test-message reports each result, and fails if one is a rejection', async () => {
    expect(await installation.runAdmin(['test-message', 'me@example.org', 'reply-550@example.org'])).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/email: sent\nemail: failed: .*550.*\nsms: not configured/),
    });
  });
});

describe('npm run postcodes with a URL', () => {
  const zip = createZip(createCodePointFiles({ version: '2027.2.0' }));
  const downloadServer = createServer((request, response) => {
    if (request.url === '/latest') response.writeHead(307, { location: '/codepo_gb.zip' }).end();
    else if (request.url === '/codepo_gb.zip') response.end(zip);
    else response.writeHead(404).end();
  });
  const getUrl = (path) => `http://127.0.0.1:${downloadServer.address().port}${path}`;

  beforeAll(() => once(downloadServer.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(downloadServer.close(), 'close'));

  test('follows the redirect, prints progress and loads the edition', async () => {
    expect(await installation.runPostcodes(getUrl('/latest'))).toEqual({
      exitCode: 0,
      output: expect.stringContaining('100%\nLoaded 22 postcodes from Code-Point Open 2027.2.0.'),
    });
  });

  test('names the status of a failed download', async () => {
    expect(await installation.runPostcodes(getUrl('/missing'))).toEqual({
      exitCode: 1,
      output: expect.stringContaining(
        'The download failed: HTTP status 404.\nThe postcode table is unchanged.',
      ),
    });
  });
});
