import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DeliveryButtons } from '../../components/DeliveryButtons';
import { DetailRow } from '../../components/DetailRow';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { EmptyView } from '../../components/states/EmptyView';
import { CONTENT_KINDS } from '../../domain/backup/contentCounts';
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
      <RowGroup>
        <ListRow
          icon={file.isEncrypted ? 'lock-closed-outline' : 'lock-open-outline'}
          title={file.fileName}
          subtitle={fileDescription}
        />
        {CONTENT_KINDS.filter((kind) => file.counts[kind] > 0).map((kind) => (
          <DetailRow key={kind} label={t(`backup.contents.${kind}`)}>
            {String(file.counts[kind])}
          </DetailRow>
        ))}
      </RowGroup>
    </ScrollLayout>
  );
}
