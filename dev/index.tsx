import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../App';
import { BrowserFrame } from './browser/BrowserFrame';
import { loadDevAdapters } from './loadDevAdapters';
import { PhoneFrame } from './phone/PhoneFrame';

const Frame = Platform.OS === 'web' ? BrowserFrame : PhoneFrame;
const adaptersPromise = loadDevAdapters();

function LoadedApp(): ReactNode {
  const adapters = use(adaptersPromise);
  return (
    <Frame adapters={adapters}>
      <App adapters={adapters} />
    </Frame>
  );
}

function DevApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
