/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { readFile } from 'node:fs/promises';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { CertificateDesign } from '../../src/domain/design';
import { printBatch } from '../../src/services/batchExport/exportBatch';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { buildDesign, buildRecipient, insertReadyBatch } from '../support/factories';
import { buildImageBytes } from '../support/imageBytes';

let context: TestContext;

// In Node this library expects the built-in TextDecoder, so it is evaluated before the replacement.
require('@exodus/bytes/encoding-lite.js');
// This is the TextDecoder that Expo installs on a phone.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label = 'utf-8', options?: TextDecoderOptions) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`label must be utf-8, received ${label}`);
    super(label, options);
  }
};

beforeEach(() => {
  context = createTestContext();
  context.assetReader.readAssetBase64 = (moduleId) => readFile(String(moduleId), 'base64');
});

/** Returns the back end that made each page of the merged PDF. The fake printer marks its pages. */
async function listPageSources(
  names: string[],
  design: CertificateDesign = buildDesign(),
): Promise<string[]> {
  const { batch } = insertReadyBatch(
    context.database,
    names.map((name) => buildRecipient({ name })),
    { design },
  );
  await printBatch(context, { batchId: batch.id, scope: { kind: 'all' }, isPaperPreprinted: false });
  const pdf = await PDFDocument.load(context.printer.printDialogs[0].bytes);
  return pdf.getPages().map(({ node }) => (node.has(PDFName.of('SourceText')) ? 'printed' : 'drawn'));
}

test.each([
  ['Amara Okafor', 'drawn'],
  ['Siân Łukasz Nguyễn', 'drawn'],
  ['Юлия Щербакова', 'drawn'],
  ['محمد عبد الله', 'printed'],
  ['Kim น้ำทิพย์', 'printed'],
  ['김민준', 'printed'],
  ['Ada 🎉', 'printed'],
])('the page of %s is %s', async (name, expectedSource) => {
  expect(await listPageSources([name])).toEqual([expectedSource]);
});

test('a mixed batch keeps its order and makes one print call', async () => {
  expect(await listPageSources(['김민준', 'Ben Carter', 'محمد', 'Chloé'])).toEqual([
    'printed',
    'drawn',
    'printed',
    'drawn',
  ]);
  expect(context.printer.printJobs).toHaveLength(1);
});

test.each([
  ['a JPG', 'jpg', 'drawn'],
  ['a palette PNG', 'png', 'printed'],
] as const)('a page with %s (%s) is %s', async (_, format, expectedSource) => {
  const image = { path: `images/form.${format}`, width: 80, height: 56 };
  context.fileStore.writeBytes(context.fileStore.getDocumentUri(image.path), buildImageBytes(format, image));
  const design = buildDesign({ background: { kind: 'image', image, masks: [] } });

  expect(await listPageSources(['Ben Carter'], design)).toEqual([expectedSource]);
});
