import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/TextField';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import type { Batch } from '../../domain/records';
import { normalizeLine } from '../../domain/text';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { renameDraftBatch } from '../../services/batch/draftBatch';

/** Saves the name as it is typed. While the field is empty, the batch has the name that it came with. */
export function BatchNameField({ batch }: { batch: Batch }): ReactElement {
  const { database } = useServiceContext();
  const { t, describeError } = useTranslation();
  const [initialTitle] = useState(batch.title);
  const [text, setText] = useState(batch.title);
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    try {
      renameDraftBatch(database, batch.id, normalizeLine(newText) || initialTitle);
      setError(null);
    } catch (failure) {
      setError(describeError(failure));
    }
  }

  return (
    <TextField
      label={t('roster.source.batchName')}
      value={text}
      placeholder={initialTitle}
      error={error}
      maxLength={MAX_LINE_LENGTH}
      returnKeyType="done"
      onChangeText={changeText}
    />
  );
}
