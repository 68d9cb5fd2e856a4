import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, createThemedStyles, RADII, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between panels, and `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectionProps =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <PressableSurface
            key={option.value}
            role={role}
            {...selectionProps}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="labelStrong"
                tone={isSelected ? 'accent' : 'secondary'}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.segmentTrack,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADII.tile },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: colors.segmentShadow },
}));
