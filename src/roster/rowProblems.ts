import type { FieldMap } from '../domain/records';
import { UNPRINTABLE_CHARACTER } from './encodings';
import type { RosterRow, RosterTable, RowProblem } from './types';

/** UTF-8 that an earlier program read as Windows-1252: "JosÃ©", "Oâ€™Neil", "Ð˜Ð²Ð°Ð½". */
const MOJIBAKE = /[ÂÃÄÅÐÑ][\u00a1-\u00ba\u00bc-\u00bf]|â€/;
/** Excel writes "?" for each character that the code page of a CSV file lacks. */
const LOST_CHARACTERS = /\?[?\p{L}]/u;
const UNCLOSED_QUOTE = /^"[^"]*$/;
const SUMMARY_LABEL =
  /^(?:(?:grand |sub)?totals?|totale|totaal|totalt|summa|summe|gesamt|razem|celkem|összesen|σύνολο|итого|всего|разом|усього|toplam|المجموع|סה"כ|कुल|รวม|tổng cộng|jumlah|kabuuan|합계|총계|合計|合计|总计|總計)(?:\s*[:：].*|[\s\d]*)$/i;

/** Returns the rows that an unquoted delimiter has shifted, as in `Tom Reed, Jr.,4A` under two headers. */
export function findShiftedRows(
  table: RosterTable,
  dataRows: RosterRow[],
  headerRowNumber: number | null,
): Set<RosterRow> {
  const headerRow = table.rows.find((row) => row.rowNumber === headerRowNumber);
  if (!headerRow?.fieldCount || table.delimiter === 'tab') return new Set();
  const { fieldCount, cells: headers } = headerRow;
  const lastHeaderIndex = headers.findLastIndex((header) => header !== '');
  const longRows = dataRows.filter(
    (row) =>
      (row.fieldCount ?? 0) > fieldCount && row.cells.findLastIndex((cell) => cell !== '') > lastHeaderIndex,
  );
  // If most rows are longer, it is the header that lacks a cell.
  return new Set(longRows.length <= dataRows.length / 2 ? longRows : []);
}

/** Returns the sign that `row` was damaged or is no recipient. A row that the user has fixed is trusted. */
export function findDamage(row: RosterRow, { columns }: FieldMap, name: string): RowProblem | null {
  const usedCells = row.cells.filter((_, index) => columns[index]?.role !== 'ignored');
  const usedText = usedCells.join(' ');
  if (UNPRINTABLE_CHARACTER.test(usedText)) return 'garbledText';
  if (row.isFixed) return null;
  if (MOJIBAKE.test(usedText) || LOST_CHARACTERS.test(name)) return 'garbledText';
  if (usedCells.some((cell) => UNCLOSED_QUOTE.test(cell))) return 'unclosedQuote';
  // A name that is joined from two columns can have the count before the label.
  return SUMMARY_LABEL.test(name.replace(/^\d+ /, '')) ? 'summaryRow' : null;
}
