import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Progress } from '../domain/progress';
import { createThemedStyles, RADII } from '../theme';

export function ProgressBar({
  completedCount,
  totalCount,
  label,
}: Progress & { label: string }): ReactElement {
  const styles = useStyles();
  const percent = totalCount > 0 ? Math.floor((100 * completedCount) / totalCount) : 0;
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
