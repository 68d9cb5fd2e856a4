import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { createThemedStyles, RADII, SPACING } from '../theme';

const STEPS = ['source', 'columns', 'proof'] as const;

/** The step indicator of a draft batch. */
export function BatchSteps({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={t('roster.step', { current: stepIndex + 1, total: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.isDark ? colors.accentText : colors.accent },
}));
