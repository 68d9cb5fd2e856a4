import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ProgressBar } from '../../components/ProgressBar';
import { useBatchCounts } from '../../hooks/useBatchCounts';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { RecipientStep } from './RecipientStep';
import { SendSummary } from './SendSummary';
import { useSender } from './useSender';
import { useSendQueue } from './useSendQueue';

export function SendInOrderScreen({ route }: ScreenProps<'SendInOrder'>): ReactElement {
  const { batchId } = route.params;
  const { t } = useTranslation();
  const counts = useBatchCounts(batchId);
  const queue = useSendQueue(batchId);
  const sender = useSender();
  const { item, lastStep } = queue;
  const guardProps = { isCoolingDown: queue.isCoolingDown, isDisabled: sender.activeChannel !== null };

  // Two taps in one frame can start a send and advance. That file must not open over the next recipient.
  const cancelSending = useEffectEvent(sender.cancelSending);
  useLayoutEffect(() => cancelSending(), [item?.certificate.id]);

  const undoProps = lastStep && {
    overline: t(`sending.lastStep.${lastStep.outcome}`, { name: lastStep.item.certificate.name }),
    actions: (
      <Button
        label={t('common.undo')}
        variant="plain"
        {...guardProps}
        onPress={() => queue.undoStep(lastStep)}
      />
    ),
  };
  if (!item) return <SendSummary {...undoProps} batchId={batchId} counts={counts} queue={queue} />;

  const footer = (
    <>
      <Button
        label={t('common.markDelivered')}
        icon="checkmark"
        {...guardProps}
        onPress={() => queue.recordStep({ item, outcome: 'delivered' })}
      />
      <Button
        label={t('sending.skip')}
        variant="plain"
        {...guardProps}
        onPress={() => queue.recordStep({ item, outcome: 'skipped' })}
      />
    </>
  );
  return (
    <ScrollLayout
      {...undoProps}
      title={t('common.position', { current: item.position, total: counts.recipientCount })}
      pinned={
        <ProgressBar
          label={t('sending.title')}
          completedCount={item.position - 1}
          totalCount={counts.recipientCount}
        />
      }
      footer={footer}
    >
      <RecipientStep item={item} sender={sender} />
    </ScrollLayout>
  );
}
