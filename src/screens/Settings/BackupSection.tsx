import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { getBackupStatus } from '../../services/backup/backupStatus';
import { SettingsSection } from './SettingsSection';

export function BackupSection(): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDate } = useTranslation();
  const { lastBackupAt, newerCertificateCount: count } = useDatabaseQuery(getBackupStatus);
  const statusLines = [
    lastBackupAt ? t('backup.lastBackup', { date: formatDate(lastBackupAt) }) : t('backup.never'),
  ];
  if (count > 0) statusLines.push(t('backup.newerCertificates', { count }));
  const statusText = statusLines.join('\n');
  return (
    <SettingsSection title={t('settings.sections.move')}>
      <ListRow
        icon="archive-outline"
        title={t('backup.title')}
        subtitle={statusText}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="phone-portrait-outline"
        title={t('restore.settingsRow')}
        onPress={() => navigation.navigate('Restore')}
      />
    </SettingsSection>
  );
}
