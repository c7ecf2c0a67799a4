import {
  concernInputSchema,
  concernNoteInputSchema,
  concernReceiptSchema,
  concernSchema,
  concernsQuerySchema,
  concernsSchema,
  concernStatusUpdateSchema,
  concernSubjectInputSchema,
  phoneConcernInputSchema,
} from '@volunteer/core/schemas/concerns';
import { idParamsSchema } from '@volunteer/core/schemas/fields';
import type { Api } from '../../http/api';
import { raiseConcern } from './raise-concern';
import { getConcern, listConcerns } from './read-concerns';
import { addConcernNote, addConcernSubject, setConcernStatus } from './update-concern';

/** A route that takes a concern's id and answers with the fresh concern. */
const concernRoute = { params: idParamsSchema, response: { 200: concernSchema } };

export function registerConcernRoutes(api: Api): void {
  api.post(
    '/concerns',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Raise a concern',
        body: concernInputSchema,
        response: { 200: concernReceiptSchema },
      },
    },
    ({ context, body }) => raiseConcern(context, 'app', body),
  );

  api.post(
    '/concerns/calls',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'Log a concern that came by phone',
        body: phoneConcernInputSchema,
        response: { 200: concernReceiptSchema },
      },
    },
    ({ context, body }) => raiseConcern(context, 'phone', body),
  );

  api.get(
    '/concerns',
    {
      config: { permission: 'coordinator' },
      schema: {
        summary: 'List concerns, newest first',
        querystring: concernsQuerySchema,
        response: { 200: concernsSchema },
      },
    },
    ({ context, query }) => listConcerns(context, query),
  );

  api.get(
    '/concerns/:id',
    { config: { permission: 'coordinator' }, schema: { ...concernRoute, summary: 'Read a concern' } },
    ({ context, params }) => getConcern(context, params.id),
  );

  api.post(
    '/concerns/:id/notes',
    {
      config: { permission: 'coordinator' },
      schema: { ...concernRoute, summary: 'Append a note to a concern', body: concernNoteInputSchema },
    },
    ({ context, params, body }) => addConcernNote(context, params.id, body.text),
  );

  api.put(
    '/concerns/:id/status',
    {
      config: { permission: 'coordinator' },
      schema: {
        ...concernRoute,
        summary: 'Take up, close or reopen a concern',
        body: concernStatusUpdateSchema,
      },
    },
    ({ context, params, body }) => setConcernStatus(context, params.id, body),
  );

  api.post(
    '/concerns/:id/subjects',
    {
      config: { permission: 'coordinator' },
      schema: { ...concernRoute, summary: 'Record whom a concern is about', body: concernSubjectInputSchema },
    },
    ({ context, params, body }) => addConcernSubject(context, params.id, body.personId),
  );
}
