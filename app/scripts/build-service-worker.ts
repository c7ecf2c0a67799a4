import { build } from 'esbuild';
import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { getManifest } from 'workbox-build';

async function listRouteSegments(): Promise<string[]> {
  const routeFiles = await readdir('src/app', { recursive: true });
  // Skips a leading group, such as "(tabs)/", and special files, such as "_layout.tsx".
  const segments = routeFiles.flatMap((file) => /^(?:\(\w+\)[/\\])?([a-z-]+)/.exec(file)?.[1] ?? []);
  return [...new Set(segments)];
}

export async function buildServiceWorker(outputDirectory: string): Promise<void> {
  const { manifestEntries: files, warnings } = await getManifest({
    globDirectory: outputDirectory,
    globPatterns: ['index.html', 'icons/icon.svg', '_expo/**/*.js', 'assets/**/*.ttf'],
    // The map is larger than the rest of the app, and its tiles need a connection anyway.
    globIgnores: ['**/*maplibre*'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  });
  if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join('\n')}`);

  const release = {
    id: hash('sha256', JSON.stringify(files)),
    files,
    routeSegments: await listRouteSegments(),
  };
  await build({
    entryPoints: ['service-worker/service-worker.ts'],
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { RELEASE: JSON.stringify(release) },
  });
}
