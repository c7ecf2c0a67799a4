import { beforeEach, describe, expect, test } from 'vitest';
import { createDoneTask, readRoster } from '../../support/roster-fixtures';
import {
  atTime,
  createSignup,
  createTask,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ displayName: 'Ayşe', dbs: {} });
});

describe('a roster', () => {
  test('gives only the name, slot, attendance and eligibility of a volunteer', async () => {
    const task = await createTask(organiser);
    const signupUrl = await createSignup(volunteer, task);
    app.clock.setNow(atTime('10:04'));
    await volunteer.post(`${signupUrl}/start`);

    expect((await readRoster(organiser, task)).items).toEqual([
      {
        id: expect.any(String),
        userId: volunteer.id,
        displayName: 'Ayşe',
        isGuest: false,
        slotStart: atTime('10:00'),
        slotEnd: atTime('12:00'),
        status: 'started',
        cancelReason: null,
        startedAt: atTime('10:04'),
        finishedAt: null,
        finishEstimated: false,
        eligible: true,
        ineligibleReason: null,
      },
    ]);
  });

  test('contains no private field of a home task', async () => {
    const task = await createTask(organiser, HOME_TASK);

    expect(JSON.stringify(await readRoster(coordinator, task))).not.toMatch(
      /Example Road|900123|Mrs Sample|2AB/,
    );
  });

  test('is forbidden to another organiser', async () => {
    const task = await createTask(organiser);

    await expect(readRoster(await app.createPerson({ role: 'organiser' }), task)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('tells only coordinators why a volunteer is not eligible', async () => {
    const task = await createTask(organiser, { ...HOME_TASK, needsApproval: true });
    await joinTask(volunteer, task);
    await app.db
      .updateTable('users')
      .set({ dbsExpiry: '2027-06-10' })
      .where('id', '=', volunteer.id)
      .execute();

    expect((await readRoster(organiser, task)).items).toMatchObject([
      { eligible: false, ineligibleReason: null },
    ]);
    expect((await readRoster(coordinator, task)).items).toMatchObject([
      { eligible: false, ineligibleReason: 'dbs_expired' },
    ]);
  });

  test('lets only coordinators tell a loss of eligibility from a withdrawal', async () => {
    const task = await createTask(organiser);
    await joinTask(volunteer, task);
    const otherVolunteer = await app.createPerson();
    await otherVolunteer.post(`${await createSignup(otherVolunteer, task)}/cancel`);
    await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });

    const cancelledEntry = { status: 'cancelled', cancelReason: null, eligible: null };
    expect((await readRoster(organiser, task)).items).toMatchObject([cancelledEntry, cancelledEntry]);
    expect((await readRoster(coordinator, task)).items).toMatchObject([
      { cancelReason: 'ineligible' },
      { cancelReason: 'withdrawn' },
    ]);
  });
});

describe('the average rating', () => {
  async function readAverageRating(feedbackList) {
    const volunteers = await Promise.all(feedbackList.map(() => app.createPerson()));
    const task = await createDoneTask(app, organiser, volunteers, { capacity: volunteers.length });
    for (const [index, person] of volunteers.entries()) {
      const { mySignup } = await readTask(person, task);
      await person.post(`/api/signups/${mySignup.id}/feedback`, feedbackList[index]);
    }
    return (await readRoster(organiser, task)).averageRating;
  }

  test('is withheld below three ratings', async () => {
    expect(await readAverageRating([{ rating: 5 }, { rating: 4 }])).toBeNull();
  });

  test('is given from three ratings', async () => {
    expect(await readAverageRating([{ rating: 5 }, { rating: 4 }, { rating: 4 }])).toBe(4.3);
  });

  test('leaves out feedback with a concern about the reader', async () => {
    const concern = { rating: 1, issue: true, about: 'organiser', text: 'They shouted.' };

    expect(await readAverageRating([{ rating: 5 }, { rating: 5 }, { rating: 5 }, concern])).toBe(5);
  });
});

describe('pledges', () => {
  async function createPledge() {
    const task = await createTask(organiser, ITEMS_TASK);
    await pledgeFirstItem(volunteer, task, 2);
    const [need] = (await readRoster(organiser, task)).itemNeeds;
    return { task, need, pledgeId: need.pledges[0].id };
  }

  test('are listed by name under their item', async () => {
    const { need } = await createPledge();

    expect(need).toMatchObject({
      name: 'Trays of börek',
      quantityNeeded: 3,
      quantityPledged: 2,
      pledges: [{ displayName: 'Ayşe', quantity: 2, received: false }],
    });
  });

  test('can be marked as received', async () => {
    const { task, pledgeId } = await createPledge();

    const roster = await organiser.put(`/api/tasks/${task.id}/receipts/${pledgeId}`, { received: true });

    expect(roster.itemNeeds[0].pledges).toMatchObject([{ received: true }]);
  });

  test('are no longer marked as received once their quantity changes', async () => {
    const { task, pledgeId } = await createPledge();
    await organiser.put(`/api/tasks/${task.id}/receipts/${pledgeId}`, { received: true });

    await pledgeFirstItem(volunteer, task, 1);

    expect((await readRoster(organiser, task)).itemNeeds[0].pledges).toMatchObject([{ received: false }]);
  });

  test('survive a suspension once they are received', async () => {
    const { task, pledgeId } = await createPledge();
    await organiser.put(`/api/tasks/${task.id}/receipts/${pledgeId}`, { received: true });

    await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });

    expect((await readRoster(organiser, task)).itemNeeds).toMatchObject([{ quantityPledged: 2 }]);
  });

  test('cannot be marked through another task', async () => {
    const { pledgeId } = await createPledge();
    const otherOrganiser = await app.createPerson({ role: 'organiser' });
    const otherTask = await createTask(otherOrganiser);

    await expect(
      otherOrganiser.put(`/api/tasks/${otherTask.id}/receipts/${pledgeId}`, { received: true }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
