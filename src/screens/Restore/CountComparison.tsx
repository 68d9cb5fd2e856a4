import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { CONTENT_KINDS, type ContentKind } from '../../domain/backup/contentCounts';
import { useTranslation } from '../../hooks/useTranslation';
import type { RestorePreview } from '../../services/backup/restoreBackup';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../../theme';

/** What this phone holds, beside what the backup holds. */
export function CountComparison({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useTranslation();
  const { localCounts, backupCounts } = preview;
  const cellProps = { isCentered: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE, style: styles.cell };

  function describeRow(kind: ContentKind): string {
    return [
      t(`backup.contents.${kind}`),
      t('restore.thisPhone'),
      localCounts[kind],
      t('restore.inBackup'),
      backupCounts[kind],
    ].join(', ');
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <AppText {...cellProps} variant="captionStrong" tone="secondary">
          {t('restore.thisPhone')}
        </AppText>
        <AppText {...cellProps} variant="captionStrong" tone="accent">
          {t('restore.inBackup')}
        </AppText>
      </View>
      {CONTENT_KINDS.map((kind) => (
        <View key={kind} accessible aria-label={describeRow(kind)} style={styles.row}>
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
            {t(`backup.contents.${kind}`)}
          </AppText>
          <AppText {...cellProps} tone="secondary">
            {localCounts[kind]}
          </AppText>
          <AppText {...cellProps} variant="bodyStrong" tone="accent">
            {backupCounts[kind]}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 5 },
  cell: { flex: 3 },
});
