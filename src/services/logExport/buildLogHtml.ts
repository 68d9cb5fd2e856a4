// Pages are explicit, because WebKit does not repeat a table header when it breaks a table.
import type { Translator } from '../../i18n/translator';
import { escapeHtml } from '../../rendering/html/markup';
import { LOG_COLUMNS, type LogCell, type LogTable } from './logTable';

/** They fill 630 px. Landscape A4 has 708 px between its margins on Android, and about 664 px on iOS. */
export const ROWS_PER_PAGE = 20;

const FONT_SIZE = 11;
const LINE_HEIGHT = 1.2;
const CELL_HEIGHT = 27;
/** The width in px that one unit of column width has on the narrowest paper, less padding and wrapping loss. */
const COLUMN_UNIT_WIDTH = 4.2;
/** Estimated character widths in em, since system fonts cannot be measured. */
const CHARACTER_WIDTHS = { fullWidth: 1, uppercase: 0.85, other: 0.55 };
const FULL_WIDTH_CHARACTER = /[\u1100-\u11FF\u2E80-\uFFEF]/;
const STATUS_COLUMN_INDEX = LOG_COLUMNS.findIndex(({ headerKey }) => headerKey === 'log.status');
const TOTAL_COLUMN_WIDTH = LOG_COLUMNS.reduce((sum, { width }) => sum + width, 0);

const STYLE = `
body { margin: 0; color: #0F172A; font: ${FONT_SIZE}px/${LINE_HEIGHT} system-ui, sans-serif;
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page + .page { page-break-before: always; }
header { display: flex; align-items: baseline; height: 38px; white-space: nowrap; color: #475569; }
h1 { margin: 0; font-size: 20px; color: #0F172A; }
header p { flex: 1; margin: 0 14px; overflow: hidden; text-overflow: ellipsis; font-size: 13px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 0 6px; text-align: start; border-bottom: 1px solid #CBD5E1; }
th { background: #E0E7FF; color: #4338CA; }
table div { display: flex; align-items: center; height: ${CELL_HEIGHT}px; word-break: break-word; }
.scaled { justify-content: center; }
.scaled span { flex: none; }
.voided { color: #B91C1C; }`;

export function countPages(rowCount: number): number {
  return Math.ceil(rowCount / ROWS_PER_PAGE);
}

function getCharacterWidth(text: string): number {
  if (FULL_WIDTH_CHARACTER.test(text)) return CHARACTER_WIDTHS.fullWidth;
  return text === text.toUpperCase() ? CHARACTER_WIDTHS.uppercase : CHARACTER_WIDTHS.other;
}

/** Rows have a fixed height, so a text that needs more than the area of its cell is scaled down. */
function buildCellContent(text: string, columnWidth: number): string {
  const content = `<bdi>${escapeHtml(text)}</bdi>`;
  const textArea = text.length * getCharacterWidth(text) * LINE_HEIGHT * FONT_SIZE ** 2;
  const cellArea = columnWidth * COLUMN_UNIT_WIDTH * CELL_HEIGHT;
  if (textArea <= cellArea) return `<div>${content}</div>`;
  // Unlike `font-size`, a transform is not limited by the minimum font size of the Android WebView.
  const scale = Math.sqrt(cellArea / textArea);
  return `<div class="scaled"><span style="width:${100 / scale}%;transform:scale(${scale})">${content}</span></div>`;
}

function buildCells(tagName: 'th' | 'td', texts: string[]): string {
  return texts
    .map((text, index) => `<${tagName}>${buildCellContent(text, LOG_COLUMNS[index].width)}</${tagName}>`)
    .join('');
}

function buildRows({ t, formatDate }: Translator, rows: LogCell[][]): string[] {
  const voidedText = t('log.voided');
  return rows.map((cells) => {
    const texts = cells.map((cell) => (cell instanceof Date ? formatDate(cell, 'medium') : (cell ?? '')));
    const isVoided = texts[STATUS_COLUMN_INDEX] === voidedText;
    return `<tr${isVoided ? ' class="voided"' : ''}>${buildCells('td', texts)}</tr>`;
  });
}

function buildPage(
  { translator, description, rowCount }: LogTable,
  rows: LogCell[][],
  pageIndex: number,
): string {
  const { t } = translator;
  const pageLabel = t('log.export.page', { current: pageIndex + 1, total: countPages(rowCount) });
  const headerTexts = LOG_COLUMNS.map(({ headerKey }) => t(headerKey));
  return [
    `<section class="page"><header><h1>${escapeHtml(t('log.export.documentTitle'))}</h1>`,
    `<p>${escapeHtml(description)}</p>${escapeHtml(pageLabel)}</header><table>`,
    ...LOG_COLUMNS.map(({ width }) => `<col style="width:${(100 * width) / TOTAL_COLUMN_WIDTH}%">`),
    `<thead><tr>${buildCells('th', headerTexts)}</tr></thead><tbody>`,
    ...buildRows(translator, rows),
    '</tbody></table></section>',
  ].join('');
}

/** Returns the document for one chunk of `table`, whose pages are numbered from `firstPageIndex`. */
export function buildLogHtml(table: LogTable, rows: LogCell[][], firstPageIndex: number): string {
  const { language, direction } = table.translator;
  const pages = Array.from({ length: countPages(rows.length) }, (_, index) =>
    buildPage(table, rows.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE), firstPageIndex + index),
  );
  const head = `<head><meta charset="utf-8"><style>${STYLE}</style></head>`;
  return `<!DOCTYPE html><html lang="${language}" dir="${direction}">${head}<body>${pages.join('')}</body></html>`;
}
