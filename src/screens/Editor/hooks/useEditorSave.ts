import { CommonActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useConfirmation } from '../../../components/sheets/useConfirmation';
import { showToast } from '../../../components/ToastHost';
import { generateId } from '../../../domain/ids';
import { findNameProblem } from '../../../domain/recipientName';
import { getFieldToFix, isWarning } from '../../../editing/problems';
import { useAction } from '../../../hooks/useAction';
import { useDisclaimer } from '../../../hooks/useDisclaimer';
import { useLongTask, type TaskState } from '../../../hooks/useLongTask';
import { useServiceContext } from '../../../hooks/useServiceContext';
import { useTranslation } from '../../../hooks/useTranslation';
import { useStackNavigation, type StackParams } from '../../../navigation/routes';
import { countRevisedCertificates, saveEditorSession } from '../../../services/editor/saveEditorSession';
import { useEditor, usePreview } from '../editorContext';
import { describeProblem } from '../labels';

export interface EditorSave {
  saveContent: () => void;
  /** The cause of the last failure, until the next attempt. */
  errorMessage: string | null;
  /** Reports progress only for a generated batch. */
  task: TaskState;
}

/** `onSaved` is called as soon as the content is stored, before the Editor closes. */
export function useEditorSave(onSaved: () => void): EditorSave {
  const navigation = useStackNavigation();
  const { database, clock, haptics } = useServiceContext();
  const { t, describeError } = useTranslation();
  const { session, store } = useEditor();
  const warnings = usePreview().problems.filter(isWarning);
  const requestConfirmation = useConfirmation();
  const showDisclaimerOnce = useDisclaimer();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The button can still be tapped while the screen transitions away.
  const isSaved = useRef(false);
  const { mode } = session.target;

  function openAboveTabs<Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [state.routes[0], { key: generateId(), name, params }],
      }),
    );
  }

  function openResult(recordId: string): void {
    switch (mode) {
      case 'newCertificate':
        return openAboveTabs('CertificateDetail', { certificateId: recordId, outcome: 'saved' });
      case 'newBatch':
        return openAboveTabs('BatchImport', { batchId: recordId });
      case 'correct':
        return navigation.popTo('CertificateDetail', { certificateId: recordId, outcome: 'corrected' });
      case 'editBatch':
      case 'editTemplate':
        showToast('success', t(mode === 'editBatch' ? 'editor.batch.updated' : 'editor.templateSaved'));
        return navigation.goBack();
    }
  }

  function validateName(): boolean {
    const { history, markSaveAttempted, revealElement } = store.getState();
    markSaveAttempted();
    const isValid = !session.isSingleCertificate || findNameProblem(history.present.values.name) === null;
    if (!isValid) revealElement('name');
    return isValid;
  }

  async function confirmWarnings(): Promise<boolean> {
    if (warnings.length === 0) return true;
    const isConfirmed = await requestConfirmation({
      title: t('editor.problems.title'),
      message: [...new Set(warnings.map((warning) => describeProblem(t, warning)))].join('\n\n'),
      confirmLabel: t('editor.problems.saveAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
    if (!isConfirmed) store.getState().revealElement(getFieldToFix(warnings[0]));
    return isConfirmed;
  }

  async function confirmBatchRevision(): Promise<boolean> {
    const count = countRevisedCertificates(database, session);
    if (count === null) return true;
    return requestConfirmation({
      title: t('editor.batch.title'),
      message: t('editor.batch.message', { count }),
      confirmLabel: t('editor.batch.confirm'),
    });
  }

  const task = useLongTask(
    async (control) => {
      const recordId = await saveEditorSession(
        database,
        session,
        store.getState().history.present,
        clock.getTime(),
        control,
      );
      isSaved.current = true;
      onSaved();
      Keyboard.dismiss();
      haptics.signalSuccess();
      if (mode === 'newCertificate') await showDisclaimerOnce();
      openResult(recordId);
    },
    (error) => {
      Keyboard.dismiss();
      store.getState().selectElement(null);
      setErrorMessage(describeError(error));
    },
  );

  const save = useAction(async () => {
    if (isSaved.current) return;
    setErrorMessage(null);
    // Saving nothing must not mark a certificate as corrected.
    if (mode === 'correct' && !store.getState().hasChanges && !session.isRestored) return navigation.goBack();
    if (validateName() && (await confirmWarnings()) && (await confirmBatchRevision())) await task.run();
  });

  return {
    saveContent: save.run,
    errorMessage,
    task: { ...task, isRunning: task.isRunning && task.progress !== null },
  };
}
