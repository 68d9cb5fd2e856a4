import type { Size } from '../../src/domain/geometry';
import { FULL_IMAGE_CROP, remapMasks, rotateCrop, type ImageCrop } from '../../src/domain/imageCrop';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import { createFormTemplate, cropFormImage } from '../../src/services/templates/formTemplates';
import { issueCertificate } from '../../src/services/certificate/issueCertificate';
import { createTestContext } from '../support/createTestContext';
import { createTestDatabase } from '../support/createTestDatabase';
import { buildDraft, buildValues } from '../support/factories';
import { buildImageBytes } from '../support/imageBytes';
import { TEST_TIME } from '../support/testTime';

function createFormDesign(size: Size = { width: 1400, height: 1000 }) {
  const image = { path: 'images/form.jpg', ...size };
  return createFormTemplate(
    createTestDatabase(),
    { name: 'Merit award', image, masks: [], language: 'en', paper: 'a4' },
    TEST_TIME,
  ).design;
}

test.each([
  [1400, 1000, 'landscape'],
  [1000, 1400, 'portrait'],
])('a form of %d by %d pixels is %s', (width, height, orientation) => {
  expect(createFormDesign({ width, height }).orientation).toBe(orientation);
});

test('a new form draws only the fields that paper forms leave blank', () => {
  expect(Object.keys(layoutCertificate(createFormDesign(), buildValues()).fields).sort()).toEqual([
    'date',
    'name',
    'serial',
  ]);
});

test('a certificate from a form has the name of the form as its title', () => {
  const certificate = issueCertificate(
    createTestDatabase(),
    buildDraft({ design: createFormDesign() }),
    TEST_TIME,
  );

  expect(certificate.docTitle).toBe('Merit award');
});

test('rotateCrop moves a box from the top left corner to the top right corner', () => {
  expect(rotateCrop({ rotation: 270, box: { x: 0, y: 0, width: 0.5, height: 0.25 } })).toEqual({
    rotation: 0,
    box: { x: 0.75, y: 0, width: 0.25, height: 0.5 },
  });
});

describe('remapMasks', () => {
  const LEFT_HALF: ImageCrop = { rotation: 0, box: { x: 0, y: 0, width: 0.5, height: 1 } };
  const remapBoxes = (x: number, oldCrop: ImageCrop, newCrop: ImageCrop) =>
    remapMasks([{ box: { x, y: 0, width: 0.25, height: 0.5 }, color: '#FFFFFF' }], oldCrop, newCrop).map(
      ({ box }) => box,
    );

  test('keeps a mask on its pixels in a wider crop', () => {
    expect(remapBoxes(0.5, LEFT_HALF, FULL_IMAGE_CROP)).toEqual([
      { x: 0.25, y: 0, width: 0.125, height: 0.5 },
    ]);
  });

  test('rotates a mask with the image', () => {
    expect(remapBoxes(0, LEFT_HALF, rotateCrop(LEFT_HALF))).toEqual([
      { x: 0.5, y: 0, width: 0.5, height: 0.25 },
    ]);
  });

  test('clips a mask at the edge of the new crop', () => {
    expect(remapBoxes(0.375, FULL_IMAGE_CROP, LEFT_HALF)).toEqual([
      { x: 0.75, y: 0, width: 0.25, height: 0.5 },
    ]);
  });

  test('drops a mask outside the new crop', () => {
    expect(remapBoxes(0.75, FULL_IMAGE_CROP, LEFT_HALF)).toEqual([]);
  });
});

test('cropFormImage crops the rotated image and keeps a PNG as PNG', async () => {
  const context = createTestContext();
  const source = { path: 'images/source.png', width: 400, height: 200 };
  context.fileStore.writeBytes(context.fileStore.getDocumentUri(source.path), buildImageBytes('png', source));

  const image = await cropFormImage(context, source, {
    rotation: 90,
    box: { x: 0, y: 0, width: 0.5, height: 1 },
  });

  expect(image).toEqual({ path: expect.stringMatching(/\.png$/), width: 100, height: 400 });
});
