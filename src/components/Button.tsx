import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SIZES, SPACING, TYPOGRAPHY, useColors } from '../theme';
import { AppText, getToneColor, type TextTone } from './AppText';
import { estimateLongestWordWidth } from './estimateLongestWordWidth';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without dimming, which would flash during a short cooldown. */
  isCoolingDown?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, TextTone> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  destructive: 'onAccent',
};
// Buttons are pinned, so their growth takes space from the content.
const MAX_LABEL_SCALE = 1.5;
const ICON_SIZE = 22;

/** Returns the width below which a word of the label would break. */
export function estimateMinButtonWidth({ label, icon }: ButtonProps, fontScale: number): number {
  const fontSize = TYPOGRAPHY.bodyStrong.fontSize * Math.min(fontScale, MAX_LABEL_SCALE);
  return estimateLongestWordWidth(label, fontSize) + (icon ? ICON_SIZE + SPACING.sm : 0) + 2 * SPACING.md;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isCoolingDown,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = LABEL_TONES[variant];
  const isDimmed = Boolean(isDisabled || isBusy);
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDimmed || isCoolingDown}
      isDimmed={isDimmed}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={colors.accentGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {isBusy && <ActivityIndicator color={getToneColor(colors, tone)} />}
      {!isBusy && icon && <Icon name={icon} size={ICON_SIZE} tone={tone} />}
      <AppText
        variant="bodyStrong"
        tone={tone}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.accent, boxShadow: colors.accentShadow },
  secondary: {
    backgroundColor: colors.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: colors.cardShadow,
  },
  plain: { minHeight: SIZES.touchTarget },
  destructive: { backgroundColor: colors.dangerFill },
  gradient: { borderRadius: RADII.control },
  label: { flexShrink: 1 },
}));
