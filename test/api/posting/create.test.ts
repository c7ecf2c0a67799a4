import { randomUUID } from 'node:crypto';
import { withGlobalLock } from '@volunteer/server/db/transactions';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  editTask,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { listOwnTasks } from './posting-requests';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

describe('creating a task', () => {
  test.each([
    ['end_not_after_start', 'endsAt', { endsAt: atTime('10:00') }],
    ['task_too_long', 'endsAt', { endsAt: atTime('10:00', '2028-06-12') }],
    ['time_in_past', 'startsAt', getTaskHours('2027-06-01')],
    ['pair_needs_two', 'capacity', { needsPair: true, capacity: 1 }],
    ['pair_needs_fixed_hours', 'flexible', { ...HOME_TASK, flexible: true }],
    ['minimum_too_long', 'minMinutes', { flexible: true, minMinutes: 135 }],
    ['nothing_needed', 'capacity', { capacity: 0 }],
    [
      'duplicate_item',
      'items.1.name',
      { items: ['Börek', 'borek'].map((name) => ({ name, quantityNeeded: 1 })) },
    ],
    ['recipient_agreement_required', 'recipientAgreed', { ...HOME_TASK, recipientAgreed: undefined }],
    ['invalid_recipient_phone', 'recipientPhonePrivate', { ...HOME_TASK, recipientPhonePrivate: '0770' }],
    ['postcode_not_found', 'areaPostcode', { areaPostcode: 'ZZ99 9ZZ' }],
    ['required', 'title', { title: '   ' }],
    ['required', 'category', { category: undefined }],
  ])('rejects with %s on %s', async (code, field, fields) => {
    await expect(createTask(organiser, fields)).rejects.toMatchObject({ status: 400, code, field });
  });

  test('accepts an ordinary task that is already under way', async () => {
    app.clock.setNow(atTime('10:30'));

    expect(await createTask(organiser)).toMatchObject({ status: 'open' });
  });

  test('rejects a children’s task that is already under way', async () => {
    app.clock.setNow(atTime('10:30'));

    await expect(createTask(organiser, CHILDREN_TASK)).rejects.toMatchObject({ code: 'time_in_past' });
  });

  test('forces approval and a lead on a children’s task', async () => {
    const task = await createTask(organiser, { ...CHILDREN_TASK, children: false, needsApproval: false });

    expect(task).toMatchObject({ children: true, needsApproval: true, leadName: organiser.displayName });
  });

  test('forces a pair and DBS, but not approval, on a home task', async () => {
    const task = await createTask(organiser, { ...HOME_TASK, atHome: false, needsApproval: undefined });

    expect(task).toMatchObject({ atHome: true, needsPair: true, needsDbs: true, needsApproval: false });
  });

  test('accepts an items-only listing without a drop-off note', async () => {
    const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 0, dropOff: undefined });

    expect(task).toMatchObject({ status: 'open', placesLeft: 0, itemsRemaining: 3 });
  });

  test.each(['07700 900123', '+44 (0)7700-900-123', '\u202a٠٧٧٠٠ ٩٠٠١٢٣\u202c'])(
    'normalizes the recipient’s phone number %s',
    async (recipientPhonePrivate) => {
      const task = await createTask(organiser, { ...HOME_TASK, recipientPhonePrivate });

      expect(task.recipientPhonePrivate).toBe('07700 900123');
    },
  );

  test.each([
    [{ suspended: true }, 'account_suspended'],
    [{ role: 'volunteer' }, 'forbidden'],
  ] as const)('is rejected if the organiser becomes %o while the request waits', async (change, code) => {
    const { pendingCreation } = await withGlobalLock(
      { ...app.services, now: app.clock.getNow(), viewer: null },
      async (tx) => {
        await tx.db.updateTable('users').set(change).where('id', '=', organiser.id).execute();
        const pendingCreation = createTask(organiser).catch((error) => error);
        const selectBlocked = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
        await vi.waitUntil(async () => (await selectBlocked.execute(tx.db)).rows.length > 0, {
          timeout: 10_000,
        });
        return { pendingCreation };
      },
    );

    expect(await pendingCreation).toMatchObject({ status: 403, code });
  });
});

describe('a home task’s public text', () => {
  const text = 'Ring 07700 900123';

  test.each([
    ['title', { title: text }],
    ['description', { description: text }],
    ['titleTranslations.ar', { titleTranslations: { ar: text } }],
    ['descriptionTranslations.tr', { descriptionTranslations: { tr: text } }],
    ['dropOff', { dropOff: text }],
    ['dropOffTranslations.ar', { dropOff: 'The hall', dropOffTranslations: { ar: text } }],
    ['items.0.name', { items: [{ name: text, quantityNeeded: 1 }] }],
    [
      'items.0.nameTranslations.tr',
      { items: [{ name: 'Milk', nameTranslations: { tr: text }, quantityNeeded: 1 }] },
    ],
  ])('cannot have a phone number in %s', async (field, fields) => {
    await expect(createTask(organiser, { ...HOME_TASK, ...fields })).rejects.toMatchObject({
      code: 'phone_in_public_text',
      field,
    });
  });

  test('cannot have a full postcode', async () => {
    await expect(createTask(organiser, { ...HOME_TASK, description: 'Near ls62ab' })).rejects.toMatchObject({
      code: 'postcode_in_public_text',
    });
  });

  test('is the only public text that is restricted', async () => {
    expect(await createTask(organiser, { description: text })).toMatchObject({ description: text });
  });
});

describe('translations', () => {
  const fields = {
    titleTranslations: { tr: 'Salon temizliği', ar: '' },
    descriptionTranslations: { tr: 'Yerleri süpürün.' },
    dropOff: 'The side door',
    dropOffTranslations: { tr: 'Yan kapı' },
    items: [{ name: 'Brooms', nameTranslations: { tr: 'Süpürge' }, quantityNeeded: 2 }],
  };

  test.each([
    [
      'tr',
      {
        title: 'Salon temizliği',
        description: 'Yerleri süpürün.',
        dropOff: 'Yan kapı',
        items: [{ name: 'Süpürge' }],
      },
    ],
    ['ar', { title: 'Clean the hall', dropOff: 'The side door', items: [{ name: 'Brooms' }] }],
  ])('give a reader of %s their language, or else the original', async (locale, expected) => {
    const task = await createTask(organiser, fields);

    expect(await readTask(await app.createPerson({ locale }), task)).toMatchObject(expected);
  });
});

describe('a client-chosen id', () => {
  const id = randomUUID();

  test('makes a retry return the same task', async () => {
    const fields = { ...HOME_TASK, items: ITEMS_TASK.items, id };

    await Promise.all([createTask(organiser, fields), createTask(organiser, fields)]);

    expect(await listOwnTasks(organiser)).toMatchObject([{ id, itemsRemaining: 3 }]);
  });

  test('rejects a retry with different fields', async () => {
    await createTask(organiser, { id });

    await expect(createTask(organiser, { id, capacity: 5 })).rejects.toMatchObject({
      code: 'already_posted',
    });
  });

  test('does not return another organiser’s task', async () => {
    await createTask(await app.createPerson({ role: 'organiser' }), { id });

    await expect(createTask(organiser, { id })).rejects.toMatchObject({ code: 'already_posted' });
  });
});

describe('a draft', () => {
  let draft;

  beforeEach(async () => {
    draft = await createTask(organiser, { ...CHILDREN_TASK, items: ITEMS_TASK.items, status: 'draft' });
  });

  test('is hidden from volunteers', async () => {
    await expect(readTask(await app.createPerson(), draft)).rejects.toMatchObject({ status: 404 });
  });

  test('can be joined once published', async () => {
    await editTask(organiser, draft, { status: 'open' });

    expect(await joinTask(await app.createPerson(), draft)).toMatchObject({ myStatus: 'pending' });
  });

  test('warns coordinators of an unchecked lead only when published', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const editedDraft = await editTask(organiser, draft, { capacity: 3 });
    expect(await app.listNoticeKinds(coordinator)).toEqual([]);

    await editTask(organiser, editedDraft, { status: 'open' });

    expect(await app.listNoticeKinds(coordinator)).toEqual(['lead_unchecked']);
  });

  test('cannot be published after its time', async () => {
    app.clock.setNow(atTime('13:00'));

    await expect(editTask(organiser, draft, { status: 'open' })).rejects.toMatchObject({
      code: 'time_in_past',
    });
  });

  test('cannot be cancelled, which would make it readable', async () => {
    await expect(organiser.post(`/api/tasks/${draft.id}/cancel`)).rejects.toMatchObject({
      code: 'task_is_draft',
    });
  });

  test('can be discarded', async () => {
    await organiser.delete(`/api/tasks/${draft.id}`);

    expect(await listOwnTasks(organiser, 'drafts')).toEqual([]);
  });

  test('cannot be discarded once published', async () => {
    await editTask(organiser, draft, { status: 'open' });

    await expect(organiser.delete(`/api/tasks/${draft.id}`)).rejects.toMatchObject({
      code: 'already_published',
    });
  });

  test('cannot become a draft again once published', async () => {
    const task = await editTask(organiser, draft, { status: 'open' });

    await expect(editTask(organiser, task, { status: 'draft' })).rejects.toMatchObject({
      code: 'already_published',
    });
  });
});
