import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme';

/** The gradient behind every screen. Its children start below the status bar. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <LinearGradient
        colors={colors.backgroundGradient}
        locations={[0.1, 0.9]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={colors.cornerGradient}
        locations={[0, 0.5]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
