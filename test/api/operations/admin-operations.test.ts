import { resetCodeLimit, verifyCoordinatorDbs } from '@volunteer/server/production/admin-commands';
import { createJobContext } from '@volunteer/server/services';
import { expect, test } from 'vitest';
import { getLatestCode, getWrongCode } from '../../support/code-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

test('verify-dbs records the check of a sole coordinator', async () => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  await verifyCoordinatorDbs(createJobContext(app.services), coordinator.contact, '31/01/2030', 'both');
  expect(await coordinator.get('/api/me')).toMatchObject({
    dbsVerified: true,
    dbsExpiry: '2030-01-31',
    dbsCovers: 'both',
  });
});

test('verify-dbs is rejected while another coordinator could record the check', async () => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  await app.createPerson({ role: 'coordinator' });
  await expect(
    verifyCoordinatorDbs(createJobContext(app.services), coordinator.contact, '2030-01-31', 'both'),
  ).rejects.toThrow('is not the sole coordinator');
});

test('reset-code-limit lifts the cap on wrong codes', async () => {
  const requestCode = () =>
    app.signedOut.post('/api/auth/code', { contact: 'new@example.org', locale: 'en' });
  for (let requestCount = 0; requestCount < 4; requestCount++) {
    const { requestId } = await requestCode();
    const code = getWrongCode(getLatestCode(app));
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      await app.signedOut.request('POST', '/api/auth/verify', { requestId, code });
    }
    app.addClockMinutes(2);
  }
  await expect(requestCode()).rejects.toMatchObject({ status: 429 });

  await resetCodeLimit(createJobContext(app.services), 'New@example.org');
  expect(await requestCode()).toHaveProperty('requestId');
});
