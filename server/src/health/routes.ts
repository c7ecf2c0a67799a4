import { z } from 'zod';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { getSweepStatus } from './sweep-status';

export function registerHealthRoutes(api: Api): void {
  api.get(
    '/health',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Check that the database answers and the sweep is running',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async ({ publicContext }) => {
      const { isStalled } = await getSweepStatus(publicContext);
      if (isStalled) throw new ApiError('sweep_stalled', { status: 503 });
      return { status: 'ok' as const };
    },
  );
}
