import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RadioRow, SwitchRow } from '../../../components/ChoiceRows';
import { DeliveryButtons } from '../../../components/DeliveryButtons';
import { FileOptionsFields } from '../../../components/FileOptionsFields';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { ProgressSheet } from '../../../components/sheets/ProgressSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import type { Database } from '../../../db/database';
import { ATTACHMENT_OPTIONS } from '../../../domain/exportFormats';
import { filterEntriesByScope, listExportScopes } from '../../../domain/exportScope';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import { listExportEntries } from '../../../services/batch/batchQueries';
import { ScopeChips } from './ScopeChips';
import { useBatchExport } from './useBatchExport';

interface BatchExportProps {
  batchId: string;
  /** Certificate ids. If there are any, the sheet opens with them as its scope. */
  selectedIds?: readonly string[];
  onClose: () => void;
}

function OpenBatchExportSheet({ batchId, selectedIds, onClose }: BatchExportProps): ReactElement {
  const { t } = useTranslation();
  const [scopeIndex, setScopeIndex] = useState(0);
  const [isMerged, setIsMerged] = useState(true);
  const [fileOptions, setFileOptions] = useState(ATTACHMENT_OPTIONS.pdf);
  const [isPaperPreprinted, setIsPaperPreprinted] = useState(false);

  const entries = useDatabaseQuery(
    useCallback((database: Database) => listExportEntries(database, batchId), [batchId]),
  );
  const scopes = useMemo(() => listExportScopes(entries, selectedIds), [entries, selectedIds]);
  const scope = scopes[scopeIndex];
  const count = useMemo(() => filterEntriesByScope(entries, scope).length, [entries, scope]);
  const output = isMerged ? 'mergedPdf' : fileOptions;
  const task = useBatchExport({ batchId, scope, isPaperPreprinted, output }, onClose);

  const footer = (
    <>
      {isMerged && (
        <Button
          label={t('common.print')}
          icon="print-outline"
          variant="secondary"
          isDisabled={count === 0}
          onPress={() => task.run('printer')}
        />
      )}
      <DeliveryButtons
        shareLabel={isMerged ? t('batchExport.sharePdf') : t('batchExport.shareZip')}
        isDisabled={count === 0}
        onDeliver={task.run}
      />
    </>
  );
  return (
    <>
      <Sheet
        isOpen={!task.isRunning}
        title={t('batchExport.title', { count })}
        onClose={onClose}
        footer={footer}
      >
        {task.errorMessage !== null && <Notice tone="danger" message={task.errorMessage} />}
        {scopes.length > 1 && (
          <ScopeChips scopes={scopes} selectedIndex={scopeIndex} onSelect={setScopeIndex} />
        )}
        <RowGroup>
          <RadioRow
            title={t('batchExport.merged')}
            subtitle={t('batchExport.mergedHint')}
            isChecked={isMerged}
            onPress={() => setIsMerged(true)}
          />
          <RadioRow
            title={t('batchExport.separate')}
            subtitle={t('batchExport.separateHint')}
            isChecked={!isMerged}
            onPress={() => setIsMerged(false)}
          />
        </RowGroup>
        {!isMerged && <FileOptionsFields options={fileOptions} onChange={setFileOptions} />}
        <RowGroup>
          <SwitchRow
            title={t('batchExport.preprinted')}
            subtitle={t('batchExport.preprintedHint')}
            isChecked={isPaperPreprinted}
            onChange={setIsPaperPreprinted}
          />
        </RowGroup>
      </Sheet>
      <ProgressSheet title={t(`batchExport.${task.phase}`)} task={task} />
    </>
  );
}

export function BatchExportSheet({
  isOpen,
  ...props
}: BatchExportProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenBatchExportSheet {...props} /> : null;
}
