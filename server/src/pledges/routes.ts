import { idParamsSchema, idSchema } from '@volunteer/core/schemas/fields';
import { pledgeRequestSchema } from '@volunteer/core/schemas/signups';
import { taskSchema } from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { setPledge } from './set-pledge';

export function registerPledgeRoutes(api: Api): void {
  api.put(
    '/tasks/:id/pledges/:itemId',
    {
      config: { permission: 'participate' },
      schema: {
        summary: 'Set one’s own total of an item',
        params: idParamsSchema.extend({ itemId: idSchema }),
        body: pledgeRequestSchema,
        response: { 200: taskSchema },
      },
    },
    ({ context, params, body }) =>
      setPledge(context, params.id, { itemId: params.itemId, quantity: body.quantity }),
  );
}
