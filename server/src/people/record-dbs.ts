import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import { listIneligibleCommitments, NO_DBS_RECORD } from '@volunteer/core/safeguarding/dbs';
import type { DbsUpdate } from '@volunteer/core/schemas/people';
import type { DbsRecord } from '@volunteer/core/signups/eligibility';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { isOneOf } from '../db/is-one-of';
import { withGlobalLock, type Transaction, type TransactionContext } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { createNotices } from '../notices/create-notices';
import { warnOfUncheckedLeads } from '../safeguarding/warn-unchecked-lead';
import { endSignups } from '../signups/end-signups';
import { isActiveTask } from '../tasks/task-columns';
import { dismissDbsRequest } from './dbs-requests';
import { lockPerson } from './lock-person';
import { listCommitments } from './select-history';

function toDbsRecord(update: DbsUpdate): DbsRecord {
  return update.verified
    ? { dbsVerified: true, dbsExpiry: update.expiry, dbsCovers: update.covers }
    : NO_DBS_RECORD;
}

async function cancelIneligibleSignups(tx: Transaction, userId: string, record: DbsRecord): Promise<void> {
  const commitments = await listCommitments(tx.db, [userId], tx.now, DEFAULT_LOCALE);
  const signupIds = listIneligibleCommitments(record, commitments, tx.now).map(({ id }) => id);
  const signups = await tx.db.selectFrom('signups').selectAll().where(isOneOf('id', signupIds)).execute();
  await endSignups(tx, signups, 'ineligible');
}

async function recheckLedTasks(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('leadWarnings').where('leadId', '=', userId).execute();
  const tasks = await tx.db
    .selectFrom('tasks')
    .selectAll()
    .where('leadId', '=', userId)
    .where(isActiveTask)
    .orderBy('startsAt')
    .execute();
  await warnOfUncheckedLeads(tx, tasks);
}

/** `context.viewer` is null for the server command that verifies a sole coordinator. */
export function recordDbs(context: TransactionContext, userId: string, update: DbsUpdate): Promise<void> {
  return withGlobalLock(context, async (tx) => {
    const { id, dbsExpiry, dbsCovers } = await lockPerson(tx, userId);
    if (update.verified && id === tx.actorId) throw new ApiError('self_verification', { status: 403 });

    const record = toDbsRecord(update);
    if (record.dbsExpiry === dbsExpiry && record.dbsCovers === dbsCovers) return;

    const verification = update.verified
      ? { dbsVerifiedBy: tx.actorId, dbsVerifiedAt: tx.now }
      : { dbsVerifiedBy: null, dbsVerifiedAt: null };
    await tx.db
      .updateTable('users')
      .set({ ...record, ...verification })
      .where('id', '=', id)
      .execute();
    recordAuditEntry(tx, { kind: 'dbs_changed', subjectId: id, details: update });

    if (update.verified) {
      await dismissDbsRequest(tx.db, id);
      createNotices(tx, [{ userId: id, kind: 'dbs_recorded', params: { day: update.expiry } }]);
    } else {
      createNotices(tx, [{ userId: id, kind: 'dbs_removed' }]);
    }
    await cancelIneligibleSignups(tx, id, record);
    await recheckLedTasks(tx, id);
  });
}
