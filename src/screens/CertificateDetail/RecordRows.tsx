import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import type { Batch, Certificate } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { useStackNavigation } from '../../navigation/routes';
import { markDelivered, undoDelivery } from '../../services/certificate/deliveryStatus';
import { SPACING } from '../../theme';

function DeliveryValue({ certificate }: { certificate: Certificate }): ReactElement {
  const { database, clock, haptics } = useServiceContext();
  const { t, formatDate } = useTranslation();
  const undo = useAction(() => undoDelivery(database, certificate.id));
  const deliver = useAction(() => {
    markDelivered(database, certificate.id, clock.getTime());
    haptics.signalSuccess();
  });

  if (!certificate.deliveredAt) return <TextButton label={t('common.markDelivered')} onPress={deliver.run} />;
  // The date takes the position of Mark delivered, so that a double tap cannot reach Undo.
  return (
    <View style={styles.delivery}>
      <TextButton label={t('common.undo')} onPress={undo.run} />
      <AppText variant="bodyStrong" aria-live="polite">
        {formatDate(certificate.deliveredAt)}
      </AppText>
    </View>
  );
}

/** What the log holds about a certificate. */
export function RecordRows({
  certificate,
  batch,
}: {
  certificate: Certificate;
  batch: Batch | null;
}): ReactElement {
  const navigation = useStackNavigation();
  const { t, formatDate } = useTranslation();
  const { serial, issuedAt, correctedAt } = certificate;
  return (
    <RowGroup>
      <DetailRow label={t('fields.serial')}>{serial}</DetailRow>
      {batch && (
        <DetailRow label={t('certificate.batch')}>
          <TextButton
            label={batch.title}
            onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id }, { pop: true })}
          />
        </DetailRow>
      )}
      <DetailRow label={t('certificate.issued')}>{formatDate(issuedAt)}</DetailRow>
      {correctedAt !== null && (
        <DetailRow label={t('certificate.corrected')}>{formatDate(correctedAt)}</DetailRow>
      )}
      <DetailRow label={t('status.delivered')}>
        <DeliveryValue certificate={certificate} />
      </DetailRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  delivery: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
