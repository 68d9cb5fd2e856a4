import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SheetHost } from '../components/sheets/SheetHost';
import { useServiceContext } from '../hooks/useServiceContext';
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

  const { appLinks } = useServiceContext();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (!isReady) return;
    return appLinks.subscribeToIncomingFiles((uri) =>
      navigationRef.dispatch(StackActions.push('ImportTemplate', { uri })),
    );
  }, [isReady, appLinks, navigationRef]);

  return (
    <View style={{ flex: 1, backgroundColor: background }}>
      <NavigationContainer
        theme={theme}
        direction={direction}
        ref={navigationRef}
        onReady={() => setIsReady(true)}
      >
        <SheetHost>
          <RootStack />
        </SheetHost>
      </NavigationContainer>
    </View>
  );
}
