import { useCallback, type ReactElement } from 'react';
import { DeletedRecordLayout } from '../../components/layouts/DeletedRecordLayout';
import { findBatch } from '../../db/batchRepository';
import { findCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { getDesign } from '../../db/designRepository';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { CertificateDetailContent, type CertificateDetail } from './CertificateDetailContent';

function findCertificateDetail(database: Database, certificateId: string): CertificateDetail | null {
  const certificate = findCertificate(database, certificateId);
  if (!certificate) return null;
  const batch = certificate.batchId ? findBatch(database, certificate.batchId) : null;
  return { certificate, batch, design: getDesign(database, certificate.designId) };
}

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
