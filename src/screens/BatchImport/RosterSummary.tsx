import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/StatusBadge';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme';
import type { RosterReview } from './useRosterReview';

export function RosterSummary({
  sourceName,
  review,
}: {
  sourceName: string;
  review: RosterReview;
}): ReactElement {
  const { t } = useTranslation();
  const { dataRows, recipients, invalidRows } = review;
  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {sourceName || t('roster.source.pastedList')}
      </AppText>
      <AppText variant="detail" tone="secondary">
        {t('roster.columns.rowCount', { count: dataRows.length })}
      </AppText>
      <View style={styles.badges}>
        {recipients.length > 0 && (
          <StatusBadge tone="success" label={t('roster.columns.readyCount', { number: recipients.length })} />
        )}
        {invalidRows.length > 0 && (
          <StatusBadge tone="danger" label={t('roster.columns.fixCount', { number: invalidRows.length })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, paddingTop: SPACING.xs },
});
