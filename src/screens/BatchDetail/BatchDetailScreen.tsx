import type { ReactElement } from 'react';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { EmptyView } from '../../components/states/EmptyView';
import { useBatchDesign } from '../../hooks/useBatchDesign';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../navigation/routes';
import { BatchDetailContent } from './BatchDetailContent';

export function BatchDetailScreen({ route, navigation }: ScreenProps<'BatchDetail'>): ReactElement {
  const { t } = useTranslation();
  const batch = useBatchDesign(route.params.batchId)?.batch;
  if (batch) return <BatchDetailContent key={batch.id} batch={batch} />;
  return (
    <ScrollLayout title={t('certificate.batch')}>
      <EmptyView
        icon="trash-outline"
        title={t('batch.deleted')}
        actions={[{ label: t('certificate.goBack'), onPress: navigation.goBack }]}
      />
    </ScrollLayout>
  );
}
