import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A `YYYY-MM-DD` date without a time zone. */
export type CalendarDate = string;

/** Returns the local calendar date of `date`. */
export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local midnight that starts `date`. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}
