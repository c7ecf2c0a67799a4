import type { NoticeKind } from '@volunteer/core/notices';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { createNotices } from '../notices/create-notices';
import type { Participant } from './impact';
import type { EditPlan } from './plan-edit';

function getNoticeKind({ stored, next }: EditPlan, hasNewArea: boolean): NoticeKind | null {
  const hasNewTime = stored.startsAt !== next.startsAt || stored.endsAt !== next.endsAt;
  const hasNewLocation =
    stored.areaPostcode !== next.areaPostcode || stored.addressPrivate !== next.addressPrivate;
  if (hasNewTime) return hasNewLocation ? 'task_changed' : 'task_time_changed';
  if (hasNewLocation) return hasNewArea ? 'task_area_changed' : 'task_address_changed';
  return stored.dropOff === next.dropOff ? null : 'drop_off_changed';
}

interface AppliedEdit {
  previous: TaskRow;
  task: TaskRow;
  plan: EditPlan;
  participants: Participant[];
}

/** Notifies each person once of a new time or location, and returns the participants that it concerns. */
export async function notifyOfEdit(
  tx: Transaction,
  { previous, task, plan, participants }: AppliedEdit,
): Promise<Participant[]> {
  const kind = getNoticeKind(plan, previous.areaName !== task.areaName);
  if (kind === null || previous.status === 'draft') return [];

  const isForPledgers = kind === 'drop_off_changed';
  const affected = participants.filter(({ signupId }) => !isForPledgers || signupId === null);
  const userIds = new Set([...affected.map(({ userId }) => userId), task.organiserId, task.leadId]);
  const params = {
    startsAt: task.startsAt,
    endsAt: task.endsAt,
    areaName: task.areaName,
    previousStartsAt: previous.startsAt,
    previousEndsAt: previous.endsAt,
    previousAreaName: previous.areaName,
  };
  await createNotices(
    tx,
    [...userIds].map((userId) => ({
      userId,
      kind,
      taskId: task.id,
      params: { ...params, phoneRecipient: task.atHome && userId === task.organiserId },
    })),
  );
  return affected;
}
