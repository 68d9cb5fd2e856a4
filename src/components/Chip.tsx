import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** With this property the chip has the radio role; without it, the button role. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const restingTone = isAction ? 'accent' : 'secondary';
  const tone = isSelected ? 'onAccent' : restingTone;
  return (
    <PressableSurface
      role={isAction ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <AppText variant="label" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

/** One line of chips that scrolls through the gutters of its parent. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.control,
  },
  selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.gutter },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
}));
