import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../hooks/useTranslation';
import type { LogCounts } from '../../services/log/logListing';
import { SPACING } from '../../theme';

interface MonthHeaderProps {
  /** An ISO timestamp in the month. */
  time: string;
  counts: LogCounts;
  isFirst: boolean;
}

export function MonthHeader({ time, counts, isFirst }: MonthHeaderProps): ReactElement {
  const { t, formatDate } = useTranslation();
  // Many languages write the month in lower case, except at the start of a heading.
  const month = formatDate(time, 'monthYear');
  return (
    <View style={[styles.header, !isFirst && styles.laterHeader]}>
      <AppText role="heading" variant="heading">
        {month.charAt(0).toUpperCase() + month.slice(1)}
      </AppText>
      {counts.issuedCount > 0 && (
        <AppText variant="detail" tone="secondary">
          {t('log.totals', { issued: counts.issuedCount, delivered: counts.deliveredCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  laterHeader: { paddingTop: SPACING.xl },
});
