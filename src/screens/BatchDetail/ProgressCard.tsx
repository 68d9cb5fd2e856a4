import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BatchThumbnail } from '../../components/batch/BatchThumbnail';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import type { Batch } from '../../domain/records';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTranslation } from '../../hooks/useTranslation';
import type { BatchCounts } from '../../services/batch/batchQueries';
import { COMPACT_FONT_SCALE, SPACING } from '../../theme';

const THUMBNAIL_WIDTH_FRACTION = 0.4;
const MAX_THUMBNAIL_HEIGHT = 150;
const MAX_LARGE_TYPE_COUNT = 999;

/** Shows the deliveries of a finished batch, and how far the generation of an unfinished one got. */
export function ProgressCard({ batch, counts }: { batch: Batch; counts: BatchCounts }): ReactElement {
  const { t } = useTranslation();
  const maxWidth = useContentWidth() * THUMBNAIL_WIDTH_FRACTION;
  const { recipientCount, certificateCount, deliveredCount } = counts;
  const progress =
    batch.status === 'ready'
      ? { label: t('status.delivered'), completedCount: deliveredCount, totalCount: certificateCount }
      : { label: t('batch.generated'), completedCount: certificateCount, totalCount: recipientCount };
  return (
    <Card style={styles.card}>
      <BatchThumbnail batchId={batch.id} maxWidth={maxWidth} maxHeight={MAX_THUMBNAIL_HEIGHT} />
      <View style={styles.progress}>
        <View accessible>
          <AppText
            variant={progress.totalCount > MAX_LARGE_TYPE_COUNT ? 'subtitle' : 'largeTitle'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('batch.fraction', { current: progress.completedCount, total: progress.totalCount })}
          </AppText>
          <AppText variant="detail" tone="secondary">
            {progress.label}
          </AppText>
        </View>
        <ProgressBar {...progress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
  },
  progress: { flex: 1, gap: SPACING.sm },
});
