// Pages are explicit, because WebKit does not repeat a table header when it breaks a table.
import { escapeHtml } from '../../rendering/html/markup';
import { LOG_COLUMNS, type LogCell, type LogTable } from './logTable';

/** They fill 630 px. Landscape A4 has 708 px between its margins on Android, and about 664 px on iOS. */
export const ROWS_PER_PAGE = 20;

const FONT_SIZE = 11;
const LINE_HEIGHT = 1.2;
const CELL_HEIGHT = 27;
/** The width in px that one unit of column width has on the narrowest paper, less padding and wrapping loss. */
const COLUMN_UNIT_WIDTH = 4.2;
const NARROW_CHARACTER_EMS = 0.62;
/** Hangul, CJK and the scripts between them, which are taken to be 1 em wide. */
const WIDE_CHARACTER = /[\u1100-\u11FF\u2E80-\uFFEF]/;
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
table div { display: flex; align-items: center; height: ${CELL_HEIGHT}px; word-break: break-word; }`;

export function countPages(rowCount: number): number {
  return Math.ceil(rowCount / ROWS_PER_PAGE);
}

/** Rows have a fixed height, so a text that needs more than the area of its cell gets a smaller font. */
function getFontSize(text: string, columnWidth: number): number {
  const textWidthInEms = text.length * (WIDE_CHARACTER.test(text) ? 1 : NARROW_CHARACTER_EMS);
  const cellArea = columnWidth * COLUMN_UNIT_WIDTH * CELL_HEIGHT;
  return Math.min(FONT_SIZE, Math.sqrt(cellArea / (textWidthInEms * LINE_HEIGHT)));
}

function buildRow(tagName: 'th' | 'td', texts: string[]): string {
  const cells = texts.map((text, columnIndex) => {
    const fontSize = getFontSize(text, LOG_COLUMNS[columnIndex].width);
    const style = fontSize < FONT_SIZE ? ` style="font-size:${fontSize.toFixed(1)}px"` : '';
    return `<${tagName}><div${style}><bdi>${escapeHtml(text)}</bdi></div></${tagName}>`;
  });
  return `<tr>${cells.join('')}</tr>`;
}

function buildPage(
  { translator, description, rowCount }: LogTable,
  rows: LogCell[][],
  pageIndex: number,
): string {
  const { t, formatDate } = translator;
  const formatCell = (cell: LogCell): string =>
    cell instanceof Date ? formatDate(cell, 'medium') : (cell ?? '');
  const pageLabel = t('log.export.page', { current: pageIndex + 1, total: countPages(rowCount) });
  const headerTexts = LOG_COLUMNS.map(({ headerKey }) => t(headerKey));
  return [
    `<section class="page"><header><h1>${escapeHtml(t('log.export.documentTitle'))}</h1>`,
    `<p>${escapeHtml(description)}</p>${escapeHtml(pageLabel)}</header><table>`,
    ...LOG_COLUMNS.map(({ width }) => `<col style="width:${(100 * width) / TOTAL_COLUMN_WIDTH}%">`),
    `<thead>${buildRow('th', headerTexts)}</thead><tbody>`,
    ...rows.map((cells) => buildRow('td', cells.map(formatCell))),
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
