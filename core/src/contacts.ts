import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { CodeChannel } from './accounts/codes';
import { createRejection, type Decision } from './errors';
import { normalizeTypedInput } from './text/normalize';

export interface Contact {
  channel: CodeChannel;
  /** A lower-case e-mail address, or a phone number in E.164. */
  address: string;
}

const emailSchema = z.email().max(254);

function parseEmail(input: string): Decision<{ contact: Contact }> {
  // A Turkish keyboard capitalises "i" as "İ", which `toLowerCase` turns into two code points.
  const address = input.replaceAll('İ', 'i').toLowerCase();
  if (!emailSchema.safeParse(address).success) return createRejection('invalid_contact_email');
  return { ok: true, contact: { channel: 'email', address } };
}

function parsePhone(input: string): Decision<{ contact: Contact }> {
  const phone = parsePhoneNumberFromString(input, { defaultCountry: 'GB', extract: false });
  if (!phone?.isPossible()) return createRejection('invalid_contact_phone');
  return { ok: true, contact: { channel: 'sms', address: phone.number } };
}

/** Normalizes `text`, so that every spelling of a contact maps to one account. */
export function parseContact(text: string): Decision<{ contact: Contact }> {
  const input = normalizeTypedInput(text);
  return /[@\p{Letter}]/u.test(input) ? parseEmail(input) : parsePhone(input);
}

/** The prefix +447 is not enough: it includes pagers, personal numbers and the Crown Dependencies. */
export function isMobileNumber(address: string, countries: string[]): boolean {
  const phone = parsePhoneNumberFromString(address);
  if (phone?.country === undefined || !countries.includes(phone.country)) return false;
  const type = phone.getType();
  return type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE';
}

/** Ofcom reserves 07700 900000 to 900999 for fiction. */
export function isDramaNumber(address: string): boolean {
  return /^\+447700900\d{3}$/.test(address);
}
