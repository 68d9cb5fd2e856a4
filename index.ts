import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from './App';
import { createDeviceBilling } from './src/platform/billing';
import { createDeviceAdapters } from './src/platform/createDeviceAdapters';

const adapters = createDeviceAdapters(createDeviceBilling());

function ReleaseApp(): ReactElement {
  return createElement(App, { adapters });
}

registerRootComponent(ReleaseApp);
