import path from 'node:path';
import { FACE_FAMILIES, type BundledFaceId } from '../src/rendering/text/faces';
import { SUBSET_FACE_IDS } from '../src/rendering/text/latinSubset';

/** Returns the absolute path of the font file of a face, for tools that run without Metro. */
export function getFaceFilePath(faceId: BundledFaceId): string {
  const family = FACE_FAMILIES[faceId];
  const [typeface, ...variant] = family.split('_');
  const packageName = typeface.replace(/\B(?=[A-Z][a-z])/g, '-').toLowerCase();
  return require.resolve(`@expo-google-fonts/${packageName}/${variant.join('_')}/${family}.ttf`);
}

/** Returns the absolute path of the Latin subset of a face, or of its full file if it has no subset. */
export function getLatinFaceFilePath(faceId: BundledFaceId): string {
  if (!SUBSET_FACE_IDS.includes(faceId)) return getFaceFilePath(faceId);
  return path.resolve(__dirname, `../assets/fonts/${faceId}.latin.ttf`);
}
