import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { getPresetRange, type DateRange } from '../../domain/dateRange';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

const PRESETS = ['lastMonth', 'lastYear'] as const;

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [start, setStart] = useState(initialRange.start);
  const [end, setEnd] = useState(initialRange.end);
  const isReversed = end < start;
  return (
    <Sheet
      isOpen
      title={t('log.datesTitle')}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} isDisabled={isReversed} onPress={() => onApply({ start, end })} />
      }
    >
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`log.periods.${preset}`)}
            onPress={() => onApply(getPresetRange(preset, today))}
          />
        ))}
      </ChipGroup>
      <DateField label={t('log.from')} value={start} onChange={setStart} />
      <DateField label={t('log.to')} value={end} onChange={setEnd} />
      {isReversed && <Notice tone="danger" message={t('log.datesReversed')} />}
    </Sheet>
  );
}
