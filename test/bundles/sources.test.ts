import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from './run-expo';

const outputDirectory = mkdtempSync(join(tmpdir(), 'volunteer-bundles-'));

// The Hermes compiler has no Linux Arm build.
const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

/** Lists the project's own files that the source maps under `directory` name. */
function listSources(directory) {
  return readdirSync(join(outputDirectory, directory), { recursive: true })
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(join(outputDirectory, directory, file), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
}

beforeAll(async () => {
  await runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--max-workers',
    '2',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

const isDevelopmentFile = (path) => /^[./]*(dev|test|bench)\/|\.test\.tsx?$/.test(path);

test.each([
  ['ios', '/app/entry/index.native.tsx'],
  ['android', '/app/entry/index.native.tsx'],
  ['web', '/app/entry/index.web.tsx'],
])('the %s bundle holds nothing from dev/ or test/', (platform, entryPoint) => {
  const sources = listSources(`_expo/static/js/${platform}`);

  expect(sources).toContain(entryPoint);
  expect(sources.filter(isDevelopmentFile)).toEqual([]);
});

test.each(['ios', 'android'])('the %s bundle holds nothing of the browser Device', (platform) => {
  expect(
    listSources(`_expo/static/js/${platform}`).filter((path) => path.includes('/device/browser/')),
  ).toEqual([]);
});

test('the service worker holds nothing from dev/ or test/', async () => {
  const entryPoint = 'app/service-worker/service-worker.ts';
  const { metafile } = await build({ entryPoints: [entryPoint], bundle: true, write: false, metafile: true });
  const sources = Object.keys(metafile.inputs);

  expect(sources).toContain(entryPoint);
  expect(sources.filter(isDevelopmentFile)).toEqual([]);
});

test('the server bundle holds nothing from dev/ or test/', () => {
  const metafilePath = join(outputDirectory, 'server.json');
  const esbuildArgs = [`--outdir=${join(outputDirectory, 'server')}`, `--metafile=${metafilePath}`];
  execFileSync('npm', ['run', 'build', '--workspace', 'server', '--', ...esbuildArgs]);
  const sources = Object.keys(JSON.parse(readFileSync(metafilePath, 'utf8')).inputs);

  expect(sources).toContain('src/main.ts');
  expect(sources.filter(isDevelopmentFile)).toEqual([]);
});
