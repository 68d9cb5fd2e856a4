import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useServiceContext } from './useServiceContext';

export function useToday(): CalendarDate {
  return toCalendarDate(useServiceContext().clock.getTime());
}
