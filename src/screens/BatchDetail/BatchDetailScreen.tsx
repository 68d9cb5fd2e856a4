import type { ReactElement } from 'react';
import { DeletedRecordLayout } from '../../components/layouts/DeletedRecordLayout';
import { useBatchDesign } from '../../hooks/useBatchDesign';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { BatchDetailContent } from './BatchDetailContent';

export function BatchDetailScreen({ route }: ScreenProps<'BatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const batch = useBatchDesign(route.params.batchId)?.batch;
  if (batch) return <BatchDetailContent key={batch.id} batch={batch} />;
  return <DeletedRecordLayout title={t('certificate.batch')} heading={t('batch.deleted')} />;
}
