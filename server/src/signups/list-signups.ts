import type { SignupStatus } from '@volunteer/core/signups/status';
import { sql } from 'kysely';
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
    .where(sql<boolean>`task_id = any(${tasks.map((task) => task.id)})`)
    .where(sql<boolean>`status = any(${statuses})`)
    .orderBy('sequence')
    .execute();
}
