/** Makes the web export installable and usable offline. Runs after `expo export`. */
import { readFile, writeFile } from 'node:fs/promises';
import config from '../app.config';
import { addCompileHint } from './add-compile-hint';
import { buildServiceWorker } from './build-service-worker';
import { compressFiles } from './compress-files';

const OUTPUT_DIRECTORY = 'dist';

const manifest = {
  id: '/',
  name: config.name,
  start_url: '/',
  display: 'standalone',
  background_color: config.web?.backgroundColor,
  theme_color: config.web?.backgroundColor,
  icons: [
    { src: '/icons/icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icons/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'any maskable' },
  ],
};

async function buildPwa(): Promise<void> {
  await writeFile(`${OUTPUT_DIRECTORY}/manifest.webmanifest`, JSON.stringify(manifest));

  const html = await readFile(`${OUTPUT_DIRECTORY}/index.html`, 'utf8');
  const links = '<link rel="manifest" href="/manifest.webmanifest">';
  await writeFile(`${OUTPUT_DIRECTORY}/index.html`, html.replace('</head>', `${links}</head>`));

  await addCompileHint(OUTPUT_DIRECTORY);
  await buildServiceWorker(OUTPUT_DIRECTORY);
  await compressFiles(OUTPUT_DIRECTORY);
}

void buildPwa();
