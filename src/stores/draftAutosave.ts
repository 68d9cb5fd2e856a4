import { discardSessionDraft, saveSessionDraft, type EditorSession } from '../services/editor/editorSession';
import type { ServiceContext } from '../services/serviceContext';
import type { EditorStore } from './editorStore';

export interface DraftAutosave {
  /** Writes pending changes now. It never throws: after a failure the changes stay pending. */
  flushChanges: () => void;
  /** Call it once the work is saved or discarded, so that no pending write brings the draft back. */
  stopSaving: () => void;
}

const AUTOSAVE_DELAY_MS = 500;

export function createDraftAutosave(
  { database, clock }: Pick<ServiceContext, 'database' | 'clock'>,
  session: EditorSession,
  store: EditorStore,
): DraftAutosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasPendingChanges = false;

  function flushChanges(): void {
    clearTimeout(timer);
    if (!hasPendingChanges) return;
    const { history, hasChanges } = store.getState();
    try {
      if (hasChanges || session.isRestored)
        saveSessionDraft(database, session, history.present, clock.getTime());
      else discardSessionDraft(database, session);
      hasPendingChanges = false;
    } catch {
      // Editing goes on in memory. Save and "Keep draft" report the storage error.
    }
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.history === previousState.history) return;
    hasPendingChanges = true;
    clearTimeout(timer);
    timer = setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
  });

  function stopSaving(): void {
    unsubscribe();
    clearTimeout(timer);
    hasPendingChanges = false;
  }

  return { flushChanges, stopSaving };
}
