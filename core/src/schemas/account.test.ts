import { expect, test } from 'vitest';
import { profileFormSchema, profileSetupSchema } from './account';

const PROFILE_WITHOUT_AGREEMENT = {
  displayName: 'Amina',
  postcode: 'LS6 1JD',
  radiusKm: 5,
  languages: [],
  availability: {},
  interests: [],
  alertPreference: 'none',
  privacyAgreed: false,
};

test('profile setup requires the agreement', () => {
  const { error } = profileSetupSchema.safeParse(PROFILE_WITHOUT_AGREEMENT);
  expect(error?.issues).toMatchObject([{ path: ['privacyAgreed'], params: { code: 'agreement_required' } }]);
});

test('a later edit can withdraw the agreement', () => {
  expect(profileFormSchema.parse(PROFILE_WITHOUT_AGREEMENT).privacyAgreed).toBe(false);
});
