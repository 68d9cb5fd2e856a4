import { useCallback, useState, type ReactElement } from 'react';
import { ListLayout } from '../../components/layouts/ListLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Database } from '../../db/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { listRecentBatches, listRecentWork } from '../../services/recentWork';
import { SPACING } from '../../theme';
import { WorkSummaryCard } from './WorkSummaryCard';

const PAGE_SIZE = 30;

export function AllWorkScreen({ navigation }: ScreenProps<'AllWork'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'all' | 'batches'>('all');
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE, filter);
  const summaries = useDatabaseQuery(
    useCallback(
      (database: Database) =>
        filter === 'all' ? listRecentWork(database, limit) : listRecentBatches(database, limit),
      [filter, limit],
    ),
  );

  return (
    <ListLayout
      title={t('home.allWork')}
      pinned={
        <SegmentedControl
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'batches', label: t('home.batches') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      scrollResetKey={filter}
      list={{
        data: summaries,
        renderItem: ({ item }) => <WorkSummaryCard summary={item} />,
        contentContainerStyle: { gap: SPACING.md },
        onEndReached: () => raiseLimit(summaries.length),
        initialNumToRender: 7,
        windowSize: 5,
      }}
      empty={{
        icon: 'people-outline',
        title: t('home.noBatches'),
        actions: [
          {
            label: t('home.newBatch'),
            onPress: () => navigation.navigate('TemplatePicker', { purpose: 'batch' }),
          },
        ],
      }}
    />
  );
}
