import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { CEREMONY_COLORS, DARK_COLORS, SIZES, SPACING, ThemeContext } from '../../theme';

/** Fills the screen, and gives its children the dark theme and the safe area. */
export function CeremonyBackground({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top + SPACING.md,
    paddingBottom: bottom + SPACING.md,
    paddingHorizontal: Math.max(left, right, SIZES.gutter),
  };
  return (
    <View style={styles.screen}>
      <StatusBar hidden style="light" />
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="ceremony" cx="50%" cy="42%" rx="75%" ry="75%" fx="50%" fy="42%">
            <Stop offset={0} stopColor={CEREMONY_COLORS.backgroundCenter} />
            <Stop offset={1} stopColor={CEREMONY_COLORS.backgroundEdge} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill="url(#ceremony)" />
      </Svg>
      <ThemeContext value={DARK_COLORS}>
        <View style={[styles.content, padding]}>{children}</View>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CEREMONY_COLORS.backgroundEdge },
  content: { flex: 1 },
});
