import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from './calendarDate';

/** Local dates, both inclusive. The range is empty if `end` is before `start`. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export type RangePreset = 'thisMonth' | 'thisYear' | 'lastMonth' | 'lastYear';

/** Returns the local calendar month that contains `time`. */
export function getMonthRange(time: Date): DateRange {
  return { start: toCalendarDate(startOfMonth(time)), end: toCalendarDate(endOfMonth(time)) };
}

function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  const date = parseCalendarDate(today);
  switch (preset) {
    case 'thisMonth':
      return getMonthRange(date);
    case 'lastMonth':
      return getMonthRange(addMonths(date, -1));
    case 'thisYear':
      return getYearRange(date.getFullYear());
    case 'lastYear':
      return getYearRange(date.getFullYear() - 1);
  }
}

/** A `second` of null stands for all dates. */
export function intersectRanges(first: DateRange, second: DateRange | null): DateRange {
  if (!second) return first;
  return {
    start: first.start > second.start ? first.start : second.start,
    end: first.end < second.end ? first.end : second.end,
  };
}

/** Returns ISO timestamps. `startTime` is inclusive and `endTime` exclusive. */
export function toTimeBounds({ start, end }: DateRange): { startTime: string; endTime: string } {
  return {
    startTime: parseCalendarDate(start).toISOString(),
    // Where daylight saving time skips midnight, `end` starts at 01:00, and `addDays` keeps that hour.
    endTime: startOfDay(addDays(parseCalendarDate(end), 1)).toISOString(),
  };
}
