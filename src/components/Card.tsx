import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../theme';

/** Returns the card style, for a card that is pressable or animated. */
export function useCardStyle(): ViewStyle {
  return useStyles().card;
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(), style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
}));
