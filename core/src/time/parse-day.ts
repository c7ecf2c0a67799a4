import { createRejection, type Decision } from '../errors';
import { LOCALES } from '../locales';
import { toSearchKey } from '../text/normalize';
import { formatMonth } from './format';
import { toInstant } from './instant';
import type { Day } from './london';

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
const MIN_MONTH_NAME_LENGTH = 3;
const IGNORED_WORDS = ['st', 'nd', 'rd', 'th', 'of'];

function findMonthByName(word: string): string | undefined {
  if (word.length < MIN_MONTH_NAME_LENGTH) return undefined;
  return MONTHS.find((month) =>
    LOCALES.some((locale) => toSearchKey(formatMonth(`2000-${month}-01`, locale)).startsWith(word)),
  );
}

/** Numbers are read day first, as in the UK and Turkey, unless a four-digit year leads. */
function orderParts([first = '', second = '', third = '']: string[]) {
  if (/^\d{4}$/.test(first)) return { year: first, month: second, dayOfMonth: third };
  if (findMonthByName(first)) return { year: third, month: first, dayOfMonth: second };
  return { year: third, month: second, dayOfMonth: first };
}

function parseParts(parts: string[]): Decision<{ day: Day }> {
  if (parts.length !== 3) return createRejection('day_unreadable');

  const { year, month, dayOfMonth } = orderParts(parts);
  if (/^\d{1,2}$/.test(year)) return createRejection('day_needs_full_year');

  const day = [year, findMonthByName(month) ?? month.padStart(2, '0'), dayOfMonth.padStart(2, '0')].join('-');
  if (!/^20\d\d-\d\d-\d\d$/.test(day)) return createRejection('day_unreadable');
  const time = Date.parse(day);
  // Date.parse moves 30 February into March instead of rejecting it.
  if (Number.isNaN(time) || !toInstant(time).startsWith(day)) return createRejection('day_nonexistent');
  return { ok: true, day };
}

/**
 * Parses "31/01/2030", "2030-01-31", "31st Jan 2030", "31 Ocak 2030" and the like, in any digit script.
 * With `earliestDay`, a `text` without a year means the first such day from `earliestDay` on.
 */
export function parseDay(text: string, earliestDay?: Day): Decision<{ day: Day }> {
  const tokens = toSearchKey(text).match(/\d+|\p{Letter}+/gu) ?? [];
  const parts = tokens.filter((token) => !IGNORED_WORDS.includes(token));
  if (parts.length !== 2 || earliestDay === undefined) return parseParts(parts);

  const year = Number(earliestDay.slice(0, 4));
  const result = parseParts([...parts, String(year)]);
  return result.ok && result.day >= earliestDay ? result : parseParts([...parts, String(year + 1)]);
}
