import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServiceContext } from '../../../hooks/useServiceContext';
import { createDraftAutosave, type DraftAutosave } from '../../../stores/draftAutosave';
import { useEditor } from '../editorContext';

/** Stores the draft shortly after each edit, and at once when the app leaves the foreground. */
export function useDraftAutosave(): DraftAutosave {
  const context = useServiceContext();
  const { session, store } = useEditor();
  const [autosave] = useState(() => createDraftAutosave(context, session, store));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosave.flushChanges);
    return () => {
      subscription.remove();
      autosave.flushChanges();
    };
  }, [autosave]);

  return autosave;
}
