import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { wrapInDoubleTapGuard } from './DoubleTapGuard';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';
import { wrapInErrorBoundary } from './ScreenErrorBoundary';

type LazyScreenName = Exclude<keyof StackParams, 'Tabs'>;

// A screen, with the libraries that it imports, is evaluated when it is first opened.
const SCREEN_LOADERS: Record<LazyScreenName, () => ComponentType> = {
  AllWork: () => require('../screens/Home/AllWorkScreen').AllWorkScreen,
  TemplatePicker: () => require('../screens/Templates/TemplatePickerScreen').TemplatePickerScreen,
  TemplatePreview: () => require('../screens/TemplatePreview/TemplatePreviewScreen').TemplatePreviewScreen,
  Editor: () => require('../screens/Editor/EditorScreen').EditorScreen,
  CertificateDetail: () =>
    require('../screens/CertificateDetail/CertificateDetailScreen').CertificateDetailScreen,
  ShareTemplate: () => require('../screens/ShareTemplate/ShareTemplateScreen').ShareTemplateScreen,
  ImportTemplate: () => require('../screens/ImportTemplate/ImportTemplateScreen').ImportTemplateScreen,
  AddForm: () => require('../screens/AddForm/AddFormScreen').AddFormScreen,
  AssetLibrary: () => require('../screens/AssetLibrary/AssetLibraryScreen').AssetLibraryScreen,
  SealMaker: () => require('../screens/SealMaker/SealMakerScreen').SealMakerScreen,
  SignaturePad: () => require('../screens/SignaturePad/SignaturePadScreen').SignaturePadScreen,
  BatchImport: () => require('../screens/BatchImport/BatchImportScreen').BatchImportScreen,
  BatchProof: () => require('../screens/BatchProof/BatchProofScreen').BatchProofScreen,
  BatchDetail: () => require('../screens/BatchDetail/BatchDetailScreen').BatchDetailScreen,
  SendInOrder: () => require('../screens/SendInOrder/SendInOrderScreen').SendInOrderScreen,
  Ceremony: () => require('../screens/Ceremony/CeremonyScreen').CeremonyScreen,
  Paywall: () => require('../screens/Paywall/PaywallScreen').PaywallScreen,
  Language: () => require('../screens/Language/LanguageScreen').LanguageScreen,
  SerialFormat: () => require('../screens/SerialFormat/SerialFormatScreen').SerialFormatScreen,
  Privacy: () => require('../screens/Privacy/PrivacyScreen').PrivacyScreen,
  Licences: () => require('../screens/Licences/LicencesScreen').LicencesScreen,
  Backup: () => require('../screens/Backup/BackupScreen').BackupScreen,
  Restore: () => require('../screens/Restore/RestoreScreen').RestoreScreen,
};

// Since iOS 26 a horizontal drag anywhere on a screen goes back, which competes with the drags of these screens.
const GESTURE_OPTIONS: Partial<Record<LazyScreenName, NativeStackNavigationOptions>> = {
  Editor: { fullScreenGestureEnabled: false },
  ShareTemplate: { fullScreenGestureEnabled: false },
  BatchProof: { fullScreenGestureEnabled: false },
  // Here a drag can start at the edge too.
  AddForm: { gestureEnabled: false },
  SignaturePad: { gestureEnabled: false },
  Ceremony: { gestureEnabled: false },
};

const SCREEN_NAMES = Object.keys(SCREEN_LOADERS) as LazyScreenName[];

const Stack = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactElement {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      layout={wrapInDoubleTapGuard}
      screenLayout={wrapInErrorBoundary}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      {SCREEN_NAMES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREEN_LOADERS[name]}
          options={GESTURE_OPTIONS[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
