import { expect, test } from '../support/browser';
import { openPrintedDocument } from '../support/browser-exports';
import { navigateTo } from '../support/navigation-steps';
import { createVisit } from '../support/safeguarding-fixtures';

/** HTML, an entity, and the two kinds of placeholder that the translation library expands. */
const createMarkup = (label) => `<u>${label}</u>&amp;{{count}}$t(x)`;

const PRIVATE_FIELDS = [
  'addressPrivate',
  'recipientNamePrivate',
  'visitNotesPrivate',
  'organiserContactPrivate',
];
const TASK_FIELDS = ['title', 'description', 'dropOff', ...PRIVATE_FIELDS];

let coordinator, volunteer, task;

async function expectLiteralMarkup(page, labels) {
  for (const label of labels) await expect(page.locator('body')).toContainText(createMarkup(label));
  await expect(page.locator('u')).toHaveCount(0);
}

async function finishVisit(app) {
  app.clock.setNow(task.endsAt);
  await volunteer.post(`${volunteer.signupUrl}/start`, { at: task.startsAt });
  await volunteer.post(`${volunteer.signupUrl}/finish`);
  await volunteer.post(`${volunteer.signupUrl}/feedback`, { rating: 3, text: createMarkup('feedback') });
}

test.beforeEach(async ({ app }) => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: createMarkup('organiser') });
  await coordinator.put('/api/community', { name: createMarkup('community') });
  ({ task, first: volunteer } = await createVisit(app, coordinator, {
    ...Object.fromEntries(TASK_FIELDS.map((field) => [field, createMarkup(field)])),
    items: [{ name: createMarkup('item'), quantityNeeded: 2 }],
  }));
  await volunteer.patch('/api/me', { displayName: createMarkup('volunteer') });
});

test('markup stays text on a volunteer’s screens', async ({ page, openAs }) => {
  await coordinator.post(`/api/tasks/${task.id}/announcements`, { text: createMarkup('announcement') });
  await coordinator.put('/api/safeguarding/contacts', {
    contacts: [{ name: createMarkup('contact'), title: createMarkup('role'), phone: '101', email: '' }],
  });

  await openAs(volunteer, `/tasks/${task.id}`);
  await expectLiteralMarkup(page, [...TASK_FIELDS, 'organiser', 'item', 'announcement']);
  await navigateTo(page, '/inbox');
  await expectLiteralMarkup(page, ['title']);
  await navigateTo(page, '/safeguarding');
  await expectLiteralMarkup(page, ['contact', 'role']);
});

test('markup stays text on a coordinator’s screens', async ({ app, page, openAs }) => {
  await finishVisit(app);
  const concern = await coordinator.post('/api/concerns/calls', {
    about: 'other',
    aboutName: createMarkup('subject'),
    caller: createMarkup('caller'),
    text: createMarkup('concern'),
  });
  await coordinator.post(`/api/concerns/${concern.id}/notes`, { text: createMarkup('note') });
  await coordinator.put(`/api/concerns/${concern.id}/status`, {
    status: 'closed',
    outcome: createMarkup('outcome'),
  });
  await coordinator.patch(`/api/people/${volunteer.id}`, {
    suspended: true,
    suspensionReason: createMarkup('reason'),
  });

  await openAs(coordinator, `/organise/${task.id}`);
  await expectLiteralMarkup(page, ['title', 'volunteer']);
  await navigateTo(page, `/coordinate/concerns/${concern.id}`);
  await expectLiteralMarkup(page, ['subject', 'caller', 'concern', 'note', 'outcome']);
  await navigateTo(page, `/coordinate/people/${volunteer.id}`);
  await expectLiteralMarkup(page, ['volunteer', 'reason']);
  await navigateTo(page, '/coordinate/feedback');
  await expectLiteralMarkup(page, ['feedback']);
  await navigateTo(page, '/coordinate/audit');
  await expectLiteralMarkup(page, ['organiser', 'volunteer']);
});

test('markup stays text in a printed statement', async ({ app, page, openAs }) => {
  await finishVisit(app);
  await openAs(volunteer, '/statement');

  await expectLiteralMarkup(await openPrintedDocument(page), ['community', 'volunteer', 'title']);
});
