import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPercent, type Progress } from '../domain/progress';
import { createThemedStyles, RADII } from '../theme';

export function ProgressBar({ label, ...progress }: Progress & { label: string }): ReactElement {
  const styles = useStyles();
  const percent = getPercent(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, percent === 100 && styles.completeFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { borderRadius: RADII.pill, backgroundColor: colors.isDark ? colors.accentText : colors.accent },
  completeFill: { backgroundColor: colors.successFill },
}));
