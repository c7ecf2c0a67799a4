import { idParamsSchema, pageQuerySchema } from '@volunteer/core/schemas/fields';
import { seriesScopeSchema } from '@volunteer/core/schemas/posting';
import {
  approvalListSchema,
  guestRequestSchema,
  handOverRequestSchema,
  organiserListSchema,
  organiserQuerySchema,
  receiptParamsSchema,
  receiptSchema,
  rosterSchema,
} from '@volunteer/core/schemas/roster';
import type { Api } from '../http/api';
import { csvResponse, sendCsv } from '../reports/send-csv';
import { acceptLead } from './accept-lead';
import { listActiveOrganisers } from './active-organisers';
import { addGuest } from './add-guest';
import { getRegister } from './get-register';
import { getRoster } from './get-roster';
import { handOverTask } from './hand-over-task';
import { listApprovals } from './list-approvals';
import { setPledgeReceived } from './set-pledge-received';

/** For a route that takes a task's id and answers with its fresh roster. */
const rosterRoute = { params: idParamsSchema, response: { 200: rosterSchema } };

export function registerRosterRoutes(api: Api): void {
  api.get(
    '/tasks/:id/signups',
    {
      config: { permission: 'manageTask' },
      schema: { ...rosterRoute, summary: 'List a task’s signups and pledges', querystring: pageQuerySchema },
    },
    ({ context, params, query }) => getRoster(context, params.id, query.cursor),
  );

  api.get(
    '/tasks/:id/register.csv',
    {
      config: { permission: 'manageTask' },
      schema: { summary: 'Download a task’s register', params: idParamsSchema, response: csvResponse },
    },
    async ({ context, params }, reply) =>
      sendCsv(reply, 'register.csv', await getRegister(context, params.id)),
  );

  api.get(
    '/organise/approvals',
    {
      config: { permission: 'organiser' },
      schema: {
        summary: 'List the requests that await the caller’s approval',
        querystring: pageQuerySchema,
        response: { 200: approvalListSchema },
      },
    },
    ({ context, query }) => listApprovals(context, query.cursor),
  );

  api.post(
    '/tasks/:id/guests',
    {
      config: { permission: 'manageTask' },
      schema: { ...rosterRoute, summary: 'Add a guest or a walk-in', body: guestRequestSchema },
    },
    ({ context, params, body }) => addGuest(context, params.id, body),
  );

  api.put(
    '/tasks/:id/receipts/:pledgeId',
    {
      config: { permission: 'manageTask' },
      schema: {
        ...rosterRoute,
        summary: 'Record whether a pledge has arrived',
        params: receiptParamsSchema,
        body: receiptSchema,
      },
    },
    ({ context, params, body }) => setPledgeReceived(context, params.id, params.pledgeId, body.received),
  );

  api.post(
    '/tasks/:id/lead',
    {
      config: { permission: 'manageTask' },
      schema: { ...rosterRoute, summary: 'Accept the lead of a children’s task', body: seriesScopeSchema },
    },
    ({ context, params, body }) => acceptLead(context, params.id, body.includeLater),
  );

  api.put(
    '/tasks/:id/organiser',
    {
      config: { permission: 'coordinator' },
      schema: { ...rosterRoute, summary: 'Hand a task to another organiser', body: handOverRequestSchema },
    },
    ({ context, params, body }) => handOverTask(context, params.id, body),
  );

  api.get(
    '/organisers',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List the people to whom a task can be handed',
        querystring: organiserQuerySchema,
        response: { 200: organiserListSchema },
      },
    },
    ({ context, query }) => listActiveOrganisers(context.db, query),
  );
}
