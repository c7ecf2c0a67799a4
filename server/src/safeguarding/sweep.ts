import { warnDbsExpiry } from '../people/warn-dbs-expiry';
import { closeResolvedAlerts, escalateVisitAlerts } from './visits/escalate-visit-alerts';
import { raiseVisitAlerts } from './visits/raise-visit-alerts';

export const safeguardingSweepSteps = [
  closeResolvedAlerts,
  raiseVisitAlerts,
  escalateVisitAlerts,
  warnDbsExpiry,
];
