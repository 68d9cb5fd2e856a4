import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useServiceContext } from '../../../hooks/useServiceContext';
import { useStackNavigation } from '../../../navigation/routes';
import { discardSessionDraft, saveSessionDraft } from '../../../services/editor/editorSession';
import { useEditor, useEditorState } from '../editorContext';
import { useDraftAutosave } from './useDraftAutosave';

export interface EditorExit {
  /** True while the user is asked what to do with the changes. */
  isPromptOpen: boolean;
  keepDraft: () => void;
  discardDraft: () => void;
  keepEditing: () => void;
  /** Stops the autosave, and lets navigation leave without the prompt. */
  endSession: () => void;
}

export function useEditorExit(): EditorExit {
  const navigation = useStackNavigation();
  const { database, clock } = useServiceContext();
  const { session, store } = useEditor();
  const autosave = useDraftAutosave();
  const hasChanges = useEditorState((state) => state.hasChanges);
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasEnded = useRef(false);

  usePreventRemove(hasChanges || isAdjusting, ({ data }) => {
    if (hasEnded.current) navigation.dispatch(data.action);
    else if (isAdjusting && navigation.isFocused()) store.getState().stopAdjusting();
    else setBlockedAction(data.action);
  });

  function endSession(): void {
    autosave.stopSaving();
    hasEnded.current = true;
  }

  const leaveAfter = useAction((writeDraft: () => void) => {
    if (hasEnded.current) return;
    writeDraft();
    endSession();
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
    else navigation.goBack();
  });

  return {
    isPromptOpen: blockedAction !== null,
    keepDraft: () =>
      leaveAfter.run(() =>
        saveSessionDraft(database, session, store.getState().history.present, clock.getTime()),
      ),
    discardDraft: () => leaveAfter.run(() => discardSessionDraft(database, session)),
    keepEditing: () => setBlockedAction(null),
    endSession,
  };
}
