import { emptyBodySchema, idParamsSchema, pageQuerySchema } from '@volunteer/core/schemas/fields';
import {
  dbsRequestInputSchema,
  dbsRequestSchema,
  dbsUpdateSchema,
  peopleQuerySchema,
  peopleSchema,
  personSchema,
  personUpdateSchema,
} from '@volunteer/core/schemas/people';
import type { Api } from '../http/api';
import { dismissDbsRequest, getDbsRequest, requestDbsCheck } from './dbs-requests';
import { getPerson } from './get-person';
import { recordDbs } from './record-dbs';
import { searchPeople } from './search-people';
import { unlockSignIn } from './unlock-sign-in';
import { updatePerson } from './update-person';

/** A route that takes a person's id and answers with the fresh person. */
const personRoute = { params: idParamsSchema, response: { 200: personSchema } };

export function registerPeopleRoutes(api: Api): void {
  api.get(
    '/people',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Search people by name or contact',
        querystring: peopleQuerySchema,
        response: { 200: peopleSchema },
      },
    },
    ({ context, query }) => searchPeople(context.db, query),
  );

  api.get(
    '/people/:id',
    {
      config: { permission: 'coordinator' },
      schema: { ...personRoute, summary: 'Read a person and their history', querystring: pageQuerySchema },
    },
    ({ context, params, query }) => getPerson(context, params.id, query.cursor),
  );

  api.patch(
    '/people/:id',
    {
      config: { permission: 'coordinator' },
      schema: { ...personRoute, summary: 'Change a role, suspend or restore', body: personUpdateSchema },
    },
    async ({ context, params, body }) => {
      await updatePerson(context, params.id, body);
      return getPerson(context, params.id);
    },
  );

  api.put(
    '/people/:id/dbs',
    {
      config: { permission: 'coordinator' },
      schema: { ...personRoute, summary: 'Record or remove a DBS check', body: dbsUpdateSchema },
    },
    async ({ context, params, body }) => {
      await recordDbs(context, params.id, body);
      return getPerson(context, params.id);
    },
  );

  api.post(
    '/people/:id/unlock-sign-in',
    {
      config: { permission: 'coordinator' },
      schema: { ...personRoute, summary: 'Reset the daily cap on wrong codes', body: emptyBodySchema },
    },
    async ({ context, params }) => {
      await unlockSignIn(context, params.id);
      return getPerson(context, params.id);
    },
  );

  api.delete(
    '/people/:id/dbs-request',
    {
      config: { permission: 'coordinator' },
      schema: { ...personRoute, summary: 'Mark a question about a DBS check as answered' },
    },
    async ({ context, params }) => {
      await dismissDbsRequest(context.db, params.id);
      return getPerson(context, params.id);
    },
  );

  api.get(
    '/me/dbs-request',
    {
      config: { permission: 'volunteer' },
      schema: { summary: 'Read one’s own open DBS request', response: { 200: dbsRequestSchema } },
    },
    ({ context }) => getDbsRequest(context),
  );

  api.put(
    '/me/dbs-request',
    {
      config: { permission: 'participate' },
      schema: {
        summary: 'Ask the coordinators about a DBS check',
        body: dbsRequestInputSchema,
        response: { 200: dbsRequestSchema },
      },
    },
    ({ context, body }) => requestDbsCheck(context, body.taskId),
  );
}
