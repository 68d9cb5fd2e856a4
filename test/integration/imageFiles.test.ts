import { insertDesign } from '../../src/db/designRepository';
import { buildDesignImagesQuery, listReferencedImagePaths } from '../../src/db/imageReferenceRepository';
import { insertRow } from '../../src/db/rows';
import { ASSET_KINDS } from '../../src/domain/assets';
import { saveAsset } from '../../src/services/assetLibrary';
import { createCustomTemplate } from '../../src/services/templates/customTemplates';
import { importImage } from '../../src/services/images/importImage';
import { runStartupMaintenance } from '../../src/services/startupMaintenance';
import { buildDesignWithAsset, buildImageArtwork } from '../support/assetFactories';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign } from '../support/factories';
import { listCachePaths } from '../support/filePaths';
import { buildImageBytes } from '../support/imageBytes';
import { TEST_TIME } from '../support/testTime';

const MAX_EDGE_LENGTH = 100;
const PNG_BYTES = buildImageBytes('png', { width: 400, height: 200 });

let context: TestContext;

function importPhoto(bytes: Uint8Array) {
  context.photoPicker.queuePhoto(bytes);
  return importImage(context, 'photos', MAX_EDGE_LENGTH);
}

function listStoredImages(): string[] {
  return context.fileStore.listNames(context.fileStore.getDocumentUri('images'));
}

beforeEach(() => {
  context = createTestContext();
});

describe('importImage', () => {
  test.each(['png', 'jpg'] as const)(
    'stores %s content in that format, whatever the file is named',
    async (format) => {
      const image = await importPhoto(buildImageBytes(format, { width: 40, height: 20 }));

      expect(image?.path).toMatch(new RegExp(`^images/\\w+\\.${format}$`));
    },
  );

  test('shrinks a file from another app to maxEdgeLength', async () => {
    context.documentPicker.queueDocument('logo.png', PNG_BYTES);

    expect(await importImage(context, 'files', MAX_EDGE_LENGTH)).toMatchObject({ width: 100, height: 50 });
  });

  test('accepts exactly 64 megapixels', async () => {
    expect(await importPhoto(buildImageBytes('png', { width: 8000, height: 8000 }))).toMatchObject({
      width: 100,
    });
  });

  test('refuses more than 64 megapixels before decoding', async () => {
    await expect(importPhoto(buildImageBytes('png', { width: 8001, height: 8000 }))).rejects.toMatchObject({
      code: 'imageTooLarge',
      values: { limit: 64 },
    });
    expect(context.imageProcessor.edits).toEqual([]);
  });

  test.each([
    ['an empty file', new Uint8Array()],
    ['a text file', Buffer.from('Name,Class')],
    ['a truncated header', PNG_BYTES.slice(0, 18)],
  ])('refuses %s as unreadable', async (_, bytes) => {
    await expect(importPhoto(bytes)).rejects.toMatchObject({ code: 'imageUnreadable' });
  });

  test('leaves no temporary file after a success', async () => {
    await importPhoto(PNG_BYTES);

    expect(listCachePaths(context)).toEqual([]);
  });

  test('leaves no file after a failed write', async () => {
    context.fileStore.failNextWrite(/documents\/images/);

    await expect(importPhoto(PNG_BYTES)).rejects.toMatchObject({ code: 'diskFull' });

    expect([...listCachePaths(context), ...listStoredImages()]).toEqual([]);
  });

  test('resolves to null on cancellation', async () => {
    context.photoPicker.queueResult({ status: 'cancelled' });

    expect(await importImage(context, 'photos', MAX_EDGE_LENGTH)).toBeNull();
  });

  test.each([
    ['denied', 'cameraAccessDenied'],
    ['unavailable', 'scannerUnavailable'],
  ] as const)('reports the scanner status %s as %s', async (status, code) => {
    context.scanner.queueResult({ status });

    await expect(importImage(context, 'scanner', MAX_EDGE_LENGTH)).rejects.toMatchObject({ code });
  });
});

describe('listReferencedImagePaths', () => {
  const artwork = buildImageArtwork('images/used.png');
  const formDesign = buildDesign({ background: { kind: 'image', image: artwork.image, masks: [] } });

  test.each([
    ['a library asset', () => saveAsset(context.database, { kind: 'logo', artwork }, TEST_TIME)],
    [
      'a template',
      () => createCustomTemplate(context.database, { name: 'Form', design: formDesign }, TEST_TIME),
    ],
    [
      'a draft',
      () =>
        insertRow(context.database, 'drafts', {
          id: 'draft',
          content: JSON.stringify({ design: formDesign }),
        }),
    ],
    ['the background of a design', () => insertDesign(context.database, formDesign)],
  ])('finds the image of %s', (_, insertRecord) => {
    insertRecord();

    expect(listReferencedImagePaths(context.database)).toEqual(['images/used.png']);
  });

  test.each(ASSET_KINDS)('finds the image in the %s slot of a design', (kind) => {
    insertDesign(context.database, buildDesignWithAsset(kind, artwork));

    expect(listReferencedImagePaths(context.database)).toEqual(['images/used.png']);
  });

  test('reads designs through the index, without a call of json_extract', () => {
    const opcodes = context.database
      .selectRows<{ opcode: string }>(`EXPLAIN ${buildDesignImagesQuery('main')}`)
      .map(({ opcode }) => opcode);

    expect(opcodes).not.toContain('Function');
  });
});

describe('start-up maintenance', () => {
  test('deletes an unreferenced image of an earlier launch', async () => {
    context.fileStore.writeBytes(context.fileStore.getDocumentUri('images/unused.png'), PNG_BYTES);

    await runStartupMaintenance(context);

    expect(listStoredImages()).toEqual([]);
  });

  test('keeps an image that was stored during this launch', async () => {
    await importPhoto(PNG_BYTES);

    await runStartupMaintenance(context);

    expect(listStoredImages()).toHaveLength(1);
  });
});
