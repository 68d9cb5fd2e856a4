import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/ChoiceRows';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import { suggestNextBatchTitle } from '../../domain/nextBatchTitle';
import { useBatchCounts } from '../../hooks/useBatchCounts';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchListing } from '../../services/batch/batchQueries';
import { SourceRow } from './SourceRow';

interface NextBatchFormProps {
  source: BatchListing;
  isListCopied: boolean;
  onChangeListCopied: (isListCopied: boolean) => void;
  onChangeTitle: (typedTitle: string) => void;
  /** Absent if there is no other batch to choose. */
  onChangeSource?: () => void;
}

export function NextBatchForm({
  source,
  isListCopied,
  onChangeListCopied,
  onChangeTitle,
  onChangeSource,
}: NextBatchFormProps): ReactElement {
  const { t } = useTranslation();
  const { recipientCount } = useBatchCounts(source.id);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const suggestedTitle = suggestNextBatchTitle(source.title);

  function changeTitle(text: string): void {
    setTypedTitle(text);
    onChangeTitle(text);
  }

  return (
    <>
      <RowGroup>
        <SourceRow
          source={source}
          accessory={
            onChangeSource && <TextButton label={t('nextBatch.changeSource')} onPress={onChangeSource} />
          }
        />
      </RowGroup>
      <TextField
        label={t('nextBatch.name')}
        value={typedTitle ?? suggestedTitle}
        placeholder={suggestedTitle}
        maxLength={MAX_LINE_LENGTH}
        returnKeyType="done"
        onChangeText={changeTitle}
      />
      {recipientCount > 0 && (
        <RowGroup>
          <RadioRow
            title={t('nextBatch.newList')}
            subtitle={t('nextBatch.newListHint')}
            isChecked={!isListCopied}
            onPress={() => onChangeListCopied(false)}
          />
          <RadioRow
            title={t('nextBatch.sameList')}
            subtitle={t('nextBatch.sameListHint', { count: recipientCount })}
            isChecked={isListCopied}
            onPress={() => onChangeListCopied(true)}
          />
        </RowGroup>
      )}
      <AppText variant="detail" tone="secondary">
        {t('nextBatch.explanation')}
      </AppText>
    </>
  );
}
