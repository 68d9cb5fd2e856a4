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
            style={styles.segment}
          >
            {isSelected && <View style={styles.highlight} />}
            <AppText
              variant="labelStrong"
              tone={isSelected ? 'accent' : 'secondary'}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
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
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  // If it grew instead, Yoga would give a segment with a wrapped label all the height of the screen.
  highlight: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    start: 0,
    end: 0,
    borderRadius: RADII.tile,
    backgroundColor: colors.selectedSegment,
    boxShadow: colors.segmentShadow,
  },
}));
