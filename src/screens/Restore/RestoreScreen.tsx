import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { EmptyView } from '../../components/states/EmptyView';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { FileStep } from './FileStep';
import { PasswordStep } from './PasswordStep';
import { ReviewStep } from './ReviewStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation();
  const { step, filePicking, task } = useRestoreFlow();

  function openHome(): void {
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <>
      {step.name === 'file' && <FileStep error={step.error} filePicking={filePicking} />}
      {step.name === 'password' && <PasswordStep {...step} onBack={task.cancel} />}
      {step.name === 'review' && <ReviewStep {...step} onBack={task.cancel} />}
      {step.name === 'done' && (
        <ScrollLayout
          title={t('restore.title')}
          footer={<Button label={t('common.done')} onPress={openHome} />}
        >
          <EmptyView
            icon="checkmark-circle-outline"
            tone="success"
            title={t('restore.doneTitle')}
            message={t('restore.doneMessage')}
          />
        </ScrollLayout>
      )}
      <ProgressSheet
        title={t(step.name === 'review' ? 'restore.inProgress' : 'restore.checking')}
        task={task}
        unit="percent"
      />
    </>
  );
}
