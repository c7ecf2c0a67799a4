import { idParamsSchema } from '@volunteer/core/schemas/fields';
import {
  taskFilterSchema,
  taskListQuerySchema,
  taskListSchema,
  taskLocationsSchema,
  taskPinsSchema,
  taskSchema,
  type TaskLocations,
} from '@volunteer/core/schemas/tasks';
import { groupIntoPins } from '@volunteer/core/tasks/pins';
import type { Services } from '../context';
import type { Api } from '../http/api';
import { sendJsonText } from '../http/serialization';
import { getTask } from './get-task';
import { getTaskLocationsJson } from './get-task-locations';
import { createTaskLister } from './list-tasks';

export function registerTaskRoutes(api: Api, { pool }: Services): void {
  const listTasks = createTaskLister(pool);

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
    '/tasks/locations',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'List the public locations of the matching tasks, as parallel arrays',
        querystring: taskFilterSchema,
        response: { 200: taskLocationsSchema },
      },
    },
    async ({ context, query }, reply) => sendJsonText(reply, await getTaskLocationsJson(context, query)),
  );

  api.get(
    '/tasks/pins',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Count the matching tasks at each postcode',
        querystring: taskFilterSchema,
        response: { 200: taskPinsSchema },
      },
    },
    async ({ context, query }) => {
      const locations = JSON.parse(await getTaskLocationsJson(context, query)) as TaskLocations;
      return { items: groupIntoPins(locations) };
    },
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
