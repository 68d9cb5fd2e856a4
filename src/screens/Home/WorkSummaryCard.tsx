import { memo, type ReactElement } from 'react';
import { ProgressBar } from '../../components/ProgressBar';
import { CertificateStatusBadge, StatusBadge } from '../../components/StatusBadge';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import type { BatchSummary, CertificateSummary, WorkSummary } from '../../services/recentWork';
import { WorkCard } from './WorkCard';

function CertificateCard({ certificate, design, values }: CertificateSummary): ReactElement {
  const navigation = useStackNavigation();
  return (
    <WorkCard
      design={design}
      values={values}
      title={certificate.name}
      subtitle={certificate.docTitle || certificate.serial}
      badge={<CertificateStatusBadge status={certificate.status} />}
      onPress={() => navigation.navigate('CertificateDetail', { certificateId: certificate.id })}
    />
  );
}

function BatchCard({ batch, counts, design, values }: BatchSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const cardProps = {
    design,
    values,
    title: batch.title,
    onPress: () =>
      navigation.navigate(batch.status === 'draft' ? 'BatchImport' : 'BatchDetail', { batchId: batch.id }),
  };
  if (batch.status === 'draft') {
    return (
      <WorkCard
        {...cardProps}
        subtitle={t('home.notGenerated')}
        badge={<StatusBadge tone="warning" label={t('home.draft')} />}
      />
    );
  }
  if (batch.status !== 'ready') {
    const subtitle = t('home.generatedCount', {
      current: counts.certificateCount,
      total: counts.recipientCount,
    });
    return (
      <WorkCard
        {...cardProps}
        subtitle={subtitle}
        badge={<StatusBadge tone="warning" label={t('home.unfinished')} />}
      />
    );
  }
  const subtitle = t('home.deliveredCount', {
    current: counts.deliveredCount,
    total: counts.certificateCount,
  });
  return (
    <WorkCard
      {...cardProps}
      subtitle={subtitle}
      progressBar={
        <ProgressBar
          label={t('status.delivered')}
          completedCount={counts.deliveredCount}
          totalCount={counts.certificateCount}
        />
      }
    />
  );
}

export const WorkSummaryCard = memo(function WorkSummaryCard({
  summary,
}: {
  summary: WorkSummary;
}): ReactElement {
  return summary.kind === 'batch' ? <BatchCard {...summary} /> : <CertificateCard {...summary} />;
});
