import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { parseCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { useServiceContext } from '../hooks/useServiceContext';
import { useTranslation } from '../hooks/useTranslation';
import { SPACING, useColors } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Sheet } from './sheets/Sheet';
import { FieldFrame, useFieldBoxStyle } from './TextField';

interface DateFieldProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { Calendar, isDialog } = useServiceContext().datePicker;
  const { t, language, formatDate } = useTranslation();
  const colors = useColors();
  const boxStyle = useFieldBoxStyle();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(parseCalendarDate(value), 'long');

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeCalendar(): void {
    setIsOpen(false);
  }

  const calendar = (
    <Calendar
      value={value}
      language={language}
      colorScheme={colors.isDark ? 'dark' : 'light'}
      accentColor={colors.accentText}
      onChange={onChange}
      onClose={closeCalendar}
    />
  );

  return (
    <FieldFrame label={label}>
      <PressableSurface
        aria-label={label}
        aria-valuetext={dateText}
        onPress={openCalendar}
        style={[boxStyle, styles.control]}
      >
        <AppText style={styles.text}>{dateText}</AppText>
        <Icon name="calendar-outline" size={20} tone="accent" />
      </PressableSurface>
      {isOpen && isDialog && calendar}
      <Sheet
        isOpen={isOpen && !isDialog}
        title={label}
        onClose={closeCalendar}
        footer={<Button label={t('common.done')} onPress={closeCalendar} />}
      >
        {calendar}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
