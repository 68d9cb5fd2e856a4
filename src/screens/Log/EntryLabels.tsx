import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import type { LogEntry } from '../../domain/records';
import { useTranslation } from '../../hooks/useTranslation';

export interface EntryProps {
  entry: LogEntry;
}

export function RecipientName({ entry }: EntryProps): ReactElement {
  return (
    <AppText variant="bodyStrong" style={entry.voided && styles.voidedName}>
      {entry.recipientName}
    </AppText>
  );
}

export function DeliveryBadge({ entry: { voided, issuedAt, deliveredAt } }: EntryProps): ReactElement {
  const { t, formatDate } = useTranslation();
  if (voided) return <StatusBadge tone="danger" label={t('log.voided')} />;
  if (deliveredAt === null) return <StatusBadge tone="neutral" label={t('log.notDelivered')} />;
  // The month header gives the year of issue.
  const isYearOfIssue = new Date(deliveredAt).getFullYear() === new Date(issuedAt).getFullYear();
  const date = formatDate(deliveredAt, isYearOfIssue ? 'dayMonth' : 'medium');
  return <StatusBadge tone="success" label={t('log.deliveredOn', { date })} />;
}

export function CorrectionBadge({ entry }: EntryProps): ReactElement | null {
  const { t } = useTranslation();
  return entry.correctedAt === null ? null : (
    <StatusBadge tone="warning" label={t('certificate.corrected')} />
  );
}

const styles = StyleSheet.create({
  voidedName: { textDecorationLine: 'line-through' },
});
