import { useFonts } from 'expo-font';
import { getFaceModuleId } from '../platform/faceModules';
import { BUNDLED_FACE_IDS, FACE_FAMILIES } from '../rendering/text/faces';

const MODULE_IDS_BY_FAMILY = Object.fromEntries(
  BUNDLED_FACE_IDS.map((faceId) => [FACE_FAMILIES[faceId], getFaceModuleId(faceId)]),
);

/** Returns true once loading has ended. After a failure the app still opens, and views use the system font. */
export function useCertificateFonts(): boolean {
  const [areFontsLoaded, error] = useFonts(MODULE_IDS_BY_FAMILY);
  return areFontsLoaded || error !== null;
}
