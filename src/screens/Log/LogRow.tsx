import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PressableSurface } from '../../components/PressableSurface';
import { GroupedRow } from '../../components/RowGroup';
import type { LogEntry } from '../../domain/records';
import type { LogListItem } from '../../services/log/logListing';
import { SIZES } from '../../theme';
import { ColumnEntry, ColumnHeaders } from './ColumnEntry';
import { CompactEntry } from './CompactEntry';
import { MonthHeader } from './MonthHeader';

interface LogRowProps extends LogListItem {
  isFirstInList: boolean;
  isLastInMonth: boolean;
  onOpen: (entry: LogEntry) => void;
}

/** An entry, below the headers of its month if it is the first of that month. */
export const LogRow = memo(function LogRow({
  entry,
  monthCounts,
  isFirstInList,
  isLastInMonth,
  onOpen,
}: LogRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= SIZES.tabletWidth;
  const isFirstInMonth = monthCounts !== null;
  return (
    <>
      {isFirstInMonth && <MonthHeader time={entry.issuedAt} counts={monthCounts} isFirst={isFirstInList} />}
      {isFirstInMonth && hasColumns && (
        <GroupedRow isFirst isLast={false}>
          <ColumnHeaders />
        </GroupedRow>
      )}
      <GroupedRow isFirst={isFirstInMonth && !hasColumns} isLast={isLastInMonth}>
        <PressableSurface onPress={() => onOpen(entry)}>
          {hasColumns ? <ColumnEntry entry={entry} /> : <CompactEntry entry={entry} />}
        </PressableSurface>
      </GroupedRow>
    </>
  );
});
