import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PhotoPickResult>;
}

// The Android photo picker needs no permission, and a request would fail on the blocked storage permissions.
async function requestPhotoAccess(): Promise<boolean> {
  if (Platform.OS === 'android') return true;
  const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
  return granted || accessPrivileges === 'limited';
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    if (!(await requestPhotoAccess())) return { status: 'denied' };
    // These options copy the original bytes, which keeps the transparency of a PNG.
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1, allowsEditing: false });
    return result.canceled ? { status: 'cancelled' } : { status: 'picked', uri: result.assets[0].uri };
  },
};
