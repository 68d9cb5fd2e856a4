import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, press feedback and a dimmed disabled state. */
export function PressableSurface({
  style,
  onPress,
  isDimmed,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      // Handlers take no press event, and report their own failures.
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        (isDimmed ?? pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
  dimmed: { opacity: 0.45 },
});
