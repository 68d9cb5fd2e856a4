import { FRAME_ID } from '../../../src/domain/designOptions';
import { toRelativeBox } from '../../../src/domain/geometry';
import { restyleDesign } from '../../../src/editing/restyleDesign';
import { listTextColors } from '../../../src/editing/textColors';
import { getBackdrop } from '../../../src/rendering/layout/backdrop';
import { layoutCertificate } from '../../../src/rendering/layoutCertificate';
import { buildDesign, buildValues } from '../../support/factories';

const VALUES = buildValues();
const CORNER_BOX = { x: 0.01, y: 0.01, width: 0.12, height: 0.03 };
const MOVED_SERIAL = { fieldOverrides: { serial: { box: CORNER_BOX, fontSize: 9 } } };

test.each(Object.entries(FRAME_ID))('the %s frame brings a moved field into its safe area', (_, frameId) => {
  const design = restyleDesign(
    buildDesign({ ...MOVED_SERIAL, paper: 'letter' }),
    { frameId, paper: 'a4' },
    VALUES,
  );

  const { box } = layoutCertificate(design, VALUES).fields.serial!;
  const { safeArea } = getBackdrop(design);
  expect(Math.min(box.x - safeArea.x, box.y - safeArea.y)).toBeGreaterThan(-0.01);
});

test('a new orientation resets positions and keeps styles', () => {
  const design = restyleDesign(buildDesign(MOVED_SERIAL), { orientation: 'portrait' }, VALUES);

  expect(design.fieldOverrides).toEqual({ serial: { fontSize: 9 } });
});

test('a moved field that a new frame would put over another returns to the composition', () => {
  const marginBox = { x: 0, y: 0.1, width: 0.06, height: 0.8 };
  const design = buildDesign({ fieldOverrides: { serial: { box: marginBox } } });

  expect(restyleDesign(design, { frameId: FRAME_ID.laurel }, VALUES).fieldOverrides).toEqual({});
});

test('an overlap that the user made survives a new frame', () => {
  const scene = layoutCertificate(buildDesign(), VALUES);
  const design = buildDesign({
    fieldOverrides: { serial: { box: toRelativeBox(scene.fields.body!.box, scene) } },
  });

  expect(restyleDesign(design, { frameId: FRAME_ID.guilloche }, VALUES).fieldOverrides).toHaveProperty(
    'serial.box',
  );
});

test('a dark palette resets a dark text colour', () => {
  const design = buildDesign({ fieldOverrides: { name: { color: '#111111' } } });

  expect(restyleDesign(design, { paletteId: 'onyx' }, VALUES).fieldOverrides).toEqual({});
});

test('a new palette keeps a text colour that is still legible', () => {
  const design = buildDesign({ fieldOverrides: { name: { color: '#B91C1C' } } });

  expect(restyleDesign(design, { paletteId: 'forest' }, VALUES).fieldOverrides).toEqual({
    name: { color: '#B91C1C' },
  });
});

test('a banner resets a title colour that is illegible on it', () => {
  const design = buildDesign({ fieldOverrides: { title: { color: '#111111' } } });

  expect(restyleDesign(design, { compositionId: 'bannerTitle' }, VALUES).fieldOverrides).toEqual({});
});

test('a field on a form follows the image to another paper size', () => {
  const background = {
    kind: 'image' as const,
    image: { path: 'images/form.jpg', width: 842, height: 595 },
    masks: [],
  };
  const design = buildDesign({
    background,
    fieldOverrides: { serial: { box: { x: 0, y: 0, width: 0.5, height: 0.1 } } },
  });

  const { box } = restyleDesign(design, { paper: 'letter' }, VALUES).fieldOverrides.serial!;

  // On US Letter the image is 792 by 559.7 points, which leaves 26.2 of 612 above it.
  expect(box).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0.0428, 3),
    width: expect.closeTo(0.5),
    height: expect.closeTo(0.0914, 3),
  });
});

test('white is not offered for text on light paper', () => {
  const design = buildDesign();

  expect(listTextColors(design, layoutCertificate(design, VALUES).fields.name!)).not.toContain('#FFFFFF');
});
