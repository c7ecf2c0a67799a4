import { DAY } from '@volunteer/core/time/instant';
import { resetCodeLimits } from '@volunteer/server/auth/code-counters';
import { describe, expect, test } from 'vitest';
import { getWrongCode, requestSignInCode, signInWithCode } from '../../support/code-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

const CONTACT = 'amina@example.org';

const requestCode = (contact = CONTACT) => requestSignInCode(app, contact);
const verifyCode = (attempt) => app.signedOut.post('/api/auth/verify', attempt);

/** Resolves to the error codes of `count` simultaneous wrong attempts. */
function submitWrongCodes(attempt, count) {
  const wrongAttempt = { ...attempt, code: getWrongCode(attempt.code) };
  return Promise.all(
    Array.from({ length: count }, () => verifyCode(wrongAttempt).catch((error) => error.code)),
  );
}

/** Makes 20 wrong attempts over five codes, and resolves to the last code, which has an attempt left. */
async function reachDailyCap() {
  let attempt;
  for (let codeIndex = 0; codeIndex < 5; codeIndex += 1) {
    attempt = await requestCode(codeIndex % 2 === 0 ? CONTACT : CONTACT.toUpperCase());
    await submitWrongCodes(attempt, 4);
    app.addClockMinutes(1);
  }
  return attempt;
}

describe('signing in', () => {
  test('a first sign-in creates an empty profile in the chosen language', async () => {
    const { user } = await signInWithCode(app, CONTACT, 'ar');
    expect(user).toMatchObject({
      contactEmail: CONTACT,
      role: 'volunteer',
      locale: 'ar',
      profileComplete: false,
    });
  });

  test('every spelling of a phone number reaches one account', async () => {
    const { user } = await signInWithCode(app, '07700 900123');
    expect((await signInWithCode(app, '\u200e+٤٤ ٧٧٠٠ ٩٠٠١٢٣')).user.id).toBe(user.id);
  });

  test('a code is accepted in Arabic-Indic digits with spaces', async () => {
    const { requestId, code } = await requestCode();
    const typedCode = [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ');
    expect((await verifyCode({ requestId, code: typedCode })).user.contactEmail).toBe(CONTACT);
  });

  test('replies do not reveal whether an account exists', async () => {
    await app.createPerson({ contact: CONTACT });
    async function recordReplies(contact) {
      const attempt = await requestCode(contact);
      const resend = await app.signedOut.request('POST', '/api/auth/code', { contact });
      const wrongAttempt = { ...attempt, code: getWrongCode(attempt.code) };
      const verification = await app.signedOut.request('POST', '/api/auth/verify', wrongAttempt);
      return [resend.body, verification.body];
    }
    expect(await recordReplies(CONTACT)).toEqual(await recordReplies('unknown@example.org'));
  });

  test('the database holds no code', async () => {
    const { code } = await requestCode();
    const row = await app.db.selectFrom('oneTimeCodes').selectAll().executeTakeFirstOrThrow();
    expect(Object.values(row)).not.toContain(code);
  });
});

describe('a code', () => {
  test('works once, also when submitted twice at the same time', async () => {
    const attempt = await requestCode();
    const results = await Promise.allSettled([verifyCode(attempt), verifyCode(attempt)]);
    expect(results.map((result) => result.reason?.code ?? 'ok').sort()).toEqual(['code_expired', 'ok']);
  });

  test('works until 10 minutes have passed', async () => {
    const [early, late] = [await requestCode(), await requestCode('late@example.org')];
    app.addClockMinutes(9.99);
    await verifyCode(early);
    app.addClockMinutes(0.01);
    await expect(verifyCode(late)).rejects.toMatchObject({ status: 400, code: 'code_expired' });
  });

  test('reports the attempts that remain', async () => {
    const attempt = await requestCode();
    await expect(verifyCode({ ...attempt, code: getWrongCode(attempt.code) })).rejects.toMatchObject({
      code: 'code_incorrect',
      field: 'code',
      params: { attemptsLeft: 4 },
    });
  });

  test('works on the fifth attempt, and an incomplete code is not an attempt', async () => {
    const attempt = await requestCode();
    await submitWrongCodes(attempt, 4);
    await expect(verifyCode({ ...attempt, code: '123' })).rejects.toMatchObject({ code: 'code_malformed' });
    expect((await verifyCode(attempt)).user.contactEmail).toBe(CONTACT);
  });

  test('allows five attempts, however many arrive at once', async () => {
    const attempt = await requestCode();
    await submitWrongCodes(attempt, 30);
    expect(await app.db.selectFrom('oneTimeCodes').select('attemptCount').execute()).toEqual([
      { attemptCount: 5 },
    ]);
    await expect(verifyCode(attempt)).rejects.toMatchObject({ code: 'code_attempts_exhausted' });
  });
});

describe('resending', () => {
  test('is refused for 60 seconds, under any spelling', async () => {
    await requestCode();
    app.addClockMinutes(0.75);
    await expect(requestCode('AMINA@example.org')).rejects.toMatchObject({
      status: 429,
      code: 'resend_too_soon',
      params: { seconds: 15 },
    });
  });

  test('simultaneous requests send one code', async () => {
    await Promise.allSettled(Array.from({ length: 10 }, () => requestCode()));
    expect(app.messages).toHaveLength(1);
  });

  test('invalidates the previous code', async () => {
    const previous = await requestCode();
    app.addClockMinutes(1);
    await requestCode();
    await expect(verifyCode(previous)).rejects.toMatchObject({ code: 'code_expired' });
  });

  test('is not blocked by a clock that was set back', async () => {
    await requestCode();
    app.addClockMinutes(-DAY);
    await requestCode();
    expect(app.messages).toHaveLength(2);
  });

  test('is allowed straight after signing in', async () => {
    await signInWithCode(app, CONTACT);
    await requestCode();
    expect(app.messages).toHaveLength(2);
  });
});

describe('twenty wrong codes in a day', () => {
  test('block the right code and new codes', async () => {
    const attempt = await reachDailyCap();
    await expect(verifyCode(attempt)).rejects.toMatchObject({ code: 'code_daily_limit' });
    await expect(requestCode()).rejects.toMatchObject({ status: 429, code: 'code_daily_limit' });
  });

  test('end no session', async () => {
    const person = await app.createPerson({ contact: CONTACT });
    await reachDailyCap();
    expect((await person.get('/api/me')).id).toBe(person.id);
  });

  test('stop counting after 24 hours', async () => {
    await reachDailyCap();
    app.addClockMinutes(DAY);
    expect((await signInWithCode(app, CONTACT)).user.contactEmail).toBe(CONTACT);
  });

  test('can be reset', async () => {
    const person = await app.createPerson({ contact: CONTACT });
    await reachDailyCap();
    await resetCodeLimits(app.services, person.id);
    expect((await signInWithCode(app, CONTACT)).user.id).toBe(person.id);
  });
});
