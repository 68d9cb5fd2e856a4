import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ContentSummary } from '../../components/backup/ContentSummary';
import { Button } from '../../components/Button';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { EmptyView } from '../../components/states/EmptyView';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { useTranslation } from '../../hooks/useTranslation';
import type { BackupFile } from '../../services/backup/createBackup';
import { useBackupDelivery } from './useBackupDelivery';

export function BackupResult({ file }: { file: BackupFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSaved, deliverBackup } = useBackupDelivery(file);
  const fileDescription = [
    t('backup.size', { megabytes: Math.ceil(file.size / BYTES_PER_MEGABYTE) }),
    t(file.isEncrypted ? 'backup.hasPassword' : 'backup.hasNoPassword'),
  ].join(' · ');
  return (
    <ScrollLayout
      title={t('backup.title')}
      footer={
        isSaved ? (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        ) : (
          <DeliveryButtons onDeliver={deliverBackup} />
        )
      }
    >
      {isSaved ? (
        <EmptyView
          icon="checkmark-circle-outline"
          tone="success"
          title={t('backup.savedTitle')}
          message={t('backup.savedMessage')}
        />
      ) : (
        <EmptyView icon="archive-outline" title={t('backup.readyTitle')} message={t('backup.readyMessage')} />
      )}
      <ContentSummary
        icon={file.isEncrypted ? 'lock-closed-outline' : 'lock-open-outline'}
        title={file.fileName}
        subtitle={fileDescription}
        counts={file.counts}
      />
    </ScrollLayout>
  );
}
