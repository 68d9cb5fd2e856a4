import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';
import { CorrectionBadge, DeliveryBadge, RecipientName, type EntryProps } from './EntryLabels';

const SEPARATOR = ' · ';

/** A log entry in three lines, for a phone. */
export function CompactEntry({ entry }: EntryProps): ReactElement {
  const { t, formatDate } = useTranslation();
  const titles = [entry.docTitle, entry.batchTitle].filter(Boolean).join(SEPARATOR);
  const issueText = t('log.issuedOn', { date: formatDate(entry.issuedAt, 'dayMonth') });
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <View style={styles.name}>
          <RecipientName entry={entry} />
        </View>
        <DeliveryBadge entry={entry} />
      </View>
      {titles !== '' && (
        <AppText variant="detail" tone="secondary" numberOfLines={2}>
          {titles}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText variant="caption" tone="secondary">
          {[entry.serial, issueText].join(SEPARATOR)}
        </AppText>
        <CorrectionBadge entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: SPACING.xs / 2, paddingVertical: SPACING.md },
  name: { flexGrow: 1, flexBasis: '45%' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
