import type { ReactElement } from 'react';
import { ActionTiles, type TileAction } from '../../components/ActionTiles';
import { Notice } from '../../components/Notice';
import type { Batch } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { BatchCounts } from '../../services/batch/batchQueries';
import { NextBatchSheet } from '../NextBatch/NextBatchSheet';
import { useNextBatchSheet } from '../NextBatch/useNextBatchSheet';
import { ProgressCard } from './ProgressCard';

interface BatchOverviewProps {
  batch: Batch;
  counts: BatchCounts;
  onExport: () => void;
}

export function BatchOverview({ batch, counts, onExport }: BatchOverviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const nextBatchSheet = useNextBatchSheet();
  const batchId = batch.id;
  const isEmpty = counts.certificateCount === 0;
  const tiles: TileAction[] = [
    {
      icon: 'mic-outline',
      label: t('ceremony.title'),
      isDisabled: isEmpty,
      onPress: () => navigation.navigate('Ceremony', { batchId }),
    },
    { icon: 'download-outline', label: t('common.export'), isDisabled: isEmpty, onPress: onExport },
    {
      icon: 'create-outline',
      label: t('common.editTemplate'),
      onPress: () => navigation.navigate('Editor', { mode: 'editBatch', batchId }),
    },
    { icon: 'repeat-outline', label: t('common.nextBatch'), onPress: nextBatchSheet.open },
  ];
  return (
    <>
      <ProgressCard batch={batch} counts={counts} />
      {batch.status !== 'ready' && (
        <Notice
          tone="warning"
          title={t('batch.unfinishedTitle', { count: counts.recipientCount - counts.certificateCount })}
          message={t('batch.unfinishedMessage')}
        />
      )}
      <ActionTiles actions={tiles} />
      {nextBatchSheet.isOpen && <NextBatchSheet sources={[batch]} onClose={nextBatchSheet.close} />}
    </>
  );
}
