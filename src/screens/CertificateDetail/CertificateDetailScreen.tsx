import { useCallback, type ReactElement } from 'react';
import { DeletedRecordLayout } from '../../components/layouts/DeletedRecordLayout';
import type { Database } from '../../db/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { findCertificateDetail } from '../../services/certificate/certificateDetail';
import { CertificateDetailContent } from './CertificateDetailContent';

export function CertificateDetailScreen({ route }: ScreenProps<'CertificateDetail'>): ReactElement {
  const { certificateId, outcome } = route.params;
  const { t } = useTranslation();
  const detail = useDatabaseQuery(
    useCallback((database: Database) => findCertificateDetail(database, certificateId), [certificateId]),
  );

  if (detail) return <CertificateDetailContent key={certificateId} {...detail} outcome={outcome} />;
  return (
    <DeletedRecordLayout
      title={t('certificate.title')}
      heading={t('certificate.deleted')}
      message={t('certificate.deletedMessage')}
    />
  );
}
