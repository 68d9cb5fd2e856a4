import type { ReactElement } from 'react';
import { Chip, ChipScroller } from '../../components/Chip';
import type { StatusFilter } from '../../domain/batchEntries';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchCounts } from '../../services/batch/batchQueries';

interface StatusChipsProps {
  counts: BatchCounts;
  value: StatusFilter;
  onChange: (status: StatusFilter) => void;
}

export function StatusChips({ counts, value, onChange }: StatusChipsProps): ReactElement {
  const { t } = useTranslation();
  const { certificateCount, unsentCount, deliveredCount } = counts;
  const chips = [
    { status: 'all', number: certificateCount },
    { status: 'unsent', number: unsentCount },
    { status: 'sent', number: certificateCount - unsentCount - deliveredCount },
    { status: 'delivered', number: deliveredCount },
  ] as const;
  return (
    <ChipScroller>
      {chips.map(({ status, number }) => (
        <Chip
          key={status}
          label={t(`batch.filters.${status}`, { number })}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipScroller>
  );
}
