import type { ReactElement } from 'react';
import { TransferIntro } from '../../components/backup/TransferIntro';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { EmptyView } from '../../components/states/EmptyView';
import type { Action } from '../../hooks/useAction';
import { useTranslation } from '../../hooks/useTranslation';

interface FileStepProps {
  /** Why the previous restore failed. */
  error?: unknown;
  filePicking: Action;
}

export function FileStep({ error, filePicking }: FileStepProps): ReactElement {
  const { t, describeError } = useTranslation();
  return (
    <ScrollLayout
      title={t('restore.title')}
      footer={
        <Button
          label={t('restore.chooseFile')}
          icon="folder-open-outline"
          isBusy={filePicking.isRunning}
          onPress={filePicking.run}
        />
      }
    >
      {error ? (
        <>
          <EmptyView
            icon="alert-circle-outline"
            tone="danger"
            title={t('restore.failedTitle')}
            message={describeError(error)}
          />
          <Notice tone="success" message={t('restore.nothingChanged')} />
        </>
      ) : (
        <>
          <TransferIntro
            direction="toPhone"
            title={t('restore.introTitle')}
            message={t('restore.introMessage')}
          />
          <RowGroup>
            <ListRow
              icon="phone-portrait-outline"
              title={t('restore.steps.backUp')}
              subtitle={t('restore.steps.backUpHint')}
            />
            <ListRow
              icon="paper-plane-outline"
              title={t('restore.steps.transfer')}
              subtitle={t('restore.steps.transferHint')}
            />
            <ListRow
              icon="document-outline"
              title={t('restore.steps.choose')}
              subtitle={t('restore.steps.chooseHint')}
            />
          </RowGroup>
        </>
      )}
    </ScrollLayout>
  );
}
