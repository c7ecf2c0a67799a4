import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeTypedInput } from './normalize';

/**
 * Returns `text` as it is dialled in the UK, or undefined if it is not a phone number. Only the length is
 * checked, so a number in an unallocated range is accepted.
 */
export function formatPhoneNumber(text: string): string | undefined {
  const phone = parsePhoneNumberFromString(normalizeTypedInput(text), {
    defaultCountry: 'GB',
    extract: false,
  });
  if (!phone?.isPossible() || phone.ext) return undefined;
  return phone.countryCallingCode === '44' ? phone.formatNational() : phone.formatInternational();
}

/** For a number that has already been accepted. */
export function formatStoredPhone(phone: string): string {
  return formatPhoneNumber(phone) ?? phone;
}
