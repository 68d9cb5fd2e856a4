import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTranslation } from '../hooks/useTranslation';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type TextVariant, type ThemeColors } from '../theme';

export type TextTone = 'primary' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'success';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
}

export function getToneColor(colors: ThemeColors, tone: TextTone): string {
  const toneColors: Record<TextTone, string> = {
    primary: colors.text,
    secondary: colors.secondaryText,
    accent: colors.accentText,
    onAccent: colors.onAccent,
    danger: colors.status.danger.text,
    success: colors.status.success.text,
  };
  return toneColors[tone];
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { direction } = useTranslation();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: getToneColor(colors, tone), writingDirection: direction },
        // Letter spacing disconnects Arabic letters.
        direction === 'rtl' && { letterSpacing: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
