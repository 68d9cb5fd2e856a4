import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useDiscardConfirmation } from '../../components/sheets/useDiscardConfirmation';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { MAX_PHONE_DIGIT_COUNT, MIN_PHONE_DIGIT_COUNT } from '../../domain/phone';
import type { ColumnRole } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildFixedRow,
  isNameRole,
  validateRow,
  type RosterMapping,
  type RosterRow,
  type RowProblem,
} from '../../roster';

interface RowProps {
  row: RosterRow;
  mapping: RosterMapping;
  /** Receives no cells if the row is left out. */
  onSave: (cells: string[]) => void;
}

function RowForm({ row, mapping, onSave, onEdit }: RowProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const [cells, setCells] = useState(row.cells);
  const findProblem = (): RowProblem | null =>
    validateRow(buildFixedRow(row.rowNumber, cells), mapping).problem;
  const [problem, setProblem] = useState(findProblem);

  function getFieldError(role: ColumnRole): string | null {
    if (isNameRole(role) && (problem === 'nameEmpty' || problem === 'nameTooLong')) {
      return t(`errors.${problem}`, { limit: MAX_NAME_LENGTH });
    }
    if (role !== 'phone' || problem !== 'phoneInvalid') return null;
    return t('roster.rows.phoneRule', { min: MIN_PHONE_DIGIT_COUNT, max: MAX_PHONE_DIGIT_COUNT });
  }

  function changeCell(columnIndex: number, text: string): void {
    setCells((current) => current.map((cell, index) => (index === columnIndex ? text : cell)));
    setProblem(null);
    onEdit();
  }

  function submitRow(): void {
    const newProblem = findProblem();
    setProblem(newProblem);
    if (!newProblem) onSave(cells);
  }

  return (
    <>
      {mapping.columns.map(
        ({ header, role }, index) =>
          role !== 'ignored' && (
            <TextField
              key={index}
              label={role === 'extra' ? header : t(`roster.roles.${role}`)}
              value={cells[index]}
              error={getFieldError(role)}
              inputMode={role === 'phone' ? 'tel' : 'text'}
              autoCapitalize={isNameRole(role) ? 'words' : 'sentences'}
              autoCorrect={false}
              multiline={row.cells[index].includes('\n')}
              onChangeText={(text) => changeCell(index, text)}
            />
          ),
      )}
      {problem === 'garbledText' && <Notice tone="danger" message={t('roster.rows.retype')} />}
      <Button label={t('common.save')} onPress={submitRow} />
      <Button label={t('roster.rows.remove')} variant="plain" onPress={() => onSave([])} />
    </>
  );
}

/** Edits the cells of one row. It is open for as long as it is mounted. */
export function RowSheet({ onClose, ...rowProps }: RowProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const [isEdited, setIsEdited] = useState(false);

  async function closeSheet(): Promise<void> {
    if (!isEdited || (await confirmDiscard(t('roster.rows.unsaved')))) onClose();
  }

  return (
    <Sheet isOpen title={t('roster.rows.row', { number: rowProps.row.rowNumber })} onClose={closeSheet}>
      <RowForm {...rowProps} onEdit={() => setIsEdited(true)} />
    </Sheet>
  );
}
