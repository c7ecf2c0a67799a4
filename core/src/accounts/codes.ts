import { createRejection, type Decision, type Rejection } from '../errors';
import { normalizeTypedInput } from '../text/normalize';
import { addMinutes, isBefore, type Instant } from '../time/instant';

export const CODE_CHANNELS = ['email', 'sms'] as const;
export type CodeChannel = (typeof CODE_CHANNELS)[number];

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const RESEND_INTERVAL_SECONDS = 60;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_DAILY_FAILURES = 20;

/** Per contact, counted since its last correct code. */
const MAX_DAILY_SENDS: Record<CodeChannel, number> = { email: 30, sms: 10 };

interface RequestFacts {
  channel: CodeChannel;
  lastSentAt?: Instant;
  sentCount: number;
  failureCount: number;
}

interface AttemptCounts {
  /** Incorrect attempts at this code. */
  attemptCount: number;
  /** Incorrect attempts at all of the contact's codes in the current 24-hour window. */
  failureCount: number;
}

/** Keeps the digits of typed or pasted `text`, in any digit script. */
export function normalizeCode(text: string): string {
  return normalizeTypedInput(text).replace(/\D/g, '');
}

/**
 * Returns the code field's value after an edit to `text`. Digits added after a complete code start a new
 * one, so that a wrong code need not be deleted first.
 */
export function applyCodeInput(currentCode: string, text: string): string {
  const digits = normalizeCode(text);
  const isAppended =
    currentCode.length === CODE_LENGTH && digits !== currentCode && digits.startsWith(currentCode);
  return (isAppended ? digits.slice(CODE_LENGTH) : digits).slice(0, CODE_LENGTH);
}

export function isCodeExpired(sentAt: Instant, now: Instant): boolean {
  return !isBefore(now, addMinutes(sentAt, CODE_LIFETIME_MINUTES));
}

export function getResendDelaySeconds(sentAt: Instant, now: Instant): number {
  // The absolute value keeps a clock that was set back from prolonging the wait indefinitely.
  const elapsedMs = Math.abs(Date.parse(now) - Date.parse(sentAt));
  return Math.max(0, RESEND_INTERVAL_SECONDS - Math.floor(elapsedMs / 1000));
}

export function decideCodeRequest(facts: RequestFacts, now: Instant): Decision {
  if (facts.failureCount >= MAX_DAILY_FAILURES || facts.sentCount >= MAX_DAILY_SENDS[facts.channel]) {
    return createRejection('code_daily_limit');
  }
  const seconds = facts.lastSentAt === undefined ? 0 : getResendDelaySeconds(facts.lastSentAt, now);
  return seconds > 0 ? createRejection('resend_too_soon', { seconds }) : { ok: true };
}

/** Decides whether a code may be compared at all. */
export function decideCodeAttempt(facts: AttemptCounts & { sentAt: Instant }, now: Instant): Decision {
  if (facts.failureCount >= MAX_DAILY_FAILURES) return createRejection('code_daily_limit');
  if (facts.attemptCount >= MAX_ATTEMPTS_PER_CODE) return createRejection('code_attempts_exhausted');
  return isCodeExpired(facts.sentAt, now) ? createRejection('code_expired') : { ok: true };
}

/** `counts` include the attempt that is being rejected. */
export function rejectIncorrectCode(counts: AttemptCounts): Rejection {
  const dailyAttemptsLeft = MAX_DAILY_FAILURES - counts.failureCount;
  const attemptsLeft = Math.min(MAX_ATTEMPTS_PER_CODE - counts.attemptCount, dailyAttemptsLeft);
  if (attemptsLeft > 0) return createRejection('code_incorrect', { attemptsLeft });
  return createRejection(dailyAttemptsLeft > 0 ? 'code_attempts_exhausted' : 'code_daily_limit');
}
