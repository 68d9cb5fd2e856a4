import { Platform, type TextStyle } from 'react-native';
import type { LanguageTag } from '../domain/languages';
import { FACE_FAMILIES, getIosFamily, isSystemFace, SYSTEM_FACES, type FaceId } from './text/faces';

/** Returns the style that selects a face in a React Native `Text`. */
export function getFaceTextStyle(faceId: FaceId, language?: LanguageTag): TextStyle {
  // With a fontWeight or fontStyle, Android replaces a font loaded at run time by the system font.
  if (!isSystemFace(faceId)) return { fontFamily: FACE_FAMILIES[faceId] };
  const { genericFamily, isBold } = SYSTEM_FACES[faceId];
  return {
    fontFamily: Platform.OS === 'ios' ? getIosFamily(faceId, language) : genericFamily,
    fontWeight: isBold ? '700' : '400',
  };
}
