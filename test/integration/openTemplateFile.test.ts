import fc from 'fast-check';
import { designSchema } from '../../src/domain/designSchema';
import { layoutCertificate } from '../../src/rendering/layoutCertificate';
import { openTemplateFile } from '../../src/services/templateFile/openTemplateFile';
import { createTestContext } from '../support/createTestContext';
import { buildValues } from '../support/factories';
import { buildImageBytes } from '../support/imageBytes';
import { openTemplateContent, readTemplateFixture } from '../support/templateFiles';

const FRAME_FILE = readTemplateFixture('version1-frame');
const FORM_FILE = readTemplateFixture('version1-form');

function replaceImage(content) {
  return FORM_FILE.replace(/"jpegBase64":"[^"]*"/, `"jpegBase64":"${content}"`);
}

test('the version 1 fixture with a frame opens whole', async () => {
  const { name, design } = await openTemplateContent(createTestContext(), FRAME_FILE);

  expect(name).toBe('Parish baptism');
  expect(design).toMatchObject({
    frameId: 10,
    emblemId: 'cross',
    wording: { subtitle: 'A child of God’s family' },
    fieldOverrides: { name: { fontSize: 48, color: '#7A1F2B' } },
    slots: { seal: { box: { x: 0.43, y: 0.76, width: 0.14, height: 0.1 }, asset: null } },
  });
});

test('the version 1 fixture with a form opens with its image stored', async () => {
  const context = createTestContext();

  const { image } = (await openTemplateContent(context, FORM_FILE)).design.background;

  expect(image).toMatchObject({ width: 210, height: 297 });
  expect(context.fileStore.hasFile(context.fileStore.getDocumentUri(image.path))).toBe(true);
});

test('opening a file from the iOS inbox empties the inbox, which cannot be deleted', async () => {
  const context = createTestContext();
  const { fileStore } = context;
  const inboxUri = fileStore.getDocumentUri('Inbox');
  const uri = fileStore.getDocumentUri('Inbox/Parish baptism.cftemplate');
  fileStore.writeBytes(uri, Buffer.from(FRAME_FILE));
  jest.spyOn(fileStore, 'deleteDirectory').mockImplementation((directoryUri) => {
    if (directoryUri === inboxUri) throw new Error('Operation not permitted');
  });

  await openTemplateFile(context, { uri });

  expect(fileStore.listNames(inboxUri)).toEqual([]);
});

test('a hidden title takes the name of the template', async () => {
  const { design } = await openTemplateContent(createTestContext(), FORM_FILE);

  expect(design.wording.title).toBe('Scanned baptism form');
});

test.each([
  ['a byte order mark', `\ufeff${FRAME_FILE}`],
  ['indentation and CRLF', JSON.stringify(JSON.parse(FRAME_FILE), null, 2).replaceAll('\n', '\r\n')],
  ['UTF-16', Buffer.from(`\ufeff${FRAME_FILE}`, 'utf16le')],
])('a file saved with %s opens as the same template', async (_, content) => {
  const context = createTestContext();

  expect(await openTemplateContent(context, content)).toEqual(await openTemplateContent(context, FRAME_FILE));
});

test.each([
  ['an empty file', '', 'templateDamaged'],
  ['a truncated file', FRAME_FILE.slice(0, 300), 'templateDamaged'],
  ['a file in Latin-1', Buffer.from(FRAME_FILE.replace('’', 'é'), 'latin1'), 'templateDamaged'],
  ['a PNG', buildImageBytes('png', { width: 8, height: 8 }), 'templateUnrelated'],
  ['other JSON', '{"name":"Award"}', 'templateUnrelated'],
  ['version 2', '{"format":"conferra-template","version":2}', 'templateNewerVersion'],
  ['markup in a colour', FRAME_FILE.replace('#7A1F2B', '#000\\"/><script>'), 'templateDamaged'],
  ['an unknown font', FRAME_FILE.replace('greatVibes', 'url(font.ttf)'), 'templateDamaged'],
  ['a coordinate far off the page', FRAME_FILE.replace('0.43', '1e9'), 'templateDamaged'],
  ['wording over the limit', FRAME_FILE.replace('Pastor', 'a'.repeat(4001)), 'templateDamaged'],
  ['a URI as the image', replaceImage('file:///images/seal.png'), 'templateDamaged'],
  ['an image without a frame header', replaceImage('/9j/AAAA'), 'templateDamaged'],
  [
    'an image of 81 megapixels',
    replaceImage(Buffer.from(buildImageBytes('jpg', { width: 9000, height: 9000 })).toString('base64')),
    'templateDamaged',
  ],
])('%s is refused and stores no file', async (_, content, code) => {
  const context = createTestContext();

  await expect(openTemplateContent(context, content)).rejects.toMatchObject({ code });
  expect(context.fileStore.listFilePaths(context.fileStore.getDocumentUri(''))).toEqual([]);
});

test('a file over 25 MB is refused before it is read', async () => {
  const file = { uri: 'content://absent', size: 25 * 1024 * 1024 + 1 };

  await expect(openTemplateFile(createTestContext(), file)).rejects.toMatchObject({
    code: 'templateTooLarge',
    values: { limit: 25 },
  });
});

test('a mutated file opens as a valid design or is refused with a template error', async () => {
  const context = createTestContext();
  const fileArbitrary = fc.constantFrom(FRAME_FILE, FORM_FILE);
  const splicedFiles = fc
    .tuple(fileArbitrary, fc.nat(1200), fc.nat(4), fc.string({ maxLength: 3 }))
    .map(([text, start, length, insertion]) => text.slice(0, start) + insertion + text.slice(start + length));
  const retypedFiles = fc
    .tuple(fileArbitrary, fc.nat(48), fc.jsonValue({ maxDepth: 1 }))
    .map(([text, targetIndex, newValue]) => {
      let valueIndex = 0;
      return JSON.stringify(
        JSON.parse(text, (_, value) => (valueIndex++ === targetIndex ? newValue : value)),
      );
    });

  await fc.assert(
    fc.asyncProperty(fc.oneof(splicedFiles, retypedFiles), async (text) => {
      const outcome = await openTemplateContent(context, text).then(
        ({ design }) => layoutCertificate(designSchema.parse(design), buildValues()) && 'opened',
        (error) => error.code,
      );

      expect(['opened', 'templateDamaged', 'templateUnrelated', 'templateNewerVersion']).toContain(outcome);
    }),
    { seed: 1, numRuns: 400 },
  );
});
