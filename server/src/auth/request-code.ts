import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, decideCodeRequest } from '@volunteer/core/accounts/codes';
import { isDramaNumber, isMobileNumber, parseContact, type Contact } from '@volunteer/core/contacts';
import type { CodeRequest } from '@volunteer/core/schemas/auth';
import type { Insertable } from 'kysely';
import type { Context } from '../context';
import type { OneTimeCodesTable } from '../db/tables/accounts';
import { withTransaction, type Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { enforceAddressLimit } from './address-limits';
import { hashContact, lockCodeCounters } from './code-counters';
import { hashCode } from './code-hash';
import { withSmsBudget } from './sms-budget';

type NewCode = Insertable<OneTimeCodesTable>;
type CodeMessage = Parameters<Context['codeSender']['sendCode']>[0];

function parseReachableContact({ codeSender, settings }: Context, text: string): Contact {
  const field = 'contact';
  const parsed = parseContact(text);
  if (!parsed.ok) throw new ApiError(parsed.code, { field });

  const { channel, address } = parsed.contact;
  if (!codeSender.channels.includes(channel)) throw new ApiError(`${channel}_codes_unavailable`, { field });
  const isReachable =
    channel === 'email' ||
    isMobileNumber(address, settings.SMS_COUNTRIES) ||
    (settings.SMS_ALLOW_DRAMA_NUMBERS && isDramaNumber(address));
  if (!isReachable) throw new ApiError('mobile_number_required', { field });
  return parsed.contact;
}

async function saveCode(tx: Transaction, code: NewCode): Promise<void> {
  const counters = await lockCodeCounters(tx, code.contactHash);
  const latestCode = await tx.db
    .selectFrom('oneTimeCodes')
    .select('sentAt')
    .where('contactHash', '=', code.contactHash)
    .orderBy('sentAt', 'desc')
    .executeTakeFirst();
  const facts = { ...counters, channel: code.channel, lastSentAt: latestCode?.sentAt };
  const decision = decideCodeRequest(facts, tx.now);
  if (!decision.ok) throw new ApiError(decision.code, { params: decision.params, status: 429 });

  await tx.db.insertInto('oneTimeCodes').values(code).execute();
}

async function sendCode(context: Context, message: CodeMessage): Promise<void> {
  try {
    await context.codeSender.sendCode(message);
  } catch {
    // The sender has logged the reason.
    throw new ApiError('code_send_failed', { status: 503 });
  }
}

async function sendCodeWithinSmsBudget(context: Context, message: CodeMessage, ipAddress: string) {
  await enforceAddressLimit(context, 'smsRequest', ipAddress);
  const exhaustedError = new ApiError('sms_codes_unavailable', { field: 'contact', status: 429 });
  await withSmsBudget(context, { budget: 'general', exhaustedError }, () => sendCode(context, message));
}

/** Counts the delivered `code` and invalidates the contact's earlier codes. */
async function recordDelivery({ db }: Transaction, { id, contactHash }: NewCode): Promise<void> {
  await db
    .updateTable('codeCounters')
    .set((eb) => ({ sentCount: eb('sentCount', '+', 1) }))
    .where('contactHash', '=', contactHash)
    .execute();
  await db.deleteFrom('oneTimeCodes').where('contactHash', '=', contactHash).where('id', '<>', id).execute();
}

/**
 * Sends a code that signs in or, if `context.viewer` is set, adds the contact to the viewer's account.
 * It never reads `users`, so neither its reply nor its timing shows whether an account exists.
 */
export async function requestCode(context: Context, request: CodeRequest, ipAddress: string) {
  const { SECRET } = context.settings;
  const contact = parseReachableContact(context, request.contact);
  await enforceAddressLimit(context, 'codeRequest', ipAddress);

  const requestId = randomUUID();
  const message = {
    contact,
    code: String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0'),
    locale: request.locale ?? context.locale,
  };
  const code: NewCode = {
    ...contact,
    id: requestId,
    contactHash: hashContact(SECRET, contact.address),
    codeHash: hashCode(SECRET, requestId, message.code),
    userId: context.viewer?.id ?? null,
    locale: message.locale,
    sentAt: context.now,
  };
  await withTransaction(context, (tx) => saveCode(tx, code));
  try {
    if (contact.channel === 'sms') await sendCodeWithinSmsBudget(context, message, ipAddress);
    else await sendCode(context, message);
  } catch (error) {
    // Without its row, the unsent code starts no resend interval, and the previous code stays valid.
    await context.db.deleteFrom('oneTimeCodes').where('id', '=', requestId).execute();
    throw error;
  }
  await withTransaction(context, (tx) => recordDelivery(tx, code));
  return { requestId };
}
