import { idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  taskFilterSchema,
  taskListQuerySchema,
  taskListSchema,
  taskPinsSchema,
  taskSchema,
} from '@volunteer/core/schemas/tasks';
import type { Api } from '../http/api';
import { getTask } from './get-task';
import { listTaskPins } from './list-task-pins';
import { listTasks } from './list-tasks';

export function registerTaskRoutes(api: Api): void {
  api.get(
    '/tasks',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'List the matching tasks, soonest first',
        querystring: taskListQuerySchema,
        response: { 200: taskListSchema },
      },
    },
    ({ context, query }) => listTasks(context, query),
  );

  api.get(
    '/tasks/pins',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'List the map pins of the matching tasks',
        querystring: taskFilterSchema,
        response: { 200: taskPinsSchema },
      },
    },
    ({ context, query }) => listTaskPins(context, query),
  );

  api.get(
    '/tasks/:id',
    {
      config: { permission: 'volunteer' },
      schema: { summary: 'Read a task', params: idParamsSchema, response: { 200: taskSchema } },
    },
    ({ context, params }) => getTask(context, params.id),
  );
}
