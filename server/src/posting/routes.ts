import { emptyBodySchema, idParamsSchema } from '@volunteer/core/schemas/fields';
import { taskInputSchema } from '@volunteer/core/schemas/posting';
import { taskSchema } from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { cancelTask } from './cancel-task';
import { createTask } from './create-task';

export function registerPostingRoutes(api: Api): void {
  api.post(
    '/tasks',
    {
      config: { permission: 'organiser' },
      schema: { summary: 'Create a task', body: taskInputSchema, response: { 200: taskSchema } },
    },
    ({ context, body }) => createTask(context, body),
  );

  api.post(
    '/tasks/:id/cancel',
    {
      config: { permission: 'manageTask' },
      schema: {
        summary: 'Cancel a task',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: taskSchema },
      },
    },
    ({ context, params }) => cancelTask(context, params.id),
  );
}
