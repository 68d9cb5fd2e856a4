import type { Page } from '@playwright/test';
import { createTemplateDesign, findBuiltInTemplate } from '../src/catalog';
import { ORIENTATIONS, PAPERS, type FieldId } from '../src/domain/designOptions';
import type { Box } from '../src/domain/geometry';
import { layoutCertificate } from '../src/rendering/layoutCertificate';
import type { CertificateScene } from '../src/rendering/scene';
import { expect, openApp, printHtml, readPdfPageCount, readPdfText, test } from './support';
import { getInput, openTab } from './support/controls';
import { DEVICES } from './support/devices';
import { openNewCertificate } from './support/editor';
import { measureLines, type MeasuredLine } from './support/measureLines';
import { buildPrintDocument } from './support/printDocument';
import { TEXT_CASES, type TextCase } from './support/textCases';

const MEASURED_FIELD_IDS: FieldId[] = ['name', 'title', 'body', 'organization'];
/** This template sets the name in a script font. */
const DESIGN = createTemplateDesign(findBuiltInTemplate('achievement')!, 'en', 'a4');
const VALUES = {
  group: '',
  organization: 'Riverside Academy',
  date: '2027-03-15',
  signerName: '',
  serial: 'No. 2027-0001',
  extra: {},
};
// In points. Chromium rounds the top of a line to a whole pixel, and an SVG ascent and descent to whole points.
const TOLERANCES = { left: 1.5, right: 1.5, centerY: 2.5, fontSize: 0.2 };
/** 300 dpi on landscape A4. */
const PRINT_VIEWPORT = { width: 3508, height: 100 };

/** Returns the scene that the Editor shows for `textCase`. */
function layoutCase({ name, title, body }: TextCase): CertificateScene {
  return layoutCertificate({ ...DESIGN, wording: { ...DESIGN.wording, title, body } }, { ...VALUES, name });
}

async function typeCase(page: Page, { name, title, body }: TextCase): Promise<void> {
  await openTab(page, 'Wording');
  await getInput(page, 'Title').fill(title);
  await getInput(page, 'Body').fill(body);
  await openTab(page, 'Details');
  await getInput(page, 'Recipient name').fill(name);
}

function measureViewLines(page: Page, scene: CertificateScene, fieldId: FieldId): Promise<MeasuredLine[]> {
  const view = page.getByTestId('editor-viewport').getByTestId('certificate-view');
  return measureLines(view, `[data-testid="certificate-text-${fieldId}"]`, scene.width);
}

function measurePrintLines(page: Page, scene: CertificateScene, fieldId: FieldId): Promise<MeasuredLine[]> {
  return measureLines(page.locator('.page > svg'), `[data-field="${fieldId}"] text`, scene.width);
}

function expectLinesInsideBox(lines: MeasuredLine[], box: Box): void {
  expect(lines).not.toEqual([]);
  for (const { text, left, right, centerY, fontSize } of lines) {
    const horizontalOverflow = Math.max(box.x - left, right - (box.x + box.width));
    const verticalOverflow = Math.abs(centerY - (box.y + box.height / 2)) + (fontSize - box.height) / 2;
    expect.soft(horizontalOverflow, `horizontal overflow of "${text}"`).toBeLessThanOrEqual(0);
    expect.soft(verticalOverflow, `vertical overflow of "${text}"`).toBeLessThan(TOLERANCES.centerY);
  }
}

function expectEqualLines(viewLines: MeasuredLine[], printLines: MeasuredLine[]): void {
  expect(viewLines.map(({ text }) => text)).toEqual(printLines.map(({ text }) => text));
  viewLines.forEach((viewLine, lineIndex) => {
    for (const property of ['left', 'right', 'centerY', 'fontSize'] as const) {
      const difference = Math.abs(viewLine[property] - printLines[lineIndex][property]);
      expect
        .soft(difference, `difference in ${property} of "${viewLine.text}"`)
        .toBeLessThan(TOLERANCES[property]);
    }
  });
}

/** pdftotext infers spaces from glyph positions, and puts direction marks around RTL text. */
function removeSpacing(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, '');
}

// At this size a pixel of the Editor's canvas is about one point.
test.use({ viewport: DEVICES.tablet.viewport });

test('printed text stays inside its box', async ({ page }) => {
  for (const scene of TEXT_CASES.map(layoutCase)) {
    await page.setContent(buildPrintDocument([scene]));
    for (const fieldId of MEASURED_FIELD_IDS) {
      expectLinesInsideBox(await measurePrintLines(page, scene, fieldId), scene.fields[fieldId]!.box);
    }
  }
});

test('the Editor draws text inside its box, with the lines and positions of the print', async ({
  page,
  context,
}) => {
  test.slow();
  const printPage = await context.newPage();
  await printPage.setViewportSize(PRINT_VIEWPORT);
  await openApp(page);
  await openNewCertificate(page, 'Achievement');
  await getInput(page, 'Organization').fill(VALUES.organization);

  for (const textCase of TEXT_CASES) {
    await test.step(textCase.description, async () => {
      const scene = layoutCase(textCase);
      await printPage.setContent(buildPrintDocument([scene]));
      await typeCase(page, textCase);
      for (const fieldId of MEASURED_FIELD_IDS) {
        const viewLines = await measureViewLines(page, scene, fieldId);
        expectLinesInsideBox(viewLines, scene.fields[fieldId]!.box);
        expectEqualLines(viewLines, await measurePrintLines(printPage, scene, fieldId));
      }
    });
  }
});

for (const textCase of TEXT_CASES) {
  test(`the name reads back from the PDF with ${textCase.description}`, async ({ browser }) => {
    const scene = layoutCase(textCase);

    const pdf = await printHtml(browser, buildPrintDocument([scene]), { page: scene });

    expect(removeSpacing(readPdfText(pdf))).toContain(removeSpacing(textCase.name));
  });
}

for (const paper of PAPERS) {
  for (const orientation of ORIENTATIONS) {
    test(`a PDF on ${orientation} ${paper} paper has no blank page`, async ({ browser }) => {
      const scene = layoutCertificate({ ...DESIGN, paper, orientation }, { ...VALUES, name: 'Amara Okafor' });

      const pdf = await printHtml(browser, buildPrintDocument([scene, scene, scene]), { page: scene });

      expect(readPdfPageCount(pdf)).toBe(3);
    });
  }
}
