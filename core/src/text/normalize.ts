import { stripDirectionMarks } from './bidi';

/** Converts Arabic-Indic and Persian digits. In both blocks the low four bits are the digit's value. */
function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Normalizes a typed or pasted identifier or number: a code, phone number, postcode or quantity. */
export function normalizeTypedInput(text: string): string {
  return toAsciiDigits(stripDirectionMarks(text).normalize('NFKC')).trim();
}

/** Folds case, diacritics, Turkish dotless i, Arabic vowel marks and Arabic letter variants. */
export function toSearchKey(text: string): string {
  return normalizeTypedInput(text)
    .normalize('NFKD')
    .replace(/\p{Mark}|\u0640/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ى', 'ي')
    .replaceAll('ة', 'ه')
    .replaceAll('ٱ', 'ا')
    .replace(/\s+/g, ' ');
}
