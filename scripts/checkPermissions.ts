// Checks the Android manifest and the Info.plist that the config plugins produce for a release build.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { android, ios } = JSON.parse(output)._internal.modResults;
const { manifest }: AndroidManifest = android.manifest;
const infoPlist: InfoPlist = ios.infoPlist;

function listPermissionNames({ isRemoved }: { isRemoved: boolean }): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

assert.deepEqual(
  {
    requestedPermissions: listPermissionNames({ isRemoved: false }),
    // The manifest merger removes these from the manifests of libraries too.
    removedPermissions: listPermissionNames({ isRemoved: true }),
    allowBackup: manifest.application?.[0].$['android:allowBackup'],
    usageDescriptionKeys: Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  },
  {
    requestedPermissions: ['VIBRATE'],
    removedPermissions: [
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ],
    allowBackup: 'false',
    usageDescriptionKeys: ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  },
);
console.log('The release permissions are as expected.');
