import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { suggestNextBatchTitle } from '../../domain/nextBatchTitle';
import { yieldToEventLoop } from '../../domain/progress';
import { normalizeLine } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useProErrorHandler } from '../../hooks/useProErrorHandler';
import { useProStatus } from '../../hooks/useProStatus';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { BatchListing } from '../../services/batch/batchQueries';
import type { NextBatchRequest } from '../../services/batch/nextBatch';
import { COMPACT_FONT_SCALE } from '../../theme';
import { NextBatchForm } from './NextBatchForm';
import { SourceSheet } from './SourceSheet';

type NextBatchService = typeof import('../../services/batch/nextBatch');

interface NextBatchSheetProps {
  /** At least one batch. The first is the default. */
  sources: BatchListing[];
  onClose: () => void;
}

/** It is open for as long as it is mounted. */
export function NextBatchSheet({ sources, onClose }: NextBatchSheetProps): ReactElement {
  const { database, clock } = useServiceContext();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [source, setSource] = useState(sources[0]);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [typedTitle, setTypedTitle] = useState('');
  const [isListCopied, setIsListCopied] = useState(false);
  const hasPro = useProStatus() === 'active';
  const title = normalizeLine(typedTitle) || suggestNextBatchTitle(source.title);
  const reportError = useProErrorHandler('nextBatch', onClose);

  const creation = useAction(async (request: NextBatchRequest) => {
    await yieldToEventLoop();
    // Home imports this sheet, and the service imports the roster readers, which start-up does not need.
    const { createNextBatch } = require('../../services/batch/nextBatch') as NextBatchService;
    const draft = createNextBatch(database, request, clock.getTime());
    onClose();
    navigation.navigate('BatchImport', { batchId: draft.id });
  }, reportError);

  function chooseSource(chosenSource: BatchListing): void {
    setSource(chosenSource);
    setIsChoosingSource(false);
  }

  const footer = (
    <>
      <Button
        label={t('common.continue')}
        isBusy={creation.isRunning}
        onPress={() => creation.run({ parentBatchId: source.id, title, isListCopied })}
      />
      {!hasPro && (
        <AppText variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('nextBatch.freeUse')}
        </AppText>
      )}
    </>
  );
  return (
    <>
      <Sheet isOpen title={t('common.nextBatch')} onClose={onClose} footer={footer}>
        <NextBatchForm
          source={source}
          isListCopied={isListCopied}
          onChangeListCopied={setIsListCopied}
          onChangeTitle={setTypedTitle}
          onChangeSource={sources.length > 1 ? () => setIsChoosingSource(true) : undefined}
        />
      </Sheet>
      <SourceSheet
        isOpen={isChoosingSource}
        sources={sources}
        onChoose={chooseSource}
        onClose={() => setIsChoosingSource(false)}
      />
    </>
  );
}
