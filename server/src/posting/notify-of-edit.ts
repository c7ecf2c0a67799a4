import type { NoticeKind } from '@volunteer/core/notices';
import type { Transaction } from '../db/transactions';
import { createNotices, type NewNotice } from '../notices/create-notices';
import type { Participant } from './impact';
import type { SavedEdit } from './save-edits';

function getNoticeKind({ stored, next, previous, task }: SavedEdit): NoticeKind | null {
  if (previous.status === 'draft') return null;
  const hasNewArea = previous.areaName !== task.areaName;
  const hasNewTime = stored.startsAt !== next.startsAt || stored.endsAt !== next.endsAt;
  const hasNewLocation =
    stored.areaPostcode !== next.areaPostcode || stored.addressPrivate !== next.addressPrivate;
  if (hasNewTime) return hasNewLocation ? 'task_changed' : 'task_time_changed';
  if (hasNewLocation) return hasNewArea ? 'task_area_changed' : 'task_address_changed';
  return stored.dropOff === next.dropOff ? null : 'drop_off_changed';
}

function listNotices({ previous, task }: SavedEdit, kind: NoticeKind, affected: Participant[]): NewNotice[] {
  const userIds = new Set([...affected.map(({ userId }) => userId), task.organiserId, task.leadId]);
  const params = {
    startsAt: task.startsAt,
    endsAt: task.endsAt,
    areaName: task.areaName,
    previousStartsAt: previous.startsAt,
    previousEndsAt: previous.endsAt,
    previousAreaName: previous.areaName,
  };
  return [...userIds].map((userId) => ({
    userId,
    kind,
    taskId: task.id,
    params: { ...params, phoneRecipient: task.atHome && userId === task.organiserId },
  }));
}

/** Notifies each person, once per task, of a new time or location. Returns the participants that it concerns. */
export function notifyOfEdits(
  tx: Transaction,
  edits: SavedEdit[],
  participants: Participant[],
): Participant[] {
  const results = edits.flatMap((edit) => {
    const kind = getNoticeKind(edit);
    if (kind === null) return [];
    const isForPledgers = kind === 'drop_off_changed';
    const affected = participants.filter(
      ({ taskId, signupId }) => taskId === edit.task.id && (!isForPledgers || signupId === null),
    );
    return { affected, notices: listNotices(edit, kind, affected) };
  });
  createNotices(
    tx,
    results.flatMap(({ notices }) => notices),
  );
  return results.flatMap(({ affected }) => affected);
}
