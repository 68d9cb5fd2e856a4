import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';

/** A card that is paper in both themes, so that ink looks as it prints. It centres its children. */
export function PaperCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.paper,
    boxShadow: colors.cardShadow,
  },
}));
