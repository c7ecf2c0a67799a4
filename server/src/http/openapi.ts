import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './api';

const problemSchema = z.object({
  status: z.number(),
  code: z.string(),
  title: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  field: z.string().optional(),
});

const problemResponse = {
  description: 'The request failed. `code` is stable, and `title` is in the reader’s language.',
  content: {
    'application/problem+json': { schema: z.toJSONSchema(problemSchema, { target: 'openapi-3.0' }) },
  },
};

/** Must be registered before the routes that it documents. */
export async function registerOpenApi(server: Api): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Volunteer Task Matching', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(document) {
      const permission = document.route.config?.permission;
      if (!permission || !document.url.startsWith('/api/'))
        return { url: document.url, schema: { hide: true } };

      const { url, schema } = jsonSchemaTransform(document);
      const security = permission === 'public' ? [] : [{ bearer: [] }];
      const response = { ...(schema.response as object | undefined), default: problemResponse };
      return { url, schema: { ...schema, security, response, 'x-permission': permission } };
    },
  });
}

export function registerOpenApiRoute(api: Api): void {
  api.get(
    '/openapi.json',
    {
      config: { permission: 'public' },
      schema: { summary: 'Read this document', response: { 200: z.unknown() } },
    },
    () => api.swagger(),
  );
}
