import { FACE_FAMILIES, type BundledFaceId } from '../src/rendering/text/faces';

/** Returns the absolute path of the font file of a face, for tools that run without Metro. */
export function getFaceFilePath(faceId: BundledFaceId): string {
  const family = FACE_FAMILIES[faceId];
  const [typeface, ...variant] = family.split('_');
  const packageName = typeface.replace(/\B(?=[A-Z][a-z])/g, '-').toLowerCase();
  return require.resolve(`@expo-google-fonts/${packageName}/${variant.join('_')}/${family}.ttf`);
}
