import type { ReactElement } from 'react';
import { ContentSummary } from '../../components/backup/ContentSummary';
import { Button } from '../../components/Button';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { EmptyView } from '../../components/states/EmptyView';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { RestorePreview } from '../../services/backup/restoreBackup';

export function DoneStep({ preview }: { preview: RestorePreview }): ReactElement {
  const { t, formatDate } = useTranslation();
  const navigation = useStackNavigation();

  function openHome(): void {
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <ScrollLayout title={t('restore.title')} footer={<Button label={t('common.done')} onPress={openHome} />}>
      <EmptyView
        icon="checkmark-circle-outline"
        tone="success"
        title={t('restore.doneTitle')}
        message={t('restore.doneMessage')}
      />
      <ContentSummary
        icon="archive-outline"
        title={t('restore.backupFrom', { date: formatDate(preview.createdAt) })}
        counts={preview.backupCounts}
      />
    </ScrollLayout>
  );
}
