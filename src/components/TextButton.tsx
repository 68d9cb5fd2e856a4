import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIZES } from '../theme';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
}

/** An inline action, such as "See all" or "Fix". */
export function TextButton({ label, onPress }: TextButtonProps): ReactElement {
  return (
    <PressableSurface onPress={onPress} style={styles.button}>
      <AppText variant="labelStrong" tone="accent">
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
