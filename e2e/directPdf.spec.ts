import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getFaceFilePath } from '../scripts/faceFiles';
import { BUILT_IN_TEMPLATES, createTemplateDesign } from '../src/catalog';
import type { AssetArtwork } from '../src/domain/assets';
import type { CertificateDesign, Slot } from '../src/domain/design';
import { FRAME_ID } from '../src/domain/designOptions';
import { layoutCertificate } from '../src/rendering/layoutCertificate';
import { createPageDrawer } from '../src/rendering/pdf/drawPdfPage';
import { createImageObject } from '../src/rendering/pdf/imageObjects';
import { createTextShaper, type TextShaper } from '../src/rendering/pdf/shapeText';
import type { Scene } from '../src/rendering/scene';
import { writeSinglePagePdf } from '../src/services/pdf/assemblePdf';
import { createFakeFileStore } from '../test/fakes/fakeFileStore';
import { buildDesign, buildValues } from '../test/support/factories';
import { expect, printHtml, readPdfText, test } from './support';
import { createPhoto, measureImageDifference, rasterizePdfPage } from './support/exportedImages';
import { buildPrintDocument } from './support/printDocument';

const MAX_DIFFERENCE = 1.5;
const LOGO = { path: 'logo.png', width: 400, height: 400 };
const PHOTO = { path: 'photo.jpg', width: 42, height: 30 };

function buildSlot(artwork: AssetArtwork): Slot {
  return { box: null, asset: { id: 'asset', artwork } };
}

// US Letter is a whole number of CSS pixels. On A4, Chromium rounds the page size and scales the drawing.
const DESIGNS: Record<string, CertificateDesign> = {
  'a seal, a signature and a transparent logo': buildDesign({
    paper: 'letter',
    slots: {
      seal: buildSlot({
        kind: 'seal',
        shape: 'round',
        lines: ['Riverside', '2027', 'Academy'],
        color: '#B91C1C',
        border: 'scalloped',
      }),
      signature: buildSlot({
        kind: 'ink',
        width: 100,
        height: 40,
        pathData: 'M0 30Q25 -10 50 20T100 10v4Q75 54 50 24T0 34Z',
        color: '#1E3A8A',
      }),
      logo: buildSlot({ kind: 'image', image: LOGO }),
    },
  }),
  'a JPG form': buildDesign({ paper: 'letter', background: { kind: 'image', image: PHOTO, masks: [] } }),
};
for (const [frameName, frameId] of Object.entries(FRAME_ID)) {
  const designs = BUILT_IN_TEMPLATES.map((template) => createTemplateDesign(template, 'en', 'letter'));
  DESIGNS[`the ${frameName} frame`] = designs.filter((design) => design.frameId === frameId)[0];
}

const shapers: Record<string, TextShaper> = {};

async function drawPdf(scene: Scene, imagesByPath: Record<string, Buffer> = {}): Promise<Uint8Array> {
  const drawPage = createPageDrawer({
    loadShaper: async (faceId) =>
      (shapers[faceId] ??= createTextShaper(readFileSync(getFaceFilePath(faceId)))),
    loadImage: (imagePath) => createImageObject(imagesByPath[imagePath]),
  });
  const drawnPage = await drawPage(scene);
  if (!drawnPage) throw new Error('scene must not need the print engine');
  const fileStore = createFakeFileStore();
  await writeSinglePagePdf(fileStore, [drawnPage], fileStore.getCacheUri('drawn.pdf'));
  return fileStore.readBytes(fileStore.getCacheUri('drawn.pdf'));
}

for (const [description, design] of Object.entries(DESIGNS)) {
  test(`a drawn PDF with ${description} looks like the printed one`, async ({ browser, page }) => {
    const imagesByPath = {
      [LOGO.path]: readFileSync(path.join(__dirname, '../test/fixtures/images/transparent-logo.png')),
      [PHOTO.path]: await createPhoto(page, PHOTO),
    };
    const scene = layoutCertificate(design, buildValues());
    const printedPdf = await printHtml(browser, buildPrintDocument([scene], imagesByPath), { page: scene });

    const drawnImage = rasterizePdfPage(await drawPdf(scene, imagesByPath), 1);

    const printedImage = rasterizePdfPage(printedPdf, 1);
    writeFileSync(test.info().outputPath('drawn.png'), drawnImage);
    writeFileSync(test.info().outputPath('printed.png'), printedImage);
    expect(await measureImageDifference(page, drawnImage, printedImage)).toBeLessThan(MAX_DIFFERENCE);
  });
}

for (const name of [
  'Siân Łukasz Nguyễn ŵ',
  'O’Brien & <Co> (Jr)',
  'Griffin Duffield',
  'Юлия Щербакова',
  'Σοφία Παπαδάκη',
]) {
  test(`a drawn PDF gives back the name ${name}`, async () => {
    const pdf = await drawPdf(layoutCertificate(buildDesign(), buildValues({ name })));

    expect(readPdfText(pdf).replaceAll(' ', '')).toContain(name.replaceAll(' ', ''));
  });
}

test('Poppler renders a drawn PDF without a warning', async () => {
  const pdf = await drawPdf(layoutCertificate(DESIGNS['the guilloche frame'], buildValues()));

  expect(String(spawnSync('pdftoppm', ['-r', '20', '-'], { input: pdf }).stderr)).toBe('');
});
