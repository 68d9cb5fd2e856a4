import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/ChoiceRows';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { MAX_LINE_LENGTH } from '../../domain/limits';
import { suggestNextBatchTitle } from '../../domain/nextBatchTitle';
import { normalizeLine } from '../../domain/text';
import type { Action } from '../../hooks/useAction';
import { useBatchCounts } from '../../hooks/useBatchCounts';
import { useProStatus } from '../../hooks/useProStatus';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchListing } from '../../services/batchQueries';
import type { NextBatchRequest } from '../../services/nextBatch';
import { SourceRow } from './SourceRow';

interface NextBatchFormProps {
  source: BatchListing;
  creation: Action<[NextBatchRequest]>;
  /** Absent if there is no other batch to choose. */
  onChangeSource?: () => void;
}

export function NextBatchForm({ source, creation, onChangeSource }: NextBatchFormProps): ReactElement {
  const { t } = useTranslation();
  const hasPro = useProStatus() === 'active';
  const { recipientCount } = useBatchCounts(source.id);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [isListCopied, setIsListCopied] = useState(false);
  const suggestedTitle = suggestNextBatchTitle(source.title);
  const title = normalizeLine(typedTitle ?? '') || suggestedTitle;

  return (
    <>
      <AppText variant="detail" tone="secondary">
        {t('nextBatch.explanation')}
      </AppText>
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
        onChangeText={setTypedTitle}
      />
      {recipientCount > 0 && (
        <RowGroup>
          <RadioRow
            title={t('nextBatch.newList')}
            subtitle={t('nextBatch.newListHint')}
            isChecked={!isListCopied}
            onPress={() => setIsListCopied(false)}
          />
          <RadioRow
            title={t('nextBatch.sameList')}
            subtitle={t('nextBatch.sameListHint', { count: recipientCount })}
            isChecked={isListCopied}
            onPress={() => setIsListCopied(true)}
          />
        </RowGroup>
      )}
      <Button
        label={t('common.continue')}
        isBusy={creation.isRunning}
        onPress={() => creation.run({ parentBatchId: source.id, title, isListCopied })}
      />
      {!hasPro && (
        <AppText variant="caption" tone="secondary" isCentered>
          {t('nextBatch.freeUse')}
        </AppText>
      )}
    </>
  );
}
