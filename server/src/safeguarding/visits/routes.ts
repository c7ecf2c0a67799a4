import { idParamsSchema } from '@volunteer/core/schemas/fields';
import { clearAlertsSchema, visitAlertsSchema } from '@volunteer/core/schemas/safeguarding';
import type { Api } from '../../http/api';
import { clearVisitAlerts } from './clear-visit-alerts';
import { listVisitAlerts } from './list-visit-alerts';

const alertsRoute = { params: idParamsSchema, response: { 200: visitAlertsSchema } };

export function registerVisitAlertRoutes(api: Api): void {
  api.get(
    '/tasks/:id/visit-alerts',
    {
      config: { permission: 'manageTask' },
      schema: { ...alertsRoute, summary: 'List the open alerts of a home task' },
    },
    ({ context, params }) => listVisitAlerts(context, params.id),
  );

  api.post(
    '/tasks/:id/visit-alerts/clear',
    {
      config: { permission: 'manageTask' },
      schema: { ...alertsRoute, summary: 'Clear the alerts of a home task', body: clearAlertsSchema },
    },
    async ({ context, params, body }) => {
      await clearVisitAlerts(context, params.id, body.alertIds);
      return listVisitAlerts(context, params.id);
    },
  );
}
