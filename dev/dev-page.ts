import { readFile } from 'node:fs/promises';
import type { Api } from '@volunteer/server/http/api';
import { transform } from 'esbuild';
import { listSamplePeople } from './sample/sample-people';

function readPageFile(name: string): Promise<string> {
  return readFile(new URL(`page/${name}`, import.meta.url), 'utf8');
}

export function registerDevPage(api: Api): void {
  const options = { config: { permission: 'public' } } as const;

  api.get('/', options, async (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(await readPageFile('index.html')),
  );

  api.get('/script.js', options, async (_request, reply) => {
    const { code } = await transform(await readPageFile('script.ts'), { loader: 'ts' });
    return reply.type('text/javascript').send(code);
  });

  api.get('/sample-people', options, listSamplePeople);
}
