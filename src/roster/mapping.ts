import type { FieldMap } from '../domain/records';
import { normalizeLine } from '../domain/text';
import { sampleColumn } from './columnContent';
import { isNameRole, setColumnRole } from './columnRoles';
import { listDataRows } from './grid';
import { findHeaderRowNumber, HEADER_SEARCH_ROW_COUNT } from './headerRow';
import { isLeadingLastNameHeader, normalizeHeader } from './matchHeader';
import { suggestRoles } from './suggestRoles';
import type { RosterGrid, RosterMapping } from './types';

/** Returns a distinct placeholder name for each column. A column without a header is named by its letter. */
function listColumnNames(headers: string[], columnLabels: string[]): string[] {
  const names = new Set<string>();
  headers.forEach((header, index) => {
    const baseName = normalizeLine(header.replace(/[{}]/g, '')) || columnLabels[index];
    let name = baseName;
    for (let count = 2; names.has(name); count += 1) name = `${baseName} ${count}`;
    names.add(name);
  });
  return [...names];
}

/** Matches the columns of `table`. Pass `headerRowNumber` to use a header row that the user chose, or null for none. */
export function suggestRosterMapping(
  table: RosterGrid,
  headerRowNumber: number | null = findHeaderRowNumber(table),
): RosterMapping {
  const headers =
    table.rows.find((row) => row.rowNumber === headerRowNumber)?.cells ?? table.columnLabels.map(() => '');
  const dataRows = listDataRows(table, headerRowNumber);
  const roles = suggestRoles(
    headers.map((header, index) => ({ header, cells: sampleColumn(dataRows, index) })),
  );
  const columns = listColumnNames(headers, table.columnLabels).map((header, index) => ({
    header,
    role: roles[index],
  }));
  const isLastNameFirst = columns.some(
    ({ header, role }) => role === 'lastName' && isLeadingLastNameHeader(header),
  );
  return { headerRowNumber, columns, isLastNameFirst };
}

/** Ignores case, accents and punctuation, unless the header is only punctuation, as "#" is. */
function getHeaderKey(header: string): string {
  return normalizeHeader(header) || header;
}

function findStoredHeaderRowNumber(table: RosterGrid, fieldMap: FieldMap): number | null {
  const nameKeys = fieldMap.columns
    .filter(({ header, role }) => isNameRole(role) && !table.columnLabels.includes(header))
    .map(({ header }) => getHeaderKey(header));
  const rows = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  return (
    rows.find((row) => row.cells.some((cell) => nameKeys.includes(getHeaderKey(cell))))?.rowNumber ?? null
  );
}

/** Gives each column the role that its header had in `fieldMap`, at any index. New columns keep their suggestion. */
export function applyFieldMap(table: RosterGrid, fieldMap: FieldMap): RosterMapping {
  let mapping = suggestRosterMapping(
    table,
    findHeaderRowNumber(table) ?? findStoredHeaderRowNumber(table, fieldMap),
  );
  // Without headers, columns are matched by letter, which holds only for a table of the same width.
  if (mapping.headerRowNumber === null && mapping.columns.length !== fieldMap.columns.length) return mapping;
  const headers = mapping.columns.map(({ header }) => header);
  const keys = headers.map(getHeaderKey);
  const matchedIndexes = new Set<number>();
  for (const stored of fieldMap.columns) {
    const index = headers.includes(stored.header)
      ? headers.indexOf(stored.header)
      : keys.indexOf(getHeaderKey(stored.header));
    if (index < 0 || matchedIndexes.has(index)) continue;
    matchedIndexes.add(index);
    mapping = setColumnRole(mapping, index, stored.role);
    // The wording refers to the column by its stored spelling.
    mapping.columns[index] = stored;
    if (stored.role === 'lastName') mapping.isLastNameFirst = fieldMap.isLastNameFirst;
  }
  return mapping;
}
