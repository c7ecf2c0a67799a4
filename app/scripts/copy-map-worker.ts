/** MapLibre loads its worker by URL, and Metro cannot bundle that file, so it is served from public/. */
import { copyFileSync } from 'node:fs';

copyFileSync(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), 'public/maplibre-gl-worker.mjs');
