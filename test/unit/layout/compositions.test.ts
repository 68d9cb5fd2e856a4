import { getContrastRatio } from '../../../src/domain/colors';
import { EMPTY_SLOTS, type CertificateDesign, type FieldValues } from '../../../src/domain/design';
import {
  COMPOSITION_IDS,
  FIELD_IDS,
  FRAME_ID,
  ORIENTATIONS,
  PALETTE_IDS,
  PAPERS,
  TYPE_PAIRING_IDS,
} from '../../../src/domain/designOptions';
import { TYPE_PAIRINGS } from '../../../src/rendering/layout/typePairings';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { FACE_FAMILIES } from '../../../src/rendering/text/faces';
import { buildDesign, buildValues } from '../../support/factories';
import { FILLED_SLOTS, LONG_VALUES, LONGEST_TITLE, WIDEST_NAME } from '../../support/layoutCases';
import { isInside, listLayoutProblems } from '../../support/layoutProblems';

const A4_LANDSCAPE = { x: 0, y: 0, width: 842, height: 595 };
const PAGES = Object.values(FRAME_ID).flatMap((frameId) =>
  ORIENTATIONS.flatMap((orientation) => PAPERS.map((paper) => ({ frameId, orientation, paper }))),
);

function listProblemsOnEveryPage(design: CertificateDesign, values: FieldValues): string[] {
  return PAGES.flatMap((page) =>
    listLayoutProblems({ ...design, ...page }, values).map(
      (problem) => `${JSON.stringify(page)}: ${problem}`,
    ),
  );
}

function listDrawnFieldIds(design: CertificateDesign, values: FieldValues): string[] {
  const { contentLayers } = layoutCertificate(design, values);
  return contentLayers
    .flatMap((layer) => (layer.kind === 'text' && layer.fieldId ? [layer.fieldId] : []))
    .sort();
}

describe.each(COMPOSITION_IDS)('the %s composition', (compositionId) => {
  const design = buildDesign({ compositionId, emblemId: 'trophy' });
  const unsignedDesign = { ...design, wording: { ...design.wording, signerTitle: '' } };
  const unsignedValues = buildValues({ signerName: '' });

  test('fits every frame and page without an emblem or a signer', () => {
    expect(listProblemsOnEveryPage({ ...unsignedDesign, emblemId: null }, unsignedValues)).toEqual([]);
  });

  test.each(TYPE_PAIRING_IDS)(
    'fits the longest texts on every frame and page in %s type',
    (typePairingId) => {
      const wording = { ...design.wording, title: LONGEST_TITLE };
      const values = buildValues({ ...LONG_VALUES, name: WIDEST_NAME });

      expect(
        listProblemsOnEveryPage({ ...design, typePairingId, wording, slots: FILLED_SLOTS }, values),
      ).toEqual([]);
    },
  );

  test('draws every field once', () => {
    expect(listDrawnFieldIds(design, buildValues({ group: 'Year 6' }))).toEqual([...FIELD_IDS].sort());
  });

  test('draws the other fields once when there is no group or signer', () => {
    expect(listDrawnFieldIds(unsignedDesign, unsignedValues).join(' ')).toBe(
      'body date dateLabel leadIn name organization serial subtitle title',
    );
  });

  test('keeps empty slots on the page', () => {
    const { slotBoxes } = layoutCertificate(unsignedDesign, unsignedValues);

    expect(Object.values(slotBoxes).filter((box) => !isInside(box, A4_LANDSCAPE))).toEqual([]);
  });

  test.each([
    ['empty', EMPTY_SLOTS],
    ['filled', FILLED_SLOTS],
  ])('keeps %s slots on the page when every field is hidden', (_, slots) => {
    const fieldOverrides = Object.fromEntries(FIELD_IDS.map((fieldId) => [fieldId, { isHidden: true }]));

    const { slotBoxes } = layoutCertificate({ ...design, fieldOverrides, slots }, buildValues());

    expect(Object.values(slotBoxes).filter((box) => !isInside(box, A4_LANDSCAPE))).toEqual([]);
  });

  test('has a text contrast of at least 4.5 in every palette', () => {
    const fields = PALETTE_IDS.flatMap((paletteId) =>
      Object.values(layoutCertificate({ ...design, paletteId }, buildValues({ group: 'Year 6' })).fields),
    );

    expect(fields.filter(({ color, groundColor }) => getContrastRatio(color, groundColor) < 4.5)).toEqual([]);
  });
});

test.each(TYPE_PAIRING_IDS)('the %s type pairing has at most three typefaces', (typePairingId) => {
  const typefaces = Object.values(TYPE_PAIRINGS[typePairingId].fonts).map(
    (fontId) => FACE_FAMILIES[fontId].split('_')[0],
  );

  expect(new Set(typefaces).size).toBeLessThanOrEqual(3);
});
