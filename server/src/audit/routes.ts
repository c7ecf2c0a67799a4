import {
  auditPageSchema,
  auditQuerySchema,
  disclosureSearchSchema,
  disclosuresSchema,
  erasedVisitsQuerySchema,
  visitPageSchema,
} from '@volunteer/core/schemas/audit';
import type { Api } from '../http/api';
import { listAuditEntries } from './list-audit-entries';
import { listErasedVisits, searchDisclosures } from './search-disclosures';

export function registerAuditRoutes(api: Api): void {
  api.get(
    '/audit',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List audit entries, newest first',
        querystring: auditQuerySchema,
        response: { 200: auditPageSchema },
      },
    },
    ({ context, query }) => listAuditEntries(context, query),
  );

  // A POST, so that a home's full postcode never appears in a URL or an access log.
  api.post(
    '/audit/disclosures',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Find who was shown the home addresses at a postcode',
        body: disclosureSearchSchema,
        response: { 200: disclosuresSchema },
      },
    },
    ({ context, body }) => searchDisclosures(context, body.postcode),
  );

  api.get(
    '/audit/erased-visits',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List a sector’s home tasks whose address has been erased',
        querystring: erasedVisitsQuerySchema,
        response: { 200: visitPageSchema },
      },
    },
    ({ context, query }) => listErasedVisits(context, query.sector, query.cursor),
  );
}
