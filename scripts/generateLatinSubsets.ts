// Writes the Latin subsets that the print HTML inlines in place of the full font files.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { isInLatinSubset, SUBSET_FACE_IDS } from '../src/rendering/text/latinSubset';
import { getFaceFilePath, getLatinFaceFilePath } from './faceFiles';

const BMP_CODE_POINT_COUNT = 0x10000;
const LICENCE_NAME_IDS = [13, 14];
/** The features that a text engine applies by default. With them, a subset shapes text as the full file does. */
const DEFAULT_FEATURES = [
  'rvrn',
  'ccmp',
  'locl',
  'rlig',
  'liga',
  'clig',
  'calt',
  'rclt',
  'kern',
  'curs',
  'dist',
  'mark',
  'mkmk',
];
const SUBSET_OPTIONS = { preserveNameIds: LICENCE_NAME_IDS, keepFeatures: DEFAULT_FEATURES, noHinting: true };

async function writeSubsets(): Promise<void> {
  const characters = Array.from({ length: BMP_CODE_POINT_COUNT }, (_, codePoint) =>
    String.fromCharCode(codePoint),
  )
    .filter(isInLatinSubset)
    .join('');
  for (const faceId of SUBSET_FACE_IDS) {
    const subset = await subsetFont(readFileSync(getFaceFilePath(faceId)), characters, SUBSET_OPTIONS);
    const outputPath = getLatinFaceFilePath(faceId);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, subset);
  }
}

void writeSubsets();
