import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../http/api';

export function registerHealthRoutes(api: Api): void {
  api.get(
    '/health',
    {
      config: { permission: 'public' },
      schema: { summary: 'Check the server', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async ({ publicContext }) => {
      await sql`select 1`.execute(publicContext.db);
      return { status: 'ok' as const };
    },
  );
}
