import type { Size } from '../../src/domain/geometry';
import { rotateCrop } from '../../src/domain/imageCrop';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import { createFormTemplate, cropFormImage } from '../../src/services/formTemplates';
import { issueCertificate } from '../../src/services/issueCertificate';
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
