import {
  codeAttemptSchema,
  codeReceiptSchema,
  codeRequestSchema,
  credentialsSchema,
  refreshRequestSchema,
  signInOptionsSchema,
} from '@volunteer/core/schemas/auth';
import { emptyBodySchema } from '@volunteer/core/schemas/fields';
import { z } from 'zod';
import type { Api } from '../http/api';
import { getClientDevice } from './client-device';
import { redeemCode } from './redeem-code';
import { refreshSession } from './refresh-session';
import { requestCode } from './request-code';
import { signIn } from './sign-in';
import { clearRefreshCookie, deliverCredentials, readRefreshToken } from './token-transport';

export function registerAuthRoutes(api: Api): void {
  api.get(
    '/auth/options',
    {
      config: { permission: 'public' },
      schema: { summary: 'List the channels that can send a code', response: { 200: signInOptionsSchema } },
    },
    ({ publicContext }) => ({ channels: publicContext.codeSender.channels }),
  );

  api.post(
    '/auth/code',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: { 200: codeReceiptSchema },
      },
    },
    ({ publicContext, body, ip }) => requestCode(publicContext, body, ip),
  );

  api.post(
    '/auth/verify',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Sign in with a code',
        body: codeAttemptSchema,
        response: { 200: credentialsSchema },
      },
    },
    async (request, reply) => {
      const context = request.publicContext;
      const { contact, locale } = await redeemCode(context, request.body, request.ip);
      const credentials = await signIn(context, { contact, locale, device: getClientDevice(request) });
      return deliverCredentials(reply, context.settings, credentials);
    },
  );

  api.post(
    '/auth/refresh',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Exchange the refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: credentialsSchema },
      },
    },
    async (request, reply) => {
      const context = request.publicContext;
      const credentials = await refreshSession(context, readRefreshToken(request, request.body.refreshToken));
      return deliverCredentials(reply, context.settings, credentials);
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: { permission: 'signedIn' },
      schema: { summary: 'End this session', body: emptyBodySchema, response: { 200: z.object({}) } },
    },
    async ({ context }, reply) => {
      await context.db.deleteFrom('sessions').where('id', '=', context.viewer.sessionId).execute();
      clearRefreshCookie(reply, context.settings);
      return {};
    },
  );
}
