import { useState, type ReactElement } from 'react';
import { BatchSteps } from '../../components/BatchSteps';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import type { MenuItem } from '../../components/sheets/MenuSheet';
import { useAction } from '../../hooks/useAction';
import type { BatchDesign } from '../../hooks/useBatchDesign';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { DraftRoster, RosterMapping, RowFixes, TableOptions } from '../../roster';
import { DraftCard } from './DraftCard';
import { DraftMenu } from './DraftMenu';
import { RosterPreview } from './RosterPreview';
import { RosterSummary } from './RosterSummary';
import { RowProblems } from './RowProblems';
import { RowSheet } from './RowSheet';
import { TableSettings } from './TableSettings';
import type { RosterEditor } from './useRosterEditor';
import { findRecipientRow, useRosterReview } from './useRosterReview';

interface ColumnsStepProps {
  draft: BatchDesign;
  roster: DraftRoster;
  editor: RosterEditor;
  /** The recipient whom the proof sent here to be edited. */
  recipientIndex?: number;
  onBack: () => void;
}

export function ColumnsStep({
  draft,
  roster,
  editor,
  recipientIndex,
  onBack,
}: ColumnsStepProps): ReactElement {
  const navigation = useStackNavigation();
  const { t } = useTranslation();
  const review = useRosterReview(roster);
  const [editedRowNumber, setEditedRowNumber] = useState<number | null>(null);
  const { mapping } = roster;
  const batchId = draft.batch.id;
  const editedRow =
    recipientIndex === undefined
      ? review.dataRows.find(({ rowNumber }) => rowNumber === editedRowNumber)
      : findRecipientRow(review, recipientIndex);

  function closeRow(): void {
    setEditedRowNumber(null);
    if (recipientIndex === undefined) return;
    navigation.setParams({ recipientIndex: undefined });
    navigation.navigate('BatchProof', { batchId, recipientIndex });
  }

  const changeMapping = useAction((newMapping: RosterMapping) =>
    editor.saveRoster({ ...roster, mapping: newMapping }),
  );
  const changeOptions = useAction((options: TableOptions) => editor.importRoster(roster, options));
  const restoreRows = useAction(() => editor.replaceRoster({ ...roster, fixes: {} }));
  const addFixes = useAction((fixes: RowFixes) => {
    editor.saveRoster({ ...roster, fixes: { ...roster.fixes, ...fixes } });
    closeRow();
  });

  const menuItems: MenuItem[] = [
    { icon: 'people-outline', title: t('roster.draft.changeList'), onPress: onBack },
  ];
  if (editor.hasFixes)
    menuItems.push({ icon: 'arrow-undo-outline', title: t('roster.rows.restore'), onPress: restoreRows.run });

  return (
    <ScrollLayout
      title={t('roster.columns.title')}
      onBack={onBack}
      actions={<DraftMenu batch={draft.batch} stepItems={menuItems} />}
      pinned={<BatchSteps step="columns" />}
      footer={
        <Button
          label={t('roster.columns.preview', { count: review.recipients.length })}
          isDisabled={review.recipients.length === 0}
          onPress={() => navigation.navigate('BatchProof', { batchId })}
        />
      }
    >
      <DraftCard draft={draft} recipient={review.recipients[0]}>
        <RosterSummary sourceName={roster.sourceName} review={review} />
      </DraftCard>
      <RowProblems review={review} mapping={mapping} onEditRow={setEditedRowNumber} onFix={addFixes.run} />
      <TableSettings
        table={review.table}
        mapping={mapping}
        onChangeMapping={changeMapping.run}
        onChangeOptions={changeOptions.run}
      />
      <RosterPreview
        review={review}
        mapping={mapping}
        onChangeMapping={changeMapping.run}
        onEditRow={setEditedRowNumber}
      />
      {editedRow && (
        <RowSheet
          key={editedRow.rowNumber}
          row={editedRow}
          mapping={mapping}
          onSave={(cells) => addFixes.run({ [editedRow.rowNumber]: cells })}
          onClose={closeRow}
        />
      )}
    </ScrollLayout>
  );
}
