import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import type { Batch } from '../../domain/records';
import { useBatchGeneration } from '../../hooks/useBatchGeneration';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';

export function BatchFooter({
  batch,
  certificateCount,
}: {
  batch: Batch;
  certificateCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const generation = useBatchGeneration(batch.id);
  const sendButton = {
    label: t('sending.title'),
    isDisabled: certificateCount === 0,
    onPress: () => navigation.navigate('SendInOrder', { batchId: batch.id }),
  };
  if (batch.status === 'ready') return <Button {...sendButton} icon="paper-plane-outline" />;
  return (
    <>
      <ButtonRow
        buttons={[
          { ...sendButton, variant: 'secondary' },
          { label: t('batch.resume'), icon: 'play-outline', onPress: generation.run },
        ]}
      />
      <ProgressSheet title={t('roster.generating')} task={generation} />
    </>
  );
}
