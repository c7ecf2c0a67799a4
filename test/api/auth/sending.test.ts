import { pino } from 'pino';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { requestSignInCode, signInWithCode } from '../../support/code-fixtures';
import { useTestServer } from '../../support/use-test-server';

const SMS_BUDGET = 12;
const app = useTestServer({
  environment: { SMS_DAILY_BUDGET: String(SMS_BUDGET) },
  logger: pino({ level: 'silent' }),
});

afterEach(() => vi.restoreAllMocks());

const requestCode = (contact) => requestSignInCode(app, contact);

function failNextSend() {
  vi.spyOn(app.services.codeSender, 'sendCode').mockRejectedValueOnce(new Error('Provider unavailable'));
}

async function exhaustSmsBudget() {
  for (let index = 0; index < SMS_BUDGET; index += 1) await requestCode(`07700 900${100 + index}`);
}

describe('a failed send', () => {
  test('says so, and can be retried at once', async () => {
    failNextSend();
    await expect(requestCode('amina@example.org')).rejects.toMatchObject({
      code: 'code_send_failed',
      title: "Can't send code, try again",
    });
    await requestCode('amina@example.org');
    expect(app.messages).toHaveLength(1);
  });

  test('leaves the previous code valid', async () => {
    const previous = await requestCode('amina@example.org');
    app.addClockMinutes(1);
    failNextSend();
    await expect(requestCode('amina@example.org')).rejects.toMatchObject({ code: 'code_send_failed' });
    expect(await app.signedOut.post('/api/auth/verify', previous)).toHaveProperty('accessToken');
  });

  test('spends none of the SMS budget', async () => {
    failNextSend();
    await expect(requestCode('07700 900001')).rejects.toMatchObject({ code: 'code_send_failed' });
    await exhaustSmsBudget();
    expect(app.messages).toHaveLength(SMS_BUDGET);
  });
});

describe('SMS', () => {
  test.each(['020 7946 0123', '+90 501 234 56 78'])('is not sent to %s', async (contact) => {
    await expect(requestCode(contact)).rejects.toMatchObject({
      code: 'mobile_number_required',
      field: 'contact',
    });
  });

  test('is not sent to the drama range unless the setting allows it', async () => {
    vi.spyOn(app.services.settings, 'SMS_ALLOW_DRAMA_NUMBERS', 'get').mockReturnValue(false);
    await expect(requestCode('07700 900123')).rejects.toMatchObject({ code: 'mobile_number_required' });
  });

  test('stops at the daily budget, while e-mail carries on', async () => {
    await exhaustSmsBudget();
    await expect(requestCode('07700 900999')).rejects.toMatchObject({ code: 'sms_codes_unavailable' });
    expect(await requestCode('amina@example.org')).toHaveProperty('requestId');
  });

  test('stops after ten unused codes to one number', async () => {
    for (let index = 0; index < 10; index += 1) {
      await requestCode('07700 900123');
      app.addClockMinutes(1);
    }
    await expect(requestCode('07700 900123')).rejects.toMatchObject({ code: 'code_daily_limit' });
  });

  test('is neither offered nor sent when it is not configured', async () => {
    vi.spyOn(app.services.codeSender, 'channels', 'get').mockReturnValue(['email']);
    expect(await app.signedOut.get('/api/auth/options')).toEqual({ channels: ['email'] });
    await expect(requestCode('07700 900123')).rejects.toMatchObject({ code: 'sms_codes_unavailable' });
  });
});

describe('limits per network address', () => {
  async function requestCodeFrom(remoteAddress, contact) {
    const response = await app.server.inject({
      method: 'POST',
      url: '/api/auth/code',
      payload: { contact },
      remoteAddress,
    });
    return response.statusCode;
  }

  test('100 people can join from one address', async () => {
    for (let index = 0; index < 100; index += 1) await signInWithCode(app, `guest${index}@example.org`);
    expect(await app.db.selectFrom('users').select('id').execute()).toHaveLength(100);
  });

  test.each([
    ['IPv4 address', '192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
    ['IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1'],
  ])('one %s gets 500 codes an hour', async (_name, address, sameNetwork, otherNetwork) => {
    await requestCodeFrom(address, 'first@example.org');
    await app.db.updateTable('rateLimits').set({ points: 499 }).execute();
    expect(await requestCodeFrom(address, 'second@example.org')).toBe(200);
    expect(await requestCodeFrom(sameNetwork, 'third@example.org')).toBe(429);
    expect(await requestCodeFrom(otherNetwork, 'third@example.org')).toBe(200);
  });
});
