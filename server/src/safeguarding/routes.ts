import { pageQuerySchema } from '@volunteer/core/schemas/fields';
import {
  attentionPageSchema,
  attentionParamsSchema,
  attentionSchema,
  contactsInputSchema,
  feedbackPageSchema,
  feedbackQuerySchema,
  safeguardingContactsSchema,
} from '@volunteer/core/schemas/safeguarding';
import type { Api } from '../http/api';
import { getAttention, listAttentionRows } from './attention/get-attention';
import { registerConcernRoutes } from './concerns/routes';
import { getSafeguardingContacts, saveSafeguardingContacts } from './contacts';
import { listFeedback } from './list-feedback';
import { registerVisitAlertRoutes } from './visits/routes';

export function registerSafeguardingRoutes(api: Api): void {
  registerConcernRoutes(api);
  registerVisitAlertRoutes(api);

  api.get(
    '/safeguarding/contacts',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Read the named safeguarding contacts',
        response: { 200: safeguardingContactsSchema },
      },
    },
    ({ context }) => getSafeguardingContacts(context.db),
  );

  api.put(
    '/safeguarding/contacts',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Replace the named safeguarding contacts',
        body: contactsInputSchema,
        response: { 200: safeguardingContactsSchema },
      },
    },
    async ({ context, body }) => {
      await saveSafeguardingContacts(context, body.contacts);
      return getSafeguardingContacts(context.db);
    },
  );

  api.get(
    '/attention',
    {
      config: { permission: 'coordinator' },
      schema: { summary: 'Read what needs a coordinator’s attention', response: { 200: attentionSchema } },
    },
    ({ context }) => getAttention(context),
  );

  api.get(
    '/attention/:kind',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List one whole section of what needs attention',
        params: attentionParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: attentionPageSchema },
      },
    },
    ({ context, params, query }) => listAttentionRows(context, params.kind, query.cursor),
  );

  api.get(
    '/feedback',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List feedback, newest first',
        querystring: feedbackQuerySchema,
        response: { 200: feedbackPageSchema },
      },
    },
    ({ context, query }) => listFeedback(context, query),
  );
}
