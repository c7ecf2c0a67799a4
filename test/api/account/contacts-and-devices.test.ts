import { describe, expect, test } from 'vitest';
import { addContact, getLatestCode, signInWithCode } from '../../support/code-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

describe('contacts', () => {
  test('an added phone number signs in to the same account', async () => {
    const person = await app.createPerson();
    await addContact(app, person, '07700 900123');
    const { user } = await signInWithCode(app, '+447700900123');
    expect(user).toMatchObject({ id: person.id, contactEmail: person.contact });
  });

  test('a replaced e-mail address no longer reaches the account', async () => {
    const person = await app.createPerson();
    expect((await addContact(app, person, 'New@example.org')).contactEmail).toBe('new@example.org');
    expect((await signInWithCode(app, person.contact)).user.id).not.toBe(person.id);
  });

  test('a contact of another account is reported only after its code is entered', async () => {
    const [person, other] = [await app.createPerson(), await app.createPerson()];
    const { requestId } = await person.post('/api/me/contacts/code', { contact: other.contact });
    const attempt = { requestId, code: getLatestCode(app) };
    await expect(person.post('/api/me/contacts/verify', attempt)).rejects.toMatchObject({
      code: 'contact_in_use',
    });
  });

  test('a code for a new contact works only for the person who requested it', async () => {
    const [person, other] = [await app.createPerson(), await app.createPerson()];
    const { requestId } = await person.post('/api/me/contacts/code', { contact: 'new@example.org' });
    const attempt = { requestId, code: getLatestCode(app) };
    await expect(other.post('/api/me/contacts/verify', attempt)).rejects.toMatchObject({
      code: 'code_expired',
    });
    await expect(app.signedOut.post('/api/auth/verify', attempt)).rejects.toMatchObject({
      code: 'code_expired',
    });
  });

  test('a contact can be removed unless it is the last', async () => {
    const person = await app.createPerson();
    await addContact(app, person, '07700 900123');
    expect((await person.delete('/api/me/contacts/email')).contactEmail).toBeNull();
    await expect(person.delete('/api/me/contacts/sms')).rejects.toMatchObject({ code: 'last_contact' });
  });
});

describe('devices', () => {
  function signInOnDevice(person, headers = {}) {
    return app.signedOut.request('POST', '/dev/people', { contact: person.contact }, headers);
  }

  test('the list describes each of one’s own devices and marks the current one', async () => {
    const person = await app.createPerson();
    await app.createPerson();
    app.clock.setNow('2027-06-08T08:00:00Z');
    await signInOnDevice(person, {
      'user-agent': 'Mozilla/5.0 (Linux; Android 10; K) Chrome/130.0.0.0 Mobile',
      'x-refresh-token-transport': 'cookie',
    });
    expect((await person.get('/api/me/sessions')).items).toMatchObject([
      { platform: 'android', isBrowser: true, isCurrent: false, lastUsedAt: '2027-06-08T08:00:00.000Z' },
      { platform: 'unknown', isCurrent: true },
    ]);
  });

  test('the list is paged', async () => {
    const person = await app.createPerson();
    for (let index = 0; index < 20; index += 1) await signInOnDevice(person);
    const firstPage = await person.get('/api/me/sessions');
    const secondPage = await person.get(`/api/me/sessions?cursor=${firstPage.nextCursor}`);
    expect(new Set([...firstPage.items, ...secondPage.items].map((session) => session.id)).size).toBe(21);
  });

  test('signing out other devices keeps this one, and other people’s', async () => {
    const [laptop, other] = [await app.createPerson(), await app.createPerson()];
    const phone = await app.createPerson({ contact: laptop.contact });
    await laptop.post('/api/me/sessions/end-others');
    const replies = await Promise.all(
      [phone, laptop, other].map((client) => client.request('GET', '/api/me')),
    );
    expect(replies.map((reply) => reply.status)).toEqual([401, 200, 200]);
  });
});
