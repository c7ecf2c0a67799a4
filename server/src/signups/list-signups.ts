import type { SignupStatus } from '@volunteer/core/signups/status';
import { getIds, isOneOf, isOneOfUnindexed } from '../db/is-one-of';
import type { SignupRow } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';

export function listSignups(
  tx: Transaction,
  tasks: { id: string }[],
  statuses: SignupStatus[],
): Promise<SignupRow[]> {
  return tx.db
    .selectFrom('signups')
    .selectAll()
    .where(isOneOf('task_id', getIds(tasks)))
    .where(isOneOfUnindexed('status', statuses))
    .orderBy('sequence')
    .execute();
}
