import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '../domain/calendarDate';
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
  /** Whether `Calendar` opens its own dialog. If not, it is a view that the caller has to present. */
  isDialog: boolean;
}

function InlineCalendar({ value, language, colorScheme, accentColor, onChange }: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(event, date) => onChange(toCalendarDate(date))}
    />
  );
}

// The component of the library reopens its dialog whenever a callback prop changes, so this one opens it once.
function DialogCalendar({ value, onChange, onClose }: CalendarProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      onDismiss: onClose,
      onError: onClose,
      onValueChange(event, date) {
        onClose();
        onChange(toCalendarDate(date));
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'ios'
    ? { Calendar: InlineCalendar, isDialog: false }
    : { Calendar: DialogCalendar, isDialog: true };
