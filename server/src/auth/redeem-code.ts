import { decideCodeAttempt, rejectIncorrectCode } from '@volunteer/core/accounts/codes';
import type { Contact } from '@volunteer/core/contacts';
import { createRejection, type Decision } from '@volunteer/core/errors';
import type { Locale } from '@volunteer/core/locales';
import type { CodeAttempt } from '@volunteer/core/schemas/auth';
import type { Context } from '../context';
import { withTransaction, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { enforceAddressLimit } from './address-limits';
import { lockCodeCounters } from './code-counters';
import { hashCode } from './code-hash';
import { areHashesEqual } from './keyed-hash';

interface VerifiedContact {
  contact: Contact;
  /** The locale in which the code was requested. */
  locale: Locale;
}

/** A code belongs to whoever requested it: a signed-in person, or nobody for a sign-in. */
function findCode({ db, actorId }: Transaction, requestId: string) {
  return db
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where('id', '=', requestId)
    .where('userId', 'is not distinct from', actorId)
    .executeTakeFirst();
}

/** Returns a rejection instead of throwing, because a failed attempt must be committed. */
async function attemptCode(
  tx: Transaction,
  requestId: string,
  attemptHash: string,
): Promise<Decision<VerifiedContact>> {
  const contactHash = (await findCode(tx, requestId))?.contactHash;
  if (contactHash === undefined) return createRejection('code_expired');
  const { failureCount } = await lockCodeCounters(tx, contactHash);
  // A concurrent attempt may have changed the code before the lock was acquired.
  const code = await findCode(tx, requestId);
  if (!code) return createRejection('code_expired');

  const decision = decideCodeAttempt({ ...code, failureCount }, tx.now);
  if (!decision.ok) return decision;

  const updateCounters = tx.db.updateTable('codeCounters').where('contactHash', '=', contactHash);
  if (!areHashesEqual(attemptHash, code.codeHash)) {
    const attemptCount = code.attemptCount + 1;
    await tx.db.updateTable('oneTimeCodes').set({ attemptCount }).where('id', '=', requestId).execute();
    await updateCounters.set({ failureCount: failureCount + 1 }).execute();
    return rejectIncorrectCode({ attemptCount, failureCount: failureCount + 1 });
  }
  await tx.db.deleteFrom('oneTimeCodes').where('contactHash', '=', contactHash).execute();
  await updateCounters.set({ sentCount: 0 }).execute();
  return { ok: true, contact: { channel: code.channel, address: code.address }, locale: code.locale };
}

/** Uses up a correct code, and returns the contact whose ownership it proves. */
export async function redeemCode(
  context: Context,
  { requestId, code }: CodeAttempt,
  ipAddress: string,
): Promise<VerifiedContact> {
  await enforceAddressLimit(context, 'codeAttempt', ipAddress);
  const attemptHash = hashCode(context.settings.SECRET, requestId, code);
  const decision = await withTransaction(context, (tx) => attemptCode(tx, requestId, attemptHash));
  if (!decision.ok) throw new ApiError(decision.code, { params: decision.params, field: 'code' });
  return decision;
}
