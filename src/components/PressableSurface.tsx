import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, press feedback and a dimmed disabled state. */
export function PressableSurface({ style, onPress, ...pressableProps }: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      // Handlers take no press event, and report their own failures.
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, pressableProps.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.45 },
});
