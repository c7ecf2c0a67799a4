import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { countNotices, createVisit } from '../../support/safeguarding-fixtures';
import { atTime, readTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

const TASK_ID_COLUMNS = { tasks: 'id', signups: 'task_id', visit_alerts: 'task_id' };

/** Makes every write to the task, its signups and its alerts fail. */
async function rejectWrites(task) {
  for (const [table, column] of Object.entries(TASK_ID_COLUMNS)) {
    await app.services.pool.query(
      `alter table ${table} add constraint injected_fault check (${column} <> '${task.id}') not valid`,
    );
  }
}

afterEach(async () => {
  for (const table of Object.keys(TASK_ID_COLUMNS)) {
    await app.services.pool.query(`alter table ${table} drop constraint injected_fault`);
  }
});

describe.each([0, 1])('when the sweep fails on the task at index %i', (failingIndex) => {
  let otherVisit;

  beforeEach(async () => {
    const organiser = await app.createPerson({ role: 'organiser' });
    const visits = [await createVisit(app, organiser), await createVisit(app, organiser)];
    otherVisit = visits[1 - failingIndex];
    await rejectWrites(visits[failingIndex].task);

    await expect(app.advanceTo(atTime('14:00'))).rejects.toThrow(AggregateError);
  });

  test('the other task raises its alert', async () => {
    expect(await countNotices(app, otherVisit.first, 'visit_no_check_in')).toBe(1);
  });

  test('the other task and its signups are closed', async () => {
    expect(await readTask(otherVisit.first, otherVisit.task)).toMatchObject({
      status: 'done',
      mySignup: { status: 'no_show' },
    });
  });
});
