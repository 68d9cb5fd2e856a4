import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { getBackupStatus } from '../../services/backup/backupStatus';

export function BackupStatusNotice(): ReactElement {
  const { t, formatDate } = useTranslation();
  const { lastBackupAt, newerCertificateCount: count } = useDatabaseQuery(getBackupStatus);
  const title = lastBackupAt ? t('backup.lastBackup', { date: formatDate(lastBackupAt) }) : t('backup.never');
  if (count > 0)
    return <Notice tone="warning" title={title} message={t('backup.newerCertificates', { count })} />;
  if (!lastBackupAt) return <Notice tone="info" title={title} />;
  return <Notice tone="success" title={title} message={t('backup.noNewerCertificates')} />;
}
