import { getDirection, type Locale } from '@volunteer/core/locales';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import { stripDirectionMarks } from '@volunteer/core/text/bidi';
import type { Message } from '../delivery/notifier';

/** Turkish and Arabic need UCS-2. English fits the GSM-7 alphabet. */
const SEGMENT_LENGTHS: Record<Locale, number> = { en: 160, tr: 70, ar: 70 };

/** The last line binds autofill to the app's host. It is omitted if it would need a second segment. */
export function renderCodeSms(code: string, locale: Locale, publicUrl: string): string {
  const text = getTranslator(locale)('notifications.code.sms', { code });
  const boundText = `${text}\n\n@${new URL(publicUrl).hostname} #${code}`;
  return boundText.length <= SEGMENT_LENGTHS[locale] ? boundText : text;
}

/** One character outside GSM-7 more than doubles the number of billed segments. */
function simplifyPunctuation(text: string): string {
  return stripDirectionMarks(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replaceAll('–', '-');
}

export function renderNoticeSms({ locale, title, body, data }: Message, publicUrl: string): string {
  const text = [title, body, new URL(data.path, publicUrl).href].join('\n');
  return getDirection(locale) === 'rtl' ? text : simplifyPunctuation(text);
}
