import { registerAccountRoutes } from './account/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerCalendarRoutes } from './calendar/routes';
import { registerCommunityRoutes } from './community/routes';
import type { Services } from './context';
import { registerDeliveryRoutes } from './delivery/routes';
import { registerEventRoutes } from './events/routes';
import { registerHealthRoutes } from './health/routes';
import type { Api } from './http/api';
import { registerOpenApiRoute } from './http/openapi';
import { registerMapRoutes } from './map/routes';
import { registerMyTaskRoutes } from './my-tasks/routes';
import { registerNoticeRoutes } from './notices/routes';
import { registerOutreachRoutes } from './outreach/routes';
import { registerPeopleRoutes } from './people/routes';
import { registerPledgeRoutes } from './pledges/routes';
import { registerPostingRoutes } from './posting/routes';
import { registerReportRoutes } from './reports/routes';
import { registerRosterRoutes } from './roster/routes';
import { registerSafeguardingRoutes } from './safeguarding/routes';
import { registerSignupRoutes } from './signups/routes';
import { registerTaskRoutes } from './tasks/routes';

const FEATURES: ((api: Api, services: Services) => void | Promise<void>)[] = [
  registerAccountRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  registerCalendarRoutes,
  registerCommunityRoutes,
  registerDeliveryRoutes,
  registerEventRoutes,
  registerHealthRoutes,
  registerMapRoutes,
  registerMyTaskRoutes,
  registerNoticeRoutes,
  registerOutreachRoutes,
  registerPeopleRoutes,
  registerPledgeRoutes,
  registerPostingRoutes,
  registerReportRoutes,
  registerRosterRoutes,
  registerSafeguardingRoutes,
  registerSignupRoutes,
  registerTaskRoutes,
  registerOpenApiRoute,
];

export async function registerRoutes(api: Api, services: Services): Promise<void> {
  for (const registerFeature of FEATURES) await registerFeature(api, services);
}
