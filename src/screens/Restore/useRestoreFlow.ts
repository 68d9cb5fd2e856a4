import { useState } from 'react';
import { AppError } from '../../domain/errors';
import { throwIfCancelled, type TaskControl } from '../../domain/progress';
import { useAction, type Action } from '../../hooks/useAction';
import { useLongTask, type TaskState } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { PickedDocument } from '../../platform/documentPicker';
import { restoreBackup, type RestorePreview, type RestorePrompts } from '../../services/backup/restoreBackup';

type RestoreStep =
  | { name: 'file'; error?: unknown }
  | { name: 'password'; fileName: string; failedAttemptCount: number; onSubmit: (password: string) => void }
  | { name: 'review'; preview: RestorePreview; onConfirm: () => void }
  | { name: 'done'; preview: RestorePreview };

interface RestoreFlow {
  step: RestoreStep;
  filePicking: Action;
  /** It does not count as running while a step waits for the user. Cancelling returns to the first step. */
  task: TaskState;
}

/** Runs `restoreBackup`, and presents each of its prompts as a step. */
export function useRestoreFlow(): RestoreFlow {
  const context = useServiceContext();
  const [step, setStep] = useState<RestoreStep>({ name: 'file' });
  const [isWaiting, setIsWaiting] = useState(false);

  async function waitForAnswer<Answer>(
    control: TaskControl,
    buildStep: (submitAnswer: (answer: Answer) => void) => RestoreStep,
  ): Promise<Answer> {
    throwIfCancelled(control);
    setIsWaiting(true);
    try {
      return await new Promise<Answer>((resolve, reject) => {
        control.signal?.addEventListener('abort', () =>
          reject(new AppError('cancelled', 'The prompt was aborted')),
        );
        setStep(buildStep(resolve));
      });
    } finally {
      setIsWaiting(false);
    }
  }

  function createPrompts(control: TaskControl, fileName: string): RestorePrompts {
    return {
      requestPassword: (failedAttemptCount) =>
        waitForAnswer(control, (onSubmit) => ({ name: 'password', fileName, failedAttemptCount, onSubmit })),
      requestConfirmation: (preview) =>
        waitForAnswer<void>(control, (onConfirm) => ({ name: 'review', preview, onConfirm })),
    };
  }

  const restore = useLongTask(
    async (control, pickedDocument: PickedDocument) => {
      try {
        const prompts = createPrompts(control, pickedDocument.name);
        setStep({ name: 'done', preview: await restoreBackup(context, pickedDocument, prompts, control) });
      } catch (error) {
        setStep({ name: 'file' });
        throw error;
      }
      context.haptics.signalSuccess();
    },
    (error) => setStep({ name: 'file', error }),
  );

  const filePicking = useAction(async () => {
    const pickedDocument = await context.documentPicker.pickDocument();
    if (!pickedDocument) return;
    setStep({ name: 'file' });
    // Not awaited: the restore outlasts this action and reports its own errors.
    void restore.run(pickedDocument);
  });

  return { step, filePicking, task: { ...restore, isRunning: restore.isRunning && !isWaiting } };
}
