import type { ReactElement } from 'react';
import { BatchEntryRow } from '../../components/batch/BatchEntryRow';
import { Button } from '../../components/Button';
import { ListLayout } from '../../components/layouts/ListLayout';
import type { TitleBarProps } from '../../components/layouts/TitleBar';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyView } from '../../components/states/EmptyView';
import { UNDELIVERED_ENTRIES } from '../../domain/batchEntries';
import { useBatchEntries } from '../../hooks/useBatchEntries';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { BatchCounts } from '../../services/batch/batchQueries';
import type { SendQueue } from './useSendQueue';

interface SendSummaryProps extends Pick<TitleBarProps, 'overline' | 'actions'> {
  batchId: string;
  counts: BatchCounts;
  queue: SendQueue;
}

export function SendSummary({ batchId, counts, queue, ...titleBarProps }: SendSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { entries, loadMoreEntries } = useBatchEntries(batchId, UNDELIVERED_ENTRIES);
  const remainingCount = counts.certificateCount - counts.deliveredCount;
  const deliveredText = t('home.deliveredCount', {
    current: counts.deliveredCount,
    total: counts.certificateCount,
  });

  const footer = (
    <>
      {remainingCount > 0 && (
        <Button
          label={t('sending.reviewSkipped', { count: remainingCount })}
          isCoolingDown={queue.isCoolingDown}
          onPress={() => queue.moveToRow(0)}
        />
      )}
      <Button
        label={t('common.done')}
        variant={remainingCount > 0 ? 'plain' : 'primary'}
        isCoolingDown={queue.isCoolingDown}
        onPress={navigation.goBack}
      />
    </>
  );
  const listHeader = remainingCount > 0 && (
    <>
      <EmptyView icon="flag-outline" title={t('sending.endTitle')} message={deliveredText} />
      <SectionTitle title={t('sending.remaining')} />
    </>
  );
  return (
    <ListLayout
      {...titleBarProps}
      title={t('sending.title')}
      footer={footer}
      listHeader={listHeader}
      list={{
        data: entries,
        onEndReached: loadMoreEntries,
        renderItem: ({ item, index }) => (
          <BatchEntryRow
            {...item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={({ rowIndex }) => queue.moveToRow(rowIndex)}
          />
        ),
      }}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: deliveredText,
        message: t('sending.completeMessage'),
      }}
    />
  );
}
