import type { CertificateDesign, FieldValues, ImageBackground } from '../../../src/domain/design';
import { COMPOSITION_IDS, type FieldId } from '../../../src/domain/designOptions';
import { toRelativeBox } from '../../../src/domain/geometry';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import type { CertificateScene, TextLine } from '../../../src/rendering/scene';
import { buildDesign, buildValues } from '../../support/factories';
import { FILLED_SLOTS, LONG_VALUES, LONGEST_NAME } from '../../support/layoutCases';
import { listLayoutProblems } from '../../support/layoutProblems';

const LOWER_LEFT_BOX = { x: 0, y: 0.8, width: 0.5, height: 0.2 };
const FORM: ImageBackground = {
  kind: 'image',
  image: { path: 'images/form.jpg', width: 1000, height: 1000 },
  masks: [{ box: { x: 0, y: 0, width: 0.2, height: 0.4 }, color: '#FAFAF0' }],
};

function layoutScene(
  design: Partial<CertificateDesign> = {},
  values: Partial<FieldValues> = {},
): CertificateScene {
  return layoutCertificate(buildDesign(design), buildValues(values));
}

function listLines({ contentLayers }: CertificateScene, fieldId?: FieldId): TextLine[] {
  return contentLayers.flatMap((layer) =>
    layer.kind === 'text' && (!fieldId || layer.fieldId === fieldId) ? layer.lines : [],
  );
}

describe('text', () => {
  test('shares the backdrop layers between two names', () => {
    expect(layoutScene({}, { name: 'Ben' }).backdropLayers).toBe(layoutScene().backdropLayers);
  });

  test.each([
    ['Jean Dupont', 'greatVibes'],
    ['Jean DUPONT', 'garamond'],
  ])('sets the name %s in the face %s', (name, expectedFaceId) => {
    const [line] = listLines(layoutScene({ typePairingId: 'classic' }, { name }), 'name');

    expect(line.faceId).toBe(expectedFaceId);
  });

  test('keeps the body still while a name shrinks on one line', () => {
    const scene = layoutScene({}, { name: 'Maria Alexandra Featherstonehaugh' });

    expect(scene.fields.body).toEqual(layoutScene().fields.body);
  });

  test('reports only the body when it cannot fit legibly', () => {
    const wording = { ...buildDesign().wording, body: 'One line\n'.repeat(100) };

    expect(listLayoutProblems(buildDesign({ wording }), buildValues())).toEqual(['body overflows']);
  });

  test('fits a body of 2000 characters', () => {
    const wording = { ...buildDesign().wording, body: 'well done '.repeat(200) };

    expect(listLayoutProblems(buildDesign({ wording }), buildValues())).toEqual([]);
  });

  test('spaces a title of two CJK characters widely', () => {
    const scene = layoutScene({ language: 'ko', wording: { ...buildDesign().wording, title: '상장' } });

    const [{ letterSpacing, fontSize }] = listLines(scene, 'title');

    expect(letterSpacing / fontSize).toBeCloseTo(0.9);
  });

  test('aligns a start-aligned field right in Arabic', () => {
    expect(layoutScene({ compositionId: 'startAligned', language: 'ar' }).fields.name?.align).toBe('right');
  });

  test('puts the side panel on the right in Hebrew', () => {
    const { fields, width } = layoutScene({ compositionId: 'sidePanel', language: 'he' });

    expect(fields.organization?.box.x).toBeGreaterThan(width / 2);
  });
});

describe('overrides', () => {
  test.each(COMPOSITION_IDS)('storing the field boxes of %s changes no line', (compositionId) => {
    const values = { ...LONG_VALUES, name: LONGEST_NAME };
    const scene = layoutScene({ compositionId }, values);
    const fieldOverrides = Object.fromEntries(
      Object.entries(scene.fields).map(([fieldId, { box }]) => [fieldId, { box: toRelativeBox(box, scene) }]),
    );

    const lines = listLines(layoutScene({ compositionId, fieldOverrides }, values));

    expect(lines).toMatchObject(
      listLines(scene).map((line) => ({
        ...line,
        box: { x: expect.closeTo(line.box.x), y: expect.closeTo(line.box.y) },
      })),
    );
  });

  test('moving the name moves no other field', () => {
    const { fields } = layoutScene({ fieldOverrides: { name: { box: LOWER_LEFT_BOX } } });

    expect(fields).toEqual({
      ...layoutScene().fields,
      name: expect.objectContaining({ box: { x: 0, y: 476, width: 421, height: 119 } }),
    });
  });

  test.each(COMPOSITION_IDS)('a larger font size takes effect in %s', (compositionId) => {
    const fieldOverrides = { name: { fontSize: 100 } };

    const scene = layoutScene({ compositionId, emblemId: 'star', fieldOverrides }, { name: 'Li Na' });

    expect(scene.fields.name?.fontSize).toBe(100);
  });

  test('a larger font size takes effect in a box that is too low for it', () => {
    const fieldOverrides = { name: { fontSize: 80, box: { x: 0, y: 0.5, width: 1, height: 0.05 } } };

    expect(layoutScene({ fieldOverrides }).fields.name?.fontSize).toBe(80);
  });

  test('the reported font size of a name in a fallback face is the chosen size', () => {
    const scene = layoutScene({ fieldOverrides: { name: { fontSize: 60 } } }, { name: '김민준' });

    expect(scene.fields.name?.fontSize).toBeCloseTo(60);
  });

  test('font, colour and alignment replace those of the composition', () => {
    const scene = layoutScene({
      fieldOverrides: { name: { fontId: 'lora', color: '#112233', align: 'right' } },
    });

    expect(listLines(scene, 'name')).toMatchObject([{ faceId: 'lora', color: '#112233', align: 'right' }]);
  });

  test('a title in the script face is not set in capitals', () => {
    const scene = layoutScene({ fieldOverrides: { title: { fontId: 'greatVibes' } } });

    expect(listLines(scene, 'title')).toMatchObject([{ text: 'Certificate', letterSpacing: 0 }]);
  });

  test('a hidden field leaves the same page as an empty one', () => {
    expect(layoutScene({ fieldOverrides: { group: { isHidden: true } } }, { group: 'Year 6' })).toEqual(
      layoutScene(),
    );
  });

  test.each([
    ['on', undefined, '#FFFFFF'],
    ['off', LOWER_LEFT_BOX, '#16264F'],
  ])('a title %s its banner takes the colour for that ground', (_, box, color) => {
    const scene = layoutScene({ compositionId: 'bannerTitle', fieldOverrides: { title: { box } } });

    expect(scene.fields.title?.color).toBe(color);
  });

  test('a slot box replaces the position that the composition gives', () => {
    const scene = layoutScene({
      slots: { ...FILLED_SLOTS, seal: { ...FILLED_SLOTS.seal, box: LOWER_LEFT_BOX } },
    });

    expect(scene.slotBoxes.seal).toEqual({ x: 0, y: 476, width: 421, height: 119 });
  });
});

describe('an image background', () => {
  test('is contained in the page, under its masks', () => {
    expect(layoutScene({ background: FORM }).backdropLayers).toMatchObject([
      { kind: 'image', box: { x: 123.5, y: 0, width: 595, height: 595 } },
      { shapes: [{ pathData: 'M123.5 0L242.5 0 242.5 238 123.5 238Z', fill: '#FAFAF0' }] },
    ]);
  });

  test('replaces the emblem and the ornaments', () => {
    const { contentLayers } = layoutScene({ background: FORM, compositionId: 'medallion', emblemId: 'star' });

    expect(contentLayers.filter((layer) => layer.kind !== 'text')).toEqual([]);
  });

  test('gets dark text under a dark palette', () => {
    const scene = layoutScene({ background: FORM, compositionId: 'bannerTitle', paletteId: 'onyx' });

    expect(new Set(listLines(scene).map(({ color }) => color))).toEqual(new Set(['#1C1C22']));
  });
});
