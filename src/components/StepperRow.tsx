import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '../theme';
import { AppText } from './AppText';
import { RepeatButton } from './RepeatButton';

interface StepperRowProps {
  label: string;
  /** Shown between the buttons. */
  valueText: string;
  onStep: (direction: -1 | 1) => void;
}

/** A row with a label, a value, and buttons that decrease and increase it. */
export function StepperRow({ label, valueText, onStep }: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        tone="secondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <RepeatButton icon="remove" label={t('nudge.decrease', { label })} onPress={() => onStep(-1)} />
      <AppText
        aria-live="polite"
        variant="labelStrong"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <RepeatButton icon="add" label={t('nudge.increase', { label })} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  value: { minWidth: SIZES.control + SPACING.lg, fontVariant: ['tabular-nums'] },
});
