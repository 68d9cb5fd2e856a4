import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../hooks/useTranslation';
import { SIZES, SPACING } from '../../theme';
import { CorrectionBadge, DeliveryBadge, RecipientName, type EntryProps } from './EntryLabels';

const HEADERS = [
  { column: 'serial', labelKey: 'fields.serial' },
  { column: 'name', labelKey: 'fields.name' },
  { column: 'title', labelKey: 'fields.title' },
  { column: 'batch', labelKey: 'certificate.batch' },
  { column: 'issueDate', labelKey: 'certificate.issued' },
  { column: 'status', labelKey: 'log.status' },
] as const;

export function ColumnHeaders(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {HEADERS.map(({ column, labelKey }) => (
        <AppText key={column} variant="captionStrong" tone="secondary" style={styles[column]}>
          {t(labelKey)}
        </AppText>
      ))}
    </View>
  );
}

/** A log entry as a table row, for a tablet. */
export function ColumnEntry({ entry }: EntryProps): ReactElement {
  const { formatDate } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="detail" tone="secondary" style={styles.serial}>
        {entry.serial}
      </AppText>
      <View style={styles.name}>
        <RecipientName entry={entry} />
      </View>
      <AppText variant="detail" numberOfLines={2} style={styles.title}>
        {entry.docTitle}
      </AppText>
      <AppText variant="detail" tone="secondary" numberOfLines={2} style={styles.batch}>
        {entry.batchTitle}
      </AppText>
      <AppText variant="detail" tone="secondary" style={styles.issueDate}>
        {formatDate(entry.issuedAt, 'dayMonth')}
      </AppText>
      <View style={styles.status}>
        <DeliveryBadge entry={entry} />
        <CorrectionBadge entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  serial: { flex: 11 },
  name: { flex: 15 },
  title: { flex: 13 },
  batch: { flex: 11 },
  issueDate: { flex: 6 },
  status: { flex: 13, alignItems: 'flex-start', gap: SPACING.xs },
});
