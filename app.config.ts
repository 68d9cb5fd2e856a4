import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.conferra.mobile';
const BRAND_COLOR = '#4338CA';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

const TEMPLATE_FILE = {
  description: 'Conferra template',
  extension: 'cftemplate',
  mimeType: 'application/vnd.conferra.template',
  typeIdentifier: 'app.conferra.template',
};

// Libraries and the project template declare these. The app uses none of them.
const UNUSED_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

// Only a development build needs the network, to load its JavaScript from Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDevelopmentBuild ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, 'INTERNET'];

function getStringsPath(language: string): string {
  return path.join(LOCALES_DIRECTORY, language, 'app.json');
}

function readPermissionTexts(language: string): { camera: string; photos: string } {
  return JSON.parse(readFileSync(getStringsPath(language), 'utf8')).permissions;
}

function buildLocale(language: string): { ios: Record<string, string> } {
  const { camera, photos } = readPermissionTexts(language);
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

const languages = readdirSync(LOCALES_DIRECTORY).filter((language) => existsSync(getStringsPath(language)));
const { camera: cameraPermission, photos: photosPermission } = readPermissionTexts('en');

const config: ExpoConfig = {
  name: 'Conferra',
  slug: 'conferra',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: Object.fromEntries(languages.map((language) => [language, buildLocale(language)])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: TEMPLATE_FILE.description,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [TEMPLATE_FILE.typeIdentifier],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: TEMPLATE_FILE.typeIdentifier,
          UTTypeDescription: TEMPLATE_FILE.description,
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': [TEMPLATE_FILE.extension],
            'public.mime-type': [TEMPLATE_FILE.mimeType],
          },
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // A content URI often lacks the extension, and most apps report an unknown type as an octet stream.
        data: [
          { scheme: 'content', mimeType: TEMPLATE_FILE.mimeType },
          { scheme: 'content', mimeType: 'application/octet-stream' },
        ],
      },
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    // The app mirrors its own layout, so that a change of language needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: { ios: languages } }],
    // Both plugins write NSCameraUsageDescription, and `false` here would delete the one that the scanner needs.
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['react-native-document-scanner-plugin', { cameraPermission }],
  ],
};

export default config;
