import { findPhoneNumbersInText } from 'libphonenumber-js/min';

/** Returns the first phone number in free `text`, in E.164. As in `formatPhoneNumber`, only its length is checked. */
export function findPhoneNumber(text: string): string | undefined {
  return findPhoneNumbersInText(text, { defaultCountry: 'GB', extended: true })[0]?.number.number;
}
