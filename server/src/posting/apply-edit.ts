import type { Transaction } from '../db/transactions';
import { notifyWaitlists } from '../outreach/notify-waitlist';
import { warnOfUncheckedLeads } from '../safeguarding/warn-unchecked-lead';
import { listParticipants, type Effect } from './impact';
import { notifyOfEdits } from './notify-of-edit';
import type { EditPlan } from './plan-edit';
import { recheckSignups } from './recheck-signups';
import { saveEdits } from './save-edits';

/** Applies `plans`, earliest task first, with all of their consequences. */
export async function applyEdits(tx: Transaction, plans: EditPlan[]): Promise<Effect[]> {
  const taskIds = plans.map(({ stored }) => stored.id);
  // Saving neither adds nor removes a participant.
  const [participants, edits] = await Promise.all([listParticipants(tx.db, taskIds), saveEdits(tx, plans)]);
  const tasks = edits.map(({ task }) => task);
  await warnOfUncheckedLeads(tx, tasks);

  const cancelledIds = new Set<string | null>(await recheckSignups(tx, edits));
  const cancelled = participants.filter(({ signupId }) => cancelledIds.has(signupId));
  const remaining = participants.filter(({ signupId }) => !cancelledIds.has(signupId));
  const notified = notifyOfEdits(tx, edits, remaining);
  await notifyWaitlists(tx, taskIds);

  return [
    ...cancelled.map((participant) => ({ participant, outcome: 'cancelled' as const })),
    ...notified.map((participant) => ({ participant, outcome: 'notified' as const })),
  ];
}
