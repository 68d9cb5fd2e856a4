import type { ReactNode } from 'react';
import type { CalendarProps } from '../../src/platform/datePicker';

export function BrowserCalendar({ value, colorScheme, accentColor, onChange }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      data-testid="calendar"
      required
      min="1900-01-01"
      max="2100-12-31"
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        colorScheme,
        padding: 12,
        border: `1px solid ${accentColor}`,
        borderRadius: 12,
        font: '16px system-ui',
      }}
    />
  );
}
