import { useMemo, useState, type ReactElement } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { markManyDelivered } from '../../services/batch/issuedBatch';
import { BulkProgressSheet } from './BulkProgressSheet';
import { BatchExportSheet } from './export/BatchExportSheet';

interface SelectionFooterProps {
  batchId: string;
  selectedIds: ReadonlySet<string>;
  onDelivered: () => void;
}

export function SelectionFooter({ batchId, selectedIds, onDelivered }: SelectionFooterProps): ReactElement {
  const { database, clock, haptics } = useServiceContext();
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [isExporting, setIsExporting] = useState(false);
  const certificateIds = useMemo(() => [...selectedIds], [selectedIds]);
  const isDisabled = certificateIds.length === 0;

  const delivery = useLongTask(async (control) => {
    await markManyDelivered(database, certificateIds, clock.getTime(), control);
    haptics.signalSuccess();
    onDelivered();
  });

  async function confirmDelivery(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('batch.deliverTitle', { count: certificateIds.length }),
      message: t('batch.deliverMessage'),
      confirmLabel: t('common.markDelivered'),
    });
    if (isConfirmed) await delivery.run();
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: t('common.export'),
            variant: 'secondary',
            isDisabled,
            onPress: () => setIsExporting(true),
          },
          { label: t('common.markDelivered'), isDisabled, onPress: confirmDelivery },
        ]}
      />
      <BatchExportSheet
        batchId={batchId}
        selectedIds={certificateIds}
        isOpen={isExporting}
        onClose={() => setIsExporting(false)}
      />
      <BulkProgressSheet title={t('batch.delivering')} task={delivery} />
    </>
  );
}
