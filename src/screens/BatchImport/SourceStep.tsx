import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { BatchSteps } from '../../components/BatchSteps';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import type { BatchDesign } from '../../hooks/useBatchDesign';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useTranslation } from '../../hooks/useTranslation';
import type { DraftRoster, LoadedRoster } from '../../roster';
import { BatchNameField } from './BatchNameField';
import { DraftCard } from './DraftCard';
import { DraftMenu } from './DraftMenu';
import { FileButton } from './FileButton';
import { LoadFailureNotice } from './LoadFailureNotice';
import { useRosterLoader } from './useRosterLoader';

interface SourceStepProps {
  draft: BatchDesign;
  roster: DraftRoster | null;
  onLoad: (loaded: LoadedRoster) => Promise<void>;
  onKeepRoster: () => void;
}

const PASTE_LINE_COUNT = 6;

function getPastedText(roster: DraftRoster | null): string {
  return roster?.origin === 'paste' && roster.content.kind === 'text' ? roster.content.text : '';
}

export function SourceStep({ draft, roster, onLoad, onKeepRoster }: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  const loader = useRosterLoader(onLoad);
  const [text, setText] = useState(getPastedText(roster));
  const hasNewText = text.trim() !== '' && text !== getPastedText(roster);
  useLeaveGuard(hasNewText, t('roster.source.unsavedPaste'));

  function changeText(newText: string): void {
    setText(newText);
    loader.clearFailure();
  }

  function submitStep(): void {
    Keyboard.dismiss();
    if (roster && !hasNewText) onKeepRoster();
    else loader.loadRoster({ kind: 'paste', text });
  }

  return (
    <ScrollLayout
      title={t('roster.source.title')}
      actions={<DraftMenu batch={draft.batch} />}
      pinned={<BatchSteps step="source" />}
      footer={<Button label={t('common.continue')} isBusy={loader.isLoading} onPress={submitStep} />}
    >
      <DraftCard draft={draft}>
        <BatchNameField batch={draft.batch} />
      </DraftCard>
      {roster && roster.origin !== 'paste' && (
        <RowGroup>
          <ListRow
            icon="people-outline"
            title={roster.sourceName}
            subtitle={t('roster.source.currentList')}
            onPress={onKeepRoster}
          />
        </RowGroup>
      )}
      <LoadFailureNotice loader={loader} />
      <FileButton isBusy={loader.isLoading} onPress={loader.loadRoster} />
      <TextField
        label={t('roster.source.paste')}
        hint={t('roster.source.pasteHint')}
        placeholder={t('roster.source.pastePlaceholder')}
        value={text}
        onChangeText={changeText}
        multiline
        numberOfLines={PASTE_LINE_COUNT}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </ScrollLayout>
  );
}
