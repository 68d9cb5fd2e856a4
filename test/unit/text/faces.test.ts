import { getFaceFilePath, getLatinFaceFilePath } from '../../../scripts/faceFiles';
import { getFaceModuleId, getLatinFaceModuleId } from '../../../src/platform/faceModules';
import { decodeCodePointTable, encodeCodePointTable } from '../../../src/rendering/text/codePointTable';
import { BUNDLED_FACE_IDS } from '../../../src/rendering/text/faces';
import { findMissingCharacters, measureText } from '../../../src/rendering/text/measureText';
import { resolveFace } from '../../../src/rendering/text/resolveFace';

test.each([
  ['Siân Łukasz Nguyễn ŵ', 'greatVibes', 'greatVibes'],
  ['Well done 🎉', 'nunito', 'nunito'],
  ['Ελένη', 'greatVibes', 'garamondItalic'],
  ['Ελένη', 'montserratBold', 'greekSansBold'],
  ['محمد عبد الله', 'greatVibes', 'arabic'],
  ['נועה כהן', 'playfair', 'hebrewBold'],
  ['Kim น้ำทิพย์', 'lora', 'thai'],
  ['लक्ष्मी', 'nunitoBold', 'devanagariBold'],
  ['김민준 髙橋', 'cormorantBold', 'systemSerifBold'],
  ['Волкова محمد', 'montserrat', 'systemSans'],
] as const)('resolveFace draws %s in %s with %s', (text, fontId, expectedFaceId) => {
  expect(resolveFace(text, fontId)).toBe(expectedFaceId);
});

test('findMissingCharacters lists each uncovered character once', () => {
  expect(findMissingCharacters('Kim 김김', 'lora')).toEqual(['김']);
});

test('findMissingCharacters reports private-use and replacement characters in a system face', () => {
  expect(findMissingCharacters('김\ue000\ufffd', 'systemSerif')).toEqual(['\ue000', '\ufffd']);
});

test('measureText counts one em for each CJK character', () => {
  expect(measureText('김민준髙橋', 'systemSerif')).toBe(5);
});

test('measureText gives joiners and direction marks no width', () => {
  expect(measureText('\u200d\u200f', 'lora')).toBe(0);
});

test('encodeCodePointTable writes runs of consecutive code points', () => {
  expect(
    encodeCodePointTable(
      new Map([
        [97, 0.45],
        [65, 0.6],
        [66, 0.58],
      ]),
    ),
  ).toBe('65:600,580;97:450');
});

test('decodeCodePointTable numbers the entries of a run from its first code point', () => {
  expect(decodeCodePointTable('65:600,580;97:450').get(66)).toBe(0.58);
});

test('the app bundles the font files that the metrics are generated from', () => {
  // In this Jest project the module id of an asset is its file path.
  expect(BUNDLED_FACE_IDS.map(getFaceModuleId)).toEqual(BUNDLED_FACE_IDS.map(getFaceFilePath));
});

test('the app bundles every generated Latin subset', () => {
  expect(BUNDLED_FACE_IDS.map(getLatinFaceModuleId)).toEqual(BUNDLED_FACE_IDS.map(getLatinFaceFilePath));
});
