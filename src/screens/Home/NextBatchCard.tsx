import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { listGeneratedBatches } from '../../services/batch/batchQueries';
import { NextBatchSheet } from '../NextBatch/NextBatchSheet';
import { useNextBatchSheet } from '../NextBatch/useNextBatchSheet';
import { ActionCard } from './ActionCard';

/** Starts from the newest generated batch. Without one, it explains itself and offers a new batch. */
export function NextBatchCard({ onCreateBatch }: { onCreateBatch: () => void }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const sheet = useNextBatchSheet();
  const sources = useDatabaseQuery(listGeneratedBatches);
  const hasSource = sources.length > 0;

  async function offerNewBatch(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('nextBatch.noSourceTitle'),
      message: t('nextBatch.noSourceMessage'),
      confirmLabel: t('home.newBatch'),
    });
    if (isConfirmed) onCreateBatch();
  }

  return (
    <>
      <ActionCard
        icon="repeat-outline"
        title={t('common.nextBatch')}
        subtitle={hasSource ? t('nextBatch.homeHint') : t('nextBatch.noSourceHint')}
        onPress={hasSource ? sheet.open : offerNewBatch}
      />
      {sheet.isOpen && <NextBatchSheet sources={sources} onClose={sheet.close} />}
    </>
  );
}
