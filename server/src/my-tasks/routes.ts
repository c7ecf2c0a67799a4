import { pageQuerySchema } from '@volunteer/core/schemas/fields';
import { myDatesSchema, myTasksSchema } from '@volunteer/core/schemas/my-tasks';
import type { Api } from '../http/api';
import { getMyDates } from './get-my-dates';
import { getMyTasks } from './get-my-tasks';

export function registerMyTaskRoutes(api: Api): void {
  api.get(
    '/me/tasks',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'List one’s own signups and pledges',
        querystring: pageQuerySchema,
        response: { 200: myTasksSchema },
      },
    },
    ({ context, query }) => getMyTasks(context, query.cursor),
  );

  api.get(
    '/me/dates',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Read one’s own dates',
        querystring: pageQuerySchema,
        response: { 200: myDatesSchema },
      },
    },
    ({ context, query }) => getMyDates(context, query.cursor),
  );
}
