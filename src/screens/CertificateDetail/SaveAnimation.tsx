import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useColors } from '../../theme';

const ENTRANCE_DURATION_MS = 550;
const HIGHLIGHT_DURATION_MS = 800;

/** Scales a new certificate into view, then sweeps a highlight across it. */
export function SaveAnimation({ children }: { children: ReactNode }): ReactElement {
  const { paper } = useColors();
  const width = useContentWidth();
  const initialValue = useReducedMotion() ? 1 : 0;
  const [entrance] = useState(() => new Animated.Value(initialValue));
  const [highlight] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const config = { toValue: 1, useNativeDriver: true };
    const animation = Animated.sequence([
      Animated.timing(entrance, {
        ...config,
        duration: ENTRANCE_DURATION_MS,
        easing: Easing.out(Easing.back(1.4)),
      }),
      Animated.timing(highlight, { ...config, duration: HIGHLIGHT_DURATION_MS }),
    ]);
    animation.start();
    return () => animation.stop();
  }, [entrance, highlight]);

  const scale = entrance.interpolate({ inputRange: [0, 1], outputRange: [0.84, 1] });
  const rotate = entrance.interpolate({ inputRange: [0, 1], outputRange: ['-3deg', '0deg'] });
  const translateX = highlight.interpolate({ inputRange: [0, 1], outputRange: [-width, width] });
  return (
    <Animated.View style={[styles.page, { transform: [{ scale }, { rotate }] }]}>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
          <LinearGradient
            colors={[`${paper}00`, `${paper}B3`, `${paper}00`]}
            locations={[0.3, 0.5, 0.7]}
            start={{ x: 0, y: 0.35 }}
            end={{ x: 1, y: 0.65 }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { alignSelf: 'center' },
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
