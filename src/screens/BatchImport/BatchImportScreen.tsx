import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useBatchDesign } from '../../hooks/useBatchDesign';
import type { ScreenProps } from '../../navigation/routes';
import type { LoadedRoster } from '../../roster';
import { ColumnsStep } from './ColumnsStep';
import { SourceStep } from './SourceStep';
import { useRosterEditor } from './useRosterEditor';

export function BatchImportScreen({ navigation, route }: ScreenProps<'BatchImport'>): ReactElement | null {
  const { batchId, recipientIndex } = route.params;
  const draft = useBatchDesign(batchId);
  const editor = useRosterEditor(batchId);
  const [step, setStep] = useState<'source' | 'columns'>('columns');
  const showSource = useCallback(() => setStep('source'), []);
  const isDiscarded = draft === null;

  // By now the step has unmounted, so its guard for pasted text asks no second question.
  useEffect(() => {
    if (isDiscarded) navigation.popToTop();
  }, [isDiscarded, navigation]);

  async function loadRoster(loaded: LoadedRoster): Promise<void> {
    if (await editor.importRoster(loaded)) setStep('columns');
  }

  if (!draft) return null;
  if (step === 'source' || !editor.roster) {
    return (
      <SourceStep
        draft={draft}
        roster={editor.roster}
        onLoad={loadRoster}
        onKeepRoster={() => setStep('columns')}
      />
    );
  }
  return (
    <ColumnsStep
      draft={draft}
      roster={editor.roster}
      editor={editor}
      recipientIndex={recipientIndex}
      onBack={showSource}
    />
  );
}
