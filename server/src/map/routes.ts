import { stat } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { basemapSchema, type Basemap } from '@volunteer/core/schemas/map';
import type { Services } from '../context';
import type { Api } from '../http/api';
import { isStyleUrl } from './settings';

/** Serves the file at `filePath` with Range support, and returns its URL path. */
async function registerTilesRoute(api: Api, filePath: string): Promise<string> {
  await api.register(async (scope: Api) => {
    await scope.register(fastifyStatic, { root: dirname(filePath), serve: false, maxAge: '30d' });
    scope.get(
      '/map/tiles',
      { config: { permission: 'public' }, schema: { hide: true }, compress: false },
      (_request, reply) => reply.sendFile(basename(filePath)),
    );
  });
  // The version keeps a browser from mixing cached ranges of an older file with ranges of this one.
  const { mtimeMs } = await stat(filePath);
  return `${api.prefix}/map/tiles?version=${Math.trunc(mtimeMs)}`;
}

async function prepareBasemap(api: Api, mapTiles: string | undefined): Promise<Basemap> {
  if (!mapTiles) return { kind: 'none' };
  if (isStyleUrl(mapTiles)) return { kind: 'style', url: mapTiles };
  return { kind: 'pmtiles', path: await registerTilesRoute(api, resolve(mapTiles)) };
}

export async function registerMapRoutes(api: Api, { settings }: Services): Promise<void> {
  const basemap = await prepareBasemap(api, settings.MAP_TILES);
  api.get(
    '/map',
    {
      config: { permission: 'public' },
      schema: { summary: 'Read which street map the browser draws', response: { 200: basemapSchema } },
    },
    () => basemap,
  );
}
