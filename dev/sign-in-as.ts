import { parseContact } from '@volunteer/core/contacts';
import { LOCALES } from '@volunteer/core/locales';
import { ROLES } from '@volunteer/core/roles';
import { profileUpdateSchema, type ProfileUpdate } from '@volunteer/core/schemas/account';
import { credentialsSchema, type ClientDevice } from '@volunteer/core/schemas/auth';
import { DAY_PARTS, WEEKDAYS } from '@volunteer/core/tasks/availability';
import { updateProfile } from '@volunteer/server/account/update-profile';
import { getClientDevice } from '@volunteer/server/auth/client-device';
import { signIn } from '@volunteer/server/auth/sign-in';
import { deliverCredentials } from '@volunteer/server/auth/token-transport';
import type { Context } from '@volunteer/server/context';
import type { Api } from '@volunteer/server/http/api';
import { assertAllowed } from '@volunteer/server/http/api-error';
import { z } from 'zod';

const personSchema = profileUpdateSchema.extend({ contact: z.string(), role: z.enum(ROLES).optional() });

const DEFAULT_PROFILE: ProfileUpdate = {
  displayName: 'Sample person',
  postcode: 'LS6 1JD',
  radiusKm: 10,
  languages: [...LOCALES],
  availability: Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [...DAY_PARTS]])),
  privacyAgreed: true,
};

/** Signs in without a code. A new person gets a complete profile, which the fields of `person` override. */
async function signInAs(context: Context, person: z.infer<typeof personSchema>, device?: ClientDevice) {
  const { contact, role, ...profile } = person;
  const parsed = parseContact(contact);
  assertAllowed(parsed);

  const session = await signIn(context, { contact: parsed.contact, locale: profile.locale, device });
  const { id, profileComplete } = session.user;
  if (role) await context.db.updateTable('users').set({ role }).where('id', '=', id).execute();
  const user = await updateProfile(context, id, {
    ...(!profileComplete && DEFAULT_PROFILE),
    ...profile,
  });
  return { ...session, user };
}

export function registerSignInAsRoute(api: Api): void {
  api.post(
    '/people',
    {
      config: { permission: 'public' },
      schema: {
        body: personSchema,
        response: { 200: credentialsSchema },
      },
    },
    async (request, reply) => {
      const context = request.publicContext;
      const credentials = await signInAs(context, request.body, getClientDevice(request));
      return deliverCredentials(reply, context.settings, credentials);
    },
  );
}
