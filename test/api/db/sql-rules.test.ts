// Differential tests for the rules that exist both in core/ and in SQL. docs/decisions.md gives the reason.
import { NO_DBS_RECORD } from '@volunteer/core/safeguarding/dbs';
import { getMinutesWorked } from '@volunteer/core/signups/dates';
import { DBS_COVERAGES, decideEligibility, hasValidDbs } from '@volunteer/core/signups/eligibility';
import { addMinutes } from '@volunteer/core/time/instant';
import { addDays, getDayEnd } from '@volunteer/core/time/london';
import { beforeEach, expect, test } from 'vitest';
import { listAttentionIds } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  HOME_TASK,
  readTask,
  TASK_DAY,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

// The task ends at the instant when a check that is valid through TASK_DAY expires.
const HOURS = { startsAt: atTime('22:00'), endsAt: getDayEnd(TASK_DAY) };

const DBS_RECORDS = [
  NO_DBS_RECORD,
  ...DBS_COVERAGES.flatMap((dbsCovers) =>
    [addDays(TASK_DAY, -1), TASK_DAY].map((dbsExpiry) => ({ dbsVerified: true, dbsCovers, dbsExpiry })),
  ),
];

const app = useTestServer();
let coordinator;

/** Writes the row directly, because the API would also cancel the signups that `record` does not permit. */
function storeDbsRecord(person, record) {
  return app.db.updateTable('users').set(record).where('id', '=', person.id).execute();
}

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
});

test.each([
  ['at a venue', {}],
  ['with children', CHILDREN_TASK],
  ['in a home', HOME_TASK],
  ['in a home with children', { ...HOME_TASK, children: true }],
])(
  'the address of a DBS task %s is shown exactly when decideEligibility allows it',
  async (_name, fields) => {
    const volunteer = await app.createPerson({ dbs: {} });
    const task = await createTask(coordinator, { ...fields, ...HOURS, needsDbs: true, needsApproval: true });
    await coordinator.post(`${await createSignup(volunteer, task)}/approve`);
    app.clock.setNow(addMinutes(task.endsAt, -1));

    for (const record of DBS_RECORDS) {
      await storeDbsRecord(volunteer, record);
      const { addressPrivate, myFacts, mySignup } = await readTask(volunteer, task);

      expect(Boolean(addressPrivate), JSON.stringify(record)).toBe(
        decideEligibility(task, myFacts, mySignup).ok,
      );
    }
  },
);

test('a lead needs attention exactly when hasValidDbs rejects their check', async () => {
  const task = await createTask(coordinator, { ...CHILDREN_TASK, ...HOURS });

  for (const record of DBS_RECORDS) {
    await storeDbsRecord(coordinator, record);
    const expectedIds = hasValidDbs(record, 'children', task.endsAt) ? [] : [coordinator.id];

    expect(await listAttentionIds(coordinator, 'unchecked_leads'), JSON.stringify(record)).toEqual(
      expectedIds,
    );
  }
});

test('a statement counts the same minutes as getMinutesWorked', async () => {
  const task = await createTask(coordinator, HOURS);
  const signupUrl = await createSignup(coordinator, task);
  app.clock.setNow(task.endsAt);

  for (const minutes of [0, 14.5, 15.5, 59.75, 60]) {
    const attendance = { startedAt: task.startsAt, finishedAt: addMinutes(task.startsAt, minutes) };
    await coordinator.put(`${signupUrl}/attendance`, attendance);
    const statement = await coordinator.get(`/api/me/statement?firstDay=${TASK_DAY}&lastDay=${TASK_DAY}`);

    expect(statement.minutesWorked).toBe(getMinutesWorked(attendance.startedAt, attendance.finishedAt));
  }
});
