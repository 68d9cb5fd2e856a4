import { parseCalendarDate } from '../domain/calendarDate';
import { getMonthRange, type DateRange } from '../domain/dateRange';
import type { Translator } from './translator';

/** In English: "March 2027", "9 Mar 2027" or "9 Mar 2027 – 2 Apr 2027". */
export function describeDateRange({ t, formatDate }: Translator, range: DateRange): string {
  const startDate = parseCalendarDate(range.start);
  const month = getMonthRange(startDate);
  if (range.start === month.start && range.end === month.end) return formatDate(startDate, 'monthYear');
  const start = formatDate(startDate, 'medium');
  if (range.start === range.end) return start;
  return t('log.dateRange', { start, end: formatDate(parseCalendarDate(range.end), 'medium') });
}
