import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { CaptureHost } from './src/components/CaptureHost';
import { ScreenBackground } from './src/components/layouts/ScreenBackground';
import { LoadingView } from './src/components/states/LoadingView';
import { getDeviceLanguage } from './src/domain/deviceLocale';
import { useCertificateFonts } from './src/hooks/useCertificateFonts';
import { useEntitlementRefresh } from './src/hooks/useEntitlementRefresh';
import { ServicesContext } from './src/hooks/useServiceContext';
import { SettingsContext, useStoredSettings } from './src/hooks/useSettings';
import { useStartupMaintenance } from './src/hooks/useStartupMaintenance';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { PlatformAdapters } from './src/platform/adapters';
import { RecoveryScreen } from './src/screens/Recovery/RecoveryScreen';
import { createServiceContext, type ServiceContext } from './src/services/serviceContext';

type StartupResult = { context: ServiceContext } | { error: unknown };

function startServices(adapters: PlatformAdapters): StartupResult {
  try {
    return { context: createServiceContext(adapters) };
  } catch (error) {
    return { error };
  }
}

function StartedApp({ context }: { context: ServiceContext }): ReactElement {
  const settings = useStoredSettings(context.database);
  const areFontsLoaded = useCertificateFonts();
  useStartupMaintenance(context, areFontsLoaded);
  useEntitlementRefresh(context, areFontsLoaded);
  const { display } = context;
  useEffect(() => display.setAppearance(settings.appearance), [display, settings.appearance]);
  useEffect(() => {
    if (areFontsLoaded) display.hideSplashScreen();
  }, [display, areFontsLoaded]);
  const language = settings.language ?? getDeviceLanguage(context.getLocales());
  return (
    <ServicesContext value={context}>
      <SettingsContext value={settings}>
        <AppearanceProvider language={language} appearance={settings.appearance}>
          {areFontsLoaded ? (
            <>
              <CaptureHost />
              <NavigationRoot />
            </>
          ) : (
            <ScreenBackground>
              <LoadingView />
            </ScreenBackground>
          )}
        </AppearanceProvider>
      </SettingsContext>
    </ServicesContext>
  );
}

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  const [startup, setStartup] = useState(() => startServices(adapters));
  useEffect(() => {
    if ('error' in startup) adapters.display.hideSplashScreen();
  }, [adapters, startup]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          {'context' in startup ? (
            <StartedApp context={startup.context} />
          ) : (
            <AppearanceProvider language={getDeviceLanguage(adapters.getLocales())} appearance="system">
              <RecoveryScreen error={startup.error} onRetry={() => setStartup(startServices(adapters))} />
            </AppearanceProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
