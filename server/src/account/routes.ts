import {
  dataExportSchema,
  deletionRequestSchema,
  meSchema,
  profileUpdateSchema,
} from '@volunteer/core/schemas/account';
import {
  channelParamsSchema,
  codeAttemptSchema,
  codeReceiptSchema,
  codeRequestSchema,
  sessionSchema,
} from '@volunteer/core/schemas/auth';
import { createPageSchema, emptyBodySchema, pageQuerySchema } from '@volunteer/core/schemas/fields';
import { z } from 'zod';
import { redeemCode } from '../auth/redeem-code';
import { requestCode } from '../auth/request-code';
import { clearRefreshCookie } from '../auth/token-transport';
import type { Api } from '../http/api';
import { removeContact, saveContact } from './change-contact';
import { deleteAccount } from './delete-account';
import { exportData } from './export-data';
import { getMe } from './get-me';
import { endOtherSessions, listSessions } from './sessions';
import { updateProfile } from './update-profile';

function registerProfileRoutes(api: Api): void {
  api.get(
    '/me',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Read the profile', response: { 200: meSchema } },
    },
    ({ context }) => getMe(context.db, context.viewer.id),
  );

  api.patch(
    '/me',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Change the profile', body: profileUpdateSchema, response: { 200: meSchema } },
    },
    ({ context, body }) => updateProfile(context, context.viewer.id, body),
  );

  api.delete(
    '/me',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Delete the account', body: deletionRequestSchema, response: { 200: z.object({}) } },
    },
    async ({ context, body }, reply) => {
      await deleteAccount(context, body.successorId);
      clearRefreshCookie(reply, context.settings);
      return {};
    },
  );

  api.get(
    '/me/export',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'Export one’s own data', response: { 200: dataExportSchema } },
    },
    ({ context }) => exportData(context),
  );
}

// A suspended person cannot change a contact, which would defeat the hashes that deletion leaves.
function registerContactRoutes(api: Api): void {
  api.post(
    '/me/contacts/code',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Send a code to a new contact',
        body: codeRequestSchema,
        response: { 200: codeReceiptSchema },
      },
    },
    ({ context, body, ip }) => requestCode(context, body, ip),
  );

  api.post(
    '/me/contacts/verify',
    {
      config: { permission: 'volunteer' },
      schema: { summary: 'Add or replace a contact', body: codeAttemptSchema, response: { 200: meSchema } },
    },
    async ({ context, body, ip }) => {
      const { contact } = await redeemCode(context, body, ip);
      return saveContact(context, contact);
    },
  );

  api.delete(
    '/me/contacts/:channel',
    {
      config: { permission: 'volunteer' },
      schema: {
        summary: 'Remove one of two contacts',
        params: channelParamsSchema,
        response: { 200: meSchema },
      },
    },
    ({ context, params }) => removeContact(context, params.channel),
  );
}

function registerSessionRoutes(api: Api): void {
  api.get(
    '/me/sessions',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'List the signed-in devices',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(sessionSchema) },
      },
    },
    ({ context, query }) => listSessions(context, query.cursor),
  );

  api.post(
    '/me/sessions/end-others',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: 'Sign out every other device',
        body: emptyBodySchema,
        response: { 200: z.object({}) },
      },
    },
    async ({ context }) => {
      await endOtherSessions(context);
      return {};
    },
  );
}

export function registerAccountRoutes(api: Api): void {
  registerProfileRoutes(api);
  registerContactRoutes(api);
  registerSessionRoutes(api);
}
