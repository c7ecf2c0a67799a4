import { writeFile } from 'node:fs/promises';
import openapiTypescript, { astToString } from 'openapi-typescript';
import { createDevServer } from './dev-server';

// The pool connects lazily, so describing the routes needs no database.
const { server, close } = await createDevServer({
  environment: { DATABASE_URL: 'postgres://localhost/unused' },
});
const response = await server.inject('/api/openapi.json');
await close();

const declarations = astToString(await openapiTypescript(response.body, { defaultNonNullable: false }));
await writeFile(new URL('../app/src/data/api-types.d.ts', import.meta.url), declarations);
