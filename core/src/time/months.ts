import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { addDays, type Day } from './london';

dayjs.extend(utc);

/** A day that the target month lacks, such as the 31st, becomes its last day. */
export function addMonths(day: Day, monthCount: number): Day {
  return dayjs.utc(day).add(monthCount, 'month').format('YYYY-MM-DD');
}

/** Lists every day of the month that contains `day`. */
export function listMonthDays(day: Day): Day[] {
  const firstDay = `${day.slice(0, 7)}-01`;
  return Array.from({ length: dayjs.utc(day).daysInMonth() }, (_, index) => addDays(firstDay, index));
}
