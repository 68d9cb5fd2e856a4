import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/calendarDate';
import type { LanguageTag } from '../domain/languages';

export interface CalendarProps {
  value: CalendarDate;
  language: LanguageTag;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a calendar that is a dialog closes. An inline calendar stays until it is unmounted. */
  onClose: () => void;
}

export interface DatePicker {
  /** Shows the system calendar while it is mounted. */
  Calendar: ComponentType<CalendarProps>;
}
