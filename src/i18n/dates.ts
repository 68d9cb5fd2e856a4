import { parseCalendarDate, type CalendarDate } from '../domain/calendarDate';
import type { DateStyle } from '../domain/designOptions';
import type { LanguageTag } from '../domain/languages';
import { loadLocale } from './loadLocale';

/** In English: "9 January 2027", "9 Jan 2027", "9 Jan" and "January 2027". */
export type DateFormatName = 'long' | 'medium' | 'dayMonth' | 'monthYear';

/** Each format is a pattern for each of the 12 months, with {day} and {year} placeholders. */
export interface DateFormats extends Record<DateFormatName, string[]> {
  /** Added to the Gregorian year: 543 for the Thai Buddhist era, otherwise 0. */
  yearOffset: number;
  monthFirst?: string[];
}

export function formatDate(
  date: Date,
  language: LanguageTag,
  formatName: DateFormatName | 'monthFirst' = 'long',
): string {
  const formats = loadLocale(language).dates;
  const patterns = formats[formatName] ?? formats.long;
  return patterns[date.getMonth()]
    .replace('{day}', String(date.getDate()))
    .replace('{year}', String(date.getFullYear() + formats.yearOffset));
}

export function formatCertificateDate(
  date: CalendarDate,
  language: LanguageTag,
  dateStyle: DateStyle,
): string {
  return dateStyle === 'iso' ? date : formatDate(parseCalendarDate(date), language, dateStyle);
}
