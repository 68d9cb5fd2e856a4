import { useState } from 'react';
import { showToast } from '../../../components/ToastHost';
import { useLongTask, type LongTask } from '../../../hooks/useLongTask';
import { useServiceContext } from '../../../hooks/useServiceContext';
import { useTranslation } from '../../../hooks/useTranslation';
import type { Destination } from '../../../services/files/deliverFile';
import { exportBatch, printBatch, type BatchExportRequest } from '../../../services/batchExport/exportBatch';

type ExportTarget = Destination | 'printer';

interface BatchExportTask extends LongTask<[ExportTarget]> {
  phase: 'rendering' | 'packaging';
  /** The translated failure of the last run. */
  errorMessage: string | null;
}

export function useBatchExport(
  request: Omit<BatchExportRequest, 'destination'>,
  onExported: () => void,
): BatchExportTask {
  const context = useServiceContext();
  const { t, describeError } = useTranslation();
  const [phase, setPhase] = useState<BatchExportTask['phase']>('rendering');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const task = useLongTask(
    async (control, target: ExportTarget) => {
      setPhase('rendering');
      setErrorMessage(null);
      if (target === 'printer') {
        await printBatch(context, request, control);
      } else {
        const onPackagingStart = (): void => setPhase('packaging');
        await exportBatch(context, { ...request, destination: target }, { ...control, onPackagingStart });
      }
      if (target === 'directory') showToast('success', t('export.savedToFolder'));
      onExported();
    },
    (error) => setErrorMessage(describeError(error)),
  );
  return { ...task, phase, errorMessage };
}
