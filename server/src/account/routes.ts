import { meSchema, profileUpdateSchema } from '@volunteer/core/schemas/account';
import type { Api } from '../http/api';
import { getMe } from './get-me';
import { updateProfile } from './update-profile';

export function registerAccountRoutes(api: Api): void {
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
}
