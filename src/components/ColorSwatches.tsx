import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SIZES } from '../theme';
import { PressableSurface } from './PressableSurface';

interface ColorSwatchesProps {
  options: readonly { color: string; label: string }[];
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ options, value, onChange }: ColorSwatchesProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(({ color, label }) => (
        <PressableSurface
          key={color}
          role="radio"
          aria-label={label}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.ring, color === value && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </PressableSurface>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accentText },
  swatch: { flex: 1, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.fieldBorder },
}));
