import { tokenParamsSchema } from '@volunteer/core/schemas/outreach';
import { z } from 'zod';
import type { Api } from '../http/api';
import { getUnsubscribeLinks, unsubscribeUser } from './unsubscribe';

const FORM_CONTENT_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

/** `api` must be a scope of its own, so that no other route accepts a form. */
export function registerUnsubscribeRoutes(api: Api): void {
  // A mail provider posts a form whose content is constant (RFC 8058), so the body is discarded.
  api.addContentTypeParser(FORM_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  api.post(
    '/unsubscribe/:token',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Stop help requests and digests',
        params: tokenParamsSchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ publicContext, params }) => {
      await unsubscribeUser(publicContext.db, params.token);
      return {};
    },
  );

  // Link scanners and mail clients without one-click support send a GET, which must change nothing.
  api.get(
    '/unsubscribe/:token',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Redirect to the unsubscribe page',
        params: tokenParamsSchema,
        response: { 302: z.null() },
      },
    },
    async ({ publicContext, params }, reply) =>
      reply.redirect(getUnsubscribeLinks(publicContext.settings.PUBLIC_URL, params.token).pageUrl),
  );
}
