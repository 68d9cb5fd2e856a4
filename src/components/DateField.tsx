import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { parseCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTranslation } from '../hooks/useTranslation';
import { SPACING, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { FieldFrame, useFieldBoxStyle } from './TextField';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Needs the full width of a form, because the iOS calendar opens inline below the field. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { Calendar } = useServiceContext().datePicker;
  const { language, formatDate } = useTranslation();
  const colors = useColors();
  const boxStyle = useFieldBoxStyle();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(parseCalendarDate(value), 'long');

  function toggleCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label}>
      <PressableSurface
        aria-label={label}
        aria-valuetext={dateText}
        aria-expanded={isOpen}
        onPress={toggleCalendar}
        style={[boxStyle, styles.control, isOpen && { borderColor: colors.accentText }]}
      >
        <AppText style={styles.text}>{dateText}</AppText>
        <Icon name="calendar-outline" size={20} tone={isOpen ? 'accent' : 'secondary'} />
      </PressableSurface>
      {isOpen && (
        <Calendar
          value={value}
          language={language}
          colorScheme={colors.isDark ? 'dark' : 'light'}
          accentColor={colors.accentText}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
