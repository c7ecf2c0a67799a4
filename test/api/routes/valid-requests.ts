import { randomUUID } from 'node:crypto';
import { getLatestCode, requestSignInCode, signInWithCode } from '../../support/code-fixtures';
import { HOME_TASK, ITEMS_TASK } from '../../support/task-fixtures';

const PERIOD = { firstDay: '2027-06-01', lastDay: '2027-06-30' };
const CONCERN = { about: 'other', text: 'The stairs were unlit.' };
const PUSH_SUBSCRIPTION = {
  channel: 'web',
  address: 'https://push.invalid/subscription',
  keys: { p256dh: 'A'.repeat(87), auth: 'A'.repeat(22) },
};

const createContact = () => `${randomUUID()}@example.org`;

/** A request whose `{id}` is that of `resource`. */
const createRequest = (resource, body?) => ({ params: { id: resource.id }, body });

function createTaskFields({ task: { startsAt, endsAt } }) {
  return { ...ITEMS_TASK, startsAt, endsAt };
}

function createEditRequest({ task }) {
  return createRequest(task, { version: task.version, title: 'Gardening', items: task.items });
}

async function createContactAttempt({ app, callers }, caller) {
  const isRejectedCaller = caller === callers.signedOut || caller === callers.suspended;
  const requester = isRejectedCaller ? callers.volunteer : caller;
  const { requestId } = await requester.post('/api/me/contacts/code', { contact: createContact() });
  return { body: { requestId, code: getLatestCode(app) } };
}

async function createEventLinkRequest({ callers, task }) {
  const { path } = await callers.participant.post(`/api/tasks/${task.id}/calendar-link`);
  return { query: Object.fromEntries(new URLSearchParams(path.split('?')[1])) };
}

/** Each factory takes the route fixture and the caller. A route that needs no input has no entry. */
const REQUEST_FACTORIES = {
  'POST /api/auth/code': () => ({ body: { contact: createContact() } }),
  'POST /api/auth/verify': async ({ app }) => ({ body: await requestSignInCode(app, createContact()) }),
  'POST /api/auth/refresh': async ({ app }) => ({
    body: { refreshToken: (await signInWithCode(app, createContact())).refreshToken },
  }),

  'PATCH /api/me': () => ({ body: { locale: 'tr' } }),
  'DELETE /api/me': ({ partner }) => ({ body: { successorId: partner.id } }),
  'POST /api/me/contacts/code': () => ({ body: { contact: createContact() } }),
  'POST /api/me/contacts/verify': createContactAttempt,
  'DELETE /api/me/contacts/{channel}': () => ({ params: { channel: 'email' } }),
  'PUT /api/me/push-device': () => ({ body: PUSH_SUBSCRIPTION }),
  'GET /api/me/statement': () => ({ query: PERIOD }),
  'GET /api/calendar/{token}/tasks.ics': ({ calendarToken }) => ({ params: { token: calendarToken } }),
  'GET /api/calendar/event.ics': createEventLinkRequest,
  'GET /api/unsubscribe/{token}': ({ unsubscribeToken }) => ({ params: { token: unsubscribeToken } }),
  'POST /api/unsubscribe/{token}': ({ unsubscribeToken }) => ({ params: { token: unsubscribeToken } }),

  'GET /api/tasks': () => ({ query: { widen: true } }),
  'GET /api/tasks/locations': () => ({ query: { widen: true } }),
  'GET /api/tasks/pins': () => ({ query: { widen: true } }),
  'GET /api/tasks/{id}': ({ finishedVisit }) => createRequest(finishedVisit),
  'GET /api/tasks/{id}/share': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/calendar-link': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/signups': ({ task }) =>
    createRequest(task, { pledges: [{ itemId: task.items[0].id, quantity: 1 }] }),
  'PUT /api/tasks/{id}/pledges/{itemId}': ({ task }) => ({
    params: { id: task.id, itemId: task.items[0].id },
    body: { quantity: 2 },
  }),
  'PUT /api/tasks/{id}/waitlist': ({ fullTask }) => createRequest(fullTask),
  'DELETE /api/tasks/{id}/waitlist': ({ fullTask }) => createRequest(fullTask),

  'POST /api/signups/{id}/cancel': ({ task }) => createRequest(task.mySignup),
  'POST /api/signups/{id}/start': ({ currentVisit }) => createRequest(currentVisit.mySignup),
  'POST /api/signups/{id}/finish': ({ startedVisit }) => createRequest(startedVisit.mySignup),
  'POST /api/signups/{id}/feedback': ({ finishedVisit }) =>
    createRequest(finishedVisit.mySignup, { rating: 2, issue: true, ...CONCERN }),
  'POST /api/signups/{id}/approve': ({ pendingSignup }) => createRequest(pendingSignup),
  'POST /api/signups/{id}/decline': ({ pendingSignup }) => createRequest(pendingSignup),
  'POST /api/signups/{id}/remove': ({ task }) => createRequest(task.mySignup),
  'PUT /api/signups/{id}/attendance': ({ startedVisit: { mySignup, startsAt, endsAt } }) =>
    createRequest(mySignup, { startedAt: startsAt, finishedAt: endsAt }),

  'POST /api/tasks': (fixture) => ({ body: createTaskFields(fixture) }),
  'POST /api/audience': (fixture) => ({ body: createTaskFields(fixture) }),
  'PATCH /api/tasks/{id}': createEditRequest,
  'POST /api/tasks/{id}/edit-preview': createEditRequest,
  'DELETE /api/tasks/{id}': ({ draftTask }) => createRequest(draftTask),
  'GET /api/tasks/{id}/editable': ({ task }) => createRequest(task),
  'GET /api/tasks/{id}/cancel-preview': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/cancel': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/copies': ({ task }) => createRequest(task, { days: [{ day: '2027-06-26' }] }),
  'GET /api/tasks/{id}/signups': ({ awardedVisit }) => createRequest(awardedVisit),
  'GET /api/tasks/{id}/register.csv': ({ currentVisit }) => createRequest(currentVisit),
  'POST /api/tasks/{id}/guests': ({ venueTask }) =>
    createRequest(venueTask, { id: randomUUID(), name: 'Sam Guest' }),
  'PUT /api/tasks/{id}/receipts/{pledgeId}': ({ pledge }) => ({
    params: { id: pledge.taskId, pledgeId: pledge.id },
    body: { received: true },
  }),
  'POST /api/tasks/{id}/lead': ({ leaderlessTask }) => createRequest(leaderlessTask),
  'GET /api/tasks/{id}/help-request': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/help-request': ({ task }) => createRequest(task),
  'GET /api/tasks/{id}/announcements': ({ task }) => createRequest(task),
  'POST /api/tasks/{id}/announcements': ({ task }) => createRequest(task, { text: 'Bring gloves.' }),
  'GET /api/tasks/{id}/visit-alerts': ({ currentVisit }) => createRequest(currentVisit),
  'POST /api/tasks/{id}/visit-alerts/clear': ({ currentVisit }) => createRequest(currentVisit),
  'PUT /api/tasks/{id}/organiser': ({ task, callers }) =>
    createRequest(task, { organiserId: callers.otherOrganiser.id }),

  'GET /api/people/{id}': ({ callers }) => createRequest(callers.participant),
  'PATCH /api/people/{id}': ({ callers }) => createRequest(callers.participant, { suspended: true }),
  'PUT /api/people/{id}/dbs': ({ callers }) =>
    createRequest(callers.participant, { verified: true, expiry: '2029-01-01', covers: 'both' }),
  'POST /api/people/{id}/unlock-sign-in': ({ callers }) => createRequest(callers.participant),
  'DELETE /api/people/{id}/dbs-request': ({ callers }) => createRequest(callers.participant),

  'POST /api/concerns': () => ({ body: CONCERN }),
  'POST /api/concerns/calls': () => ({ body: CONCERN }),
  'GET /api/concerns/{id}': ({ concern }) => createRequest(concern),
  'POST /api/concerns/{id}/notes': ({ concern }) => createRequest(concern, { text: 'Phoned the hall.' }),
  'PUT /api/concerns/{id}/status': ({ concern }) =>
    createRequest(concern, { status: 'closed', outcome: 'Unlocked.' }),
  'POST /api/concerns/{id}/subjects': ({ concern, callers }) =>
    createRequest(concern, { personId: callers.organiser.id }),
  'PUT /api/safeguarding/contacts': () => ({
    body: { contacts: [{ name: 'Fatima Noor', title: 'Trustee', phone: '07700 900789', email: '' }] },
  }),
  'GET /api/attention/{kind}': () => ({ params: { kind: 'visit_alerts' } }),
  'POST /api/audit/disclosures': () => ({ body: { postcode: HOME_TASK.areaPostcode } }),
  'GET /api/audit/erased-visits': () => ({ query: { sector: 'LS6 2' } }),

  'GET /api/report': () => ({ query: PERIOD }),
  'GET /api/report.csv': () => ({ query: PERIOD }),
  'PUT /api/community': () => ({ body: { name: 'Headingley Helpers' } }),
  'POST /api/setup/postcodes': () => ({ body: { postcode: 'ZZ99 1AB', neighbourPostcode: 'LS1 3AD' } }),
  'DELETE /api/setup/postcodes/{postcode}': () => ({ params: { postcode: 'ZZ99 1AA' } }),
};

/** Resolves to a request for `route` that succeeds if `caller` is permitted to send it. */
export async function createValidRequest(fixture, route, caller) {
  return (await REQUEST_FACTORIES[route]?.(fixture, caller)) ?? {};
}
