import type { Page } from '@playwright/test';
import type { Scene } from '../../src/rendering/scene';
import { buildPrintDocument } from './printDocument';

const GAP = 20;

/** Gives the pages of each row one height, and the widths with which they fill the sheet. */
function buildSheetCss(sceneRows: Scene[][], sheetWidth: number): string {
  const pageWidths = sceneRows.flatMap((scenes) => {
    const aspectRatios = scenes.map(({ width, height }) => width / height);
    const aspectRatioTotal = aspectRatios.reduce((total, aspectRatio) => total + aspectRatio);
    const rowHeight = (sheetWidth - GAP * (scenes.length + 1)) / aspectRatioTotal;
    return aspectRatios.map((aspectRatio) => Math.floor(aspectRatio * rowHeight));
  });
  return [
    `body{display:flex;flex-wrap:wrap;align-items:start;gap:${GAP}px;padding:${GAP}px;background:#E4E6F1}`,
    '.page{overflow:hidden;box-shadow:0 3px 12px #0F172A30}',
    ...pageWidths.map((width, index) => `.page:nth-child(${index + 1}){width:${width}px}`),
  ].join('');
}

/** Shows the print HTML of the scenes as rows of pages, for a full-page screenshot. */
export async function showContactSheet(page: Page, sceneRows: Scene[][], sheetWidth: number): Promise<void> {
  const scenes = sceneRows.flat();
  await page.setViewportSize({ width: sheetWidth, height: 200 });
  await page.setContent(buildPrintDocument(scenes));
  await page.addStyleTag({ content: buildSheetCss(sceneRows, sheetWidth) });
  await page.evaluate(() => document.fonts.ready);
}
