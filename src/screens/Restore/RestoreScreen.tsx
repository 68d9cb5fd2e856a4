import type { ReactElement } from 'react';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { PasswordStep } from './PasswordStep';
import { ReviewStep } from './ReviewStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { step, filePicking, task } = useRestoreFlow();
  return (
    <>
      {step.name === 'file' && <FileStep error={step.error} filePicking={filePicking} />}
      {step.name === 'password' && <PasswordStep {...step} onBack={task.cancel} />}
      {step.name === 'review' && <ReviewStep {...step} onBack={task.cancel} />}
      {step.name === 'done' && <DoneStep preview={step.preview} />}
      <ProgressSheet
        title={t(step.name === 'review' ? 'restore.inProgress' : 'restore.checking')}
        task={task}
        unit="percent"
      />
    </>
  );
}
