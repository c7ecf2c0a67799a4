import { beforeEach, describe, expect, test } from 'vitest';
import { createVisit, listAttentionIds } from '../../support/safeguarding-fixtures';
import { atTime, CLEANING_TASK, createSignup } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, task, first, second;

// The visit runs from 10:00 to 12:00.
beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
  organiser = await app.createPerson({ role: 'organiser' });
  ({ task, first, second } = await createVisit(app, organiser));
});

async function sendAction(action, time, ...volunteers) {
  app.clock.setNow(atTime(time));
  for (const volunteer of volunteers) await volunteer.post(`${volunteer.signupUrl}/${action}`);
}

function readAlerts(viewer = coordinator) {
  return viewer.get(`/api/tasks/${task.id}/visit-alerts`);
}

function clearAlerts(body = {}) {
  return organiser.post(`/api/tasks/${task.id}/visit-alerts/clear`, body);
}

async function listAlertKindsAt(time) {
  await app.advanceTo(atTime(time));
  return (await readAlerts()).items.map((alert) => alert.kind);
}

async function listVisitNotices(person) {
  return (await app.listNoticeKinds(person)).filter((kind) => kind.startsWith('visit_'));
}

describe('an alert is raised', () => {
  test('30 minutes after the start when nobody has checked in', async () => {
    expect(await listAlertKindsAt('10:29')).toEqual([]);
    expect(await listAlertKindsAt('10:30')).toEqual(['no_check_in']);
  });

  test('15 minutes after the start when only one has checked in', async () => {
    await sendAction('start', '09:55', first);

    expect(await listAlertKindsAt('10:14')).toEqual([]);
    expect(await listAlertKindsAt('10:15')).toEqual(['partner_missing']);
  });

  test('at once when one checks in after the other has left', async () => {
    await sendAction('start', '10:00', first);
    await sendAction('finish', '10:10', first);

    await sendAction('start', '10:40', second);

    expect(await listAlertKindsAt('10:40')).toEqual(['partner_missing']);
  });

  test('for a new pair after an early check-in by someone who was then replaced', async () => {
    await sendAction('start', '09:35', first);
    await organiser.post(`${first.signupUrl}/remove`);
    await createSignup(await app.createPerson({ dbs: {} }), task);

    expect(await listAlertKindsAt('10:30')).toContain('no_check_in');
  });

  test('30 minutes after the end when one has not checked out', async () => {
    await sendAction('start', '10:00', first, second);
    await sendAction('finish', '12:00', first);

    expect(await listAlertKindsAt('12:29')).toEqual([]);
    expect(await listAlertKindsAt('12:30')).toEqual(['no_check_out']);
  });

  test('once, to both volunteers and the organiser', async () => {
    await Promise.all([app.advanceTo(atTime('10:30')), app.advanceTo(atTime('10:31'))]);

    expect(await listVisitNotices(first)).toEqual(['visit_no_check_in']);
    expect(await listVisitNotices(second)).toEqual(['visit_no_check_in']);
    expect(await listVisitNotices(organiser)).toEqual(['visit_overdue']);
  });
});

describe('no alert is raised', () => {
  test('for a visit that goes to plan', async () => {
    await sendAction('start', '10:00', first, second);
    await sendAction('finish', '12:00', first, second);

    await app.advanceTo(atTime('15:00'));

    expect(await listVisitNotices(organiser)).toEqual([]);
  });

  test('for a visit that is called off, even by a late sweep', async () => {
    await sendAction('cancel', '09:00', second);

    expect(await listAlertKindsAt('11:00')).toEqual([]);
  });

  test('for a pair at a venue', async () => {
    const venue = await createVisit(app, organiser, { ...CLEANING_TASK, needsPair: true });
    await app.advanceTo(atTime('10:30'));

    expect(await listVisitNotices(venue.first)).toEqual([]);
  });

  test('to a volunteer who withdrew and was replaced', async () => {
    await sendAction('cancel', '09:00', second);
    await createSignup(await app.createPerson({ dbs: {} }), task);

    expect(await listAlertKindsAt('10:30')).toEqual(['no_check_in']);
    expect(await listVisitNotices(second)).toEqual([]);
  });

  test('for a start that is rejected online', async () => {
    await sendAction('cancel', '09:00', second);
    await expect(sendAction('start', '09:50', first)).rejects.toMatchObject({ code: 'pair_incomplete' });

    expect(await listVisitNotices(organiser)).toEqual([]);
  });

  test('for a cancelled visit', async () => {
    await organiser.post(`/api/tasks/${task.id}/cancel`);

    expect(await listAlertKindsAt('11:00')).toEqual([]);
  });
});

describe('coordinators', () => {
  test('are told once, 30 minutes after the alert', async () => {
    await app.advanceTo(atTime('10:30'));
    await app.advanceTo(atTime('10:59'));
    expect(await listVisitNotices(coordinator)).toEqual([]);

    await app.advanceTo(atTime('11:00'));
    await app.advanceTo(atTime('11:01'));

    expect(await listVisitNotices(coordinator)).toEqual(['visit_escalated']);
  });

  test('are told by the first sweep after an outage', async () => {
    await app.advanceTo(atTime('18:00'));

    expect(await listVisitNotices(coordinator)).toEqual(['visit_escalated']);
    expect(await listAttentionIds(coordinator, 'visit_alerts')).toEqual([task.id]);
  });

  test('are given people to phone, which the organiser is not', async () => {
    await app.advanceTo(atTime('10:30'));

    expect((await readAlerts(coordinator)).people).toHaveLength(3);
    expect((await readAlerts(organiser)).people).toEqual([]);
  });
});

describe('an alert is cleared', () => {
  test('by the missing check-out, without waiting for a sweep', async () => {
    await sendAction('start', '10:00', first, second);
    await app.advanceTo(atTime('12:30'));

    await sendAction('finish', '12:35', first, second);

    expect((await readAlerts()).items).toEqual([]);
  });

  test('by the missing check-in', async () => {
    await sendAction('start', '10:00', first);
    await app.advanceTo(atTime('10:15'));

    await sendAction('start', '10:20', second);

    expect(await listAlertKindsAt('10:45')).toEqual([]);
  });

  test('by the organiser, which prevents the escalation', async () => {
    await app.advanceTo(atTime('10:30'));

    await clearAlerts();

    expect(await listAlertKindsAt('11:00')).toEqual([]);
    expect(await listVisitNotices(coordinator)).toEqual([]);
  });

  test('by a check-out after the automatic close, but not by the close', async () => {
    await sendAction('start', '10:00', first, second);
    expect(await listAlertKindsAt('14:00')).toEqual(['no_check_out']);

    await sendAction('finish', '15:00', first, second);

    expect((await readAlerts()).items).toEqual([]);
  });
});

describe('an alert stays armed', () => {
  test('for the check-out after the organiser clears an earlier one', async () => {
    await sendAction('start', '10:00', first);
    await app.advanceTo(atTime('10:15'));

    await clearAlerts();

    expect(await listAlertKindsAt('12:30')).toEqual(['no_check_out']);
  });

  test('for the second volunteer after the first checks out', async () => {
    await sendAction('start', '10:00', first, second);
    await app.advanceTo(atTime('12:30'));

    await sendAction('finish', '12:35', first);

    expect(await listAlertKindsAt('12:36')).toEqual(['no_check_out']);
  });

  test('when it was raised after the organiser’s screen loaded', async () => {
    await sendAction('start', '10:00', first);
    await app.advanceTo(atTime('10:15'));
    const [seenAlert] = (await readAlerts()).items;
    await app.advanceTo(atTime('12:30'));

    expect(await clearAlerts({ alertIds: [seenAlert.id] })).toMatchObject({
      items: [{ kind: 'no_check_out' }],
    });
  });

  test('for a volunteer whose partner says that they cannot come', async () => {
    await sendAction('start', '10:00', first);

    await sendAction('cancel', '10:05', second);

    expect(await listAlertKindsAt('10:15')).toEqual(['partner_missing']);
  });

  describe('for someone still in the home', () => {
    const interruptions = [
      ['they are removed', () => organiser.post(`${first.signupUrl}/remove`)],
      ['they are suspended', () => coordinator.patch(`/api/people/${first.id}`, { suspended: true })],
      ['the task is cancelled', () => organiser.post(`/api/tasks/${task.id}/cancel`)],
    ];

    beforeEach(async () => {
      await sendAction('start', '10:00', first, second);
      await sendAction('finish', '11:00', second);
    });

    test.each(interruptions)('when %s, until they check out', async (_name, interruptVisit) => {
      await interruptVisit();
      expect(await listAlertKindsAt('12:30')).toEqual(['no_check_out']);

      await first.request('POST', `${first.signupUrl}/finish`, {});

      expect((await readAlerts()).items).toEqual([]);
    });

    test('when they delete their account', async () => {
      await first.delete('/api/me');

      expect(await listAlertKindsAt('12:30')).toEqual(['no_check_out']);
    });
  });
});

describe('a rejected queued start', () => {
  const sendQueued = (action) =>
    first.request('POST', `${first.signupUrl}/${action}`, { at: atTime('09:50') });

  beforeEach(async () => {
    await sendAction('cancel', '09:00', second);
    app.clock.setNow(atTime('09:55'));
    await sendQueued('start');
  });

  test('alerts the organiser and coordinators at once, and not again on a replay', async () => {
    await sendQueued('start');

    expect(await listVisitNotices(organiser)).toEqual(['visit_start_rejected']);
    expect(await listVisitNotices(coordinator)).toEqual(['visit_start_rejected']);
  });

  test('stays open after the visit is called off, until the volunteer checks out', async () => {
    expect(await listAlertKindsAt('10:05')).toEqual(['start_rejected']);

    await sendQueued('finish');

    expect((await readAlerts()).items).toEqual([]);
  });
});
