import { hashUserContacts } from '../auth/code-counters';
import type { ViewerContext } from '../context';
import { withGlobalLock, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { applyRoleChange } from '../people/change-role';
import { isLastCoordinator } from '../people/list-coordinators';
import { lockPerson } from '../people/lock-person';
import { releaseCommitments } from '../people/release-commitments';
import { saveSuspendedContacts } from './suspended-contacts';

/** The last coordinator must pass the role on, unless nobody else could take it. */
async function appointSuccessor(tx: Transaction, userId: string, successorId?: string): Promise<void> {
  if (!(await isLastCoordinator(tx.db, userId))) return;

  const candidates = tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '<>', userId)
    .where('suspended', '=', false)
    .where('profileComplete', '=', true)
    .limit(1);
  if (successorId === undefined) {
    if (await candidates.executeTakeFirst()) throw new ApiError('successor_required');
    return;
  }
  const successor = await candidates
    .where('id', '=', successorId)
    .executeTakeFirstOrThrow(() => new ApiError('successor_unavailable', { field: 'successorId' }));
  await applyRoleChange(tx, successor.id, 'coordinator');
}

export function deleteAccount(context: ViewerContext, successorId?: string): Promise<void> {
  return withGlobalLock(context, async (tx) => {
    const { db } = tx;
    const user = await lockPerson(tx, context.viewer.id);
    await appointSuccessor(tx, user.id, successorId);
    await releaseCommitments(tx, user.id, 'deleted');

    tx.deferQuery(
      db
        .updateTable('feedback')
        .set({ text: null })
        .where('text', 'is not', null)
        .where('signupId', 'in', db.selectFrom('signups').select('id').where('userId', '=', user.id)),
    );

    const contactHashes = hashUserContacts(context.settings.SECRET, user);
    tx.deferQuery(db.deleteFrom('oneTimeCodes').where('contactHash', 'in', contactHashes));
    tx.deferQuery(db.deleteFrom('codeCounters').where('contactHash', 'in', contactHashes));
    if (user.suspended) await saveSuspendedContacts(tx, contactHashes);

    // Foreign keys do the rest: personal rows cascade, and signups, concerns and audit entries are unlinked.
    tx.deferQuery(db.deleteFrom('users').where('id', '=', user.id));
  });
}
