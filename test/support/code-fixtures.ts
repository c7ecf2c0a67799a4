/** The most recent one-time code that the fake sender received. */
export function getLatestCode(app) {
  return app.messages.findLast((message) => message.code).code;
}

/** Resolves to the `{requestId, code}` that `POST /api/auth/verify` takes. */
export async function requestSignInCode(app, contact, locale = 'en') {
  const { requestId } = await app.signedOut.post('/api/auth/code', { contact, locale });
  return { requestId, code: getLatestCode(app) };
}

export async function signInWithCode(app, contact, locale?) {
  return app.signedOut.post('/api/auth/verify', await requestSignInCode(app, contact, locale));
}

/** Adds `contact` to the account of `person`, and resolves to the profile. */
export async function addContact(app, person, contact) {
  const { requestId } = await person.post('/api/me/contacts/code', { contact });
  return person.post('/api/me/contacts/verify', { requestId, code: getLatestCode(app) });
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}
