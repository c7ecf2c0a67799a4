import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { signInWithCode } from '../../support/code-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

async function createNewcomer() {
  const { accessToken } = await signInWithCode(app, 'amina@example.org');
  return createApiClient(app.server, () => accessToken);
}

test('a profile is saved in its normalised form', async () => {
  const newcomer = await createNewcomer();
  const profile = await newcomer.patch('/api/me', {
    displayName: ' \u202eAmina \n Yusuf ',
    postcode: 'ls٦1jd',
    radiusKm: 3,
    languages: ['ar', 'ar', 'en'],
    availability: { sat: ['morning'] },
    alertPreference: 'digest',
  });
  expect(profile).toMatchObject({
    displayName: 'Amina Yusuf',
    postcode: 'LS6 1JD',
    radiusKm: 3,
    languages: ['ar', 'en'],
    availability: { sat: ['morning'] },
    alertPreference: 'digest',
    profileComplete: true,
  });
});

test('a name of invisible characters is refused', async () => {
  const newcomer = await createNewcomer();
  await expect(newcomer.patch('/api/me', { displayName: '\u200f \u200b' })).rejects.toMatchObject({
    code: 'required',
    field: 'displayName',
  });
});

test('an unknown postcode saves nothing', async () => {
  const newcomer = await createNewcomer();
  await expect(
    newcomer.patch('/api/me', { displayName: 'Amina', postcode: 'ZZ99 9ZZ' }),
  ).rejects.toMatchObject({
    title: 'Postcode not found',
    field: 'postcode',
  });
  expect((await newcomer.get('/api/me')).displayName).toBeNull();
});

test('a profile update cannot set the role, the DBS record or a contact', async () => {
  const person = await app.createPerson();
  const original = await person.get('/api/me');
  const update = { role: 'coordinator', dbsVerified: true, contactEmail: 'other@example.org' };
  expect(await person.patch('/api/me', update)).toEqual(original);
});

test('a suspended person can change their language but not their name', async () => {
  const person = await app.createPerson();
  await app.db.updateTable('users').set({ suspended: true }).execute();
  expect((await person.patch('/api/me', { locale: 'tr' })).locale).toBe('tr');
  await expect(person.patch('/api/me', { displayName: 'Someone else' })).rejects.toMatchObject({
    code: 'account_suspended',
  });
});

describe('explicit agreement', () => {
  test('is needed to store an interest that reveals religion', async () => {
    const newcomer = await createNewcomer();
    await expect(newcomer.patch('/api/me', { interests: ['quran'] })).rejects.toMatchObject({
      code: 'interest_needs_agreement',
      field: 'privacyAgreed',
    });
  });

  test('is not needed for other interests', async () => {
    const newcomer = await createNewcomer();
    const profile = await newcomer.patch('/api/me', { interests: ['stall'] });
    expect(profile).toMatchObject({ interests: ['stall'], privacyAgreed: false });
  });

  test('applies to later updates', async () => {
    const newcomer = await createNewcomer();
    await newcomer.patch('/api/me', { privacyAgreed: true });
    expect((await newcomer.patch('/api/me', { interests: ['quran'] })).interests).toEqual(['quran']);
  });

  test('can be withdrawn, which removes the interest', async () => {
    const person = await app.createPerson({ interests: ['quran', 'stall'] });
    const profile = await person.patch('/api/me', { privacyAgreed: false });
    expect(profile).toMatchObject({ interests: ['stall'], privacyAgreed: false });
  });
});
