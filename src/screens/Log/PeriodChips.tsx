import { useState, type ReactElement } from 'react';
import { Chip, ChipScroller } from '../../components/Chip';
import { getPresetRange, type DateRange } from '../../domain/dateRange';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { describeDateRange } from '../../i18n/describeDateRange';
import { DateRangeSheet } from './DateRangeSheet';
import type { LogPeriod } from './useLogListing';

interface PeriodChipsProps {
  period: LogPeriod;
  onChange: (period: LogPeriod) => void;
}

const NAMED_PERIODS = ['all', 'thisMonth', 'thisYear'] as const;

export function PeriodChips({ period, onChange }: PeriodChipsProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const customRange = typeof period === 'string' ? null : period;

  function applyRange(range: DateRange): void {
    setIsSheetOpen(false);
    onChange(range);
  }

  return (
    <ChipScroller>
      {NAMED_PERIODS.map((name) => (
        <Chip
          key={name}
          label={t(name === 'all' ? 'common.all' : `log.periods.${name}`)}
          isSelected={period === name}
          onPress={() => onChange(name)}
        />
      ))}
      <Chip
        label={customRange ? describeDateRange(translator, customRange) : t('log.periods.custom')}
        isSelected={customRange !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={customRange ?? { start: getPresetRange('thisMonth', today).start, end: today }}
          onApply={applyRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ChipScroller>
  );
}
