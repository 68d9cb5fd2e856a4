import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SheetHost } from '../components/sheets/SheetHost';
import { useTranslation } from '../hooks/useTranslation';
import { useColors } from '../theme';
import { RootStack } from './RootStack';

/** The navigator and its sheets. It is opaque, because the capture view is behind it. */
export function NavigationRoot(): ReactElement {
  const { isDark, backgroundGradient } = useColors();
  const { direction } = useTranslation();
  const [background] = backgroundGradient;
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);

  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <NavigationContainer theme={theme} direction={direction}>
        <SheetHost>
          <RootStack />
        </SheetHost>
      </NavigationContainer>
    </View>
  );
}
