import type { ColumnRole, FieldMap, RecipientFields } from '../domain/records';
import { isNameRole } from './columnRoles';
import { getColumnLabel } from './grid';
import { applyFieldMap, suggestRosterMapping } from './mapping';
import { buildRosterTable } from './readRoster';
import { applyRowFixes } from './rowFixes';
import type { DraftRoster, LoadedRoster, TableOptions } from './types';
import { validateRoster } from './validateRoster';

const OPTIONAL_FIELDS = ['group', 'organization', 'phone'] as const;

/** Matches the columns of `loaded`, following `fieldMap` if an earlier batch supplies one. Throws `empty`. */
export function createDraftRoster(
  loaded: LoadedRoster,
  fieldMap: FieldMap | null,
  options: TableOptions = {},
): DraftRoster {
  const table = buildRosterTable(loaded.content, options);
  const mapping = fieldMap ? applyFieldMap(table, fieldMap) : suggestRosterMapping(table);
  return { ...loaded, sheetName: table.sheetName, delimiter: table.delimiter, mapping, fixes: {} };
}

export function listDraftRecipients(roster: DraftRoster): RecipientFields[] {
  const table = applyRowFixes(buildRosterTable(roster.content, roster), roster.fixes);
  return validateRoster(table, roster.mapping).recipients;
}

function getStoredHeader(fieldMap: FieldMap | null, role: ColumnRole): string {
  const columns = fieldMap?.columns.filter((column) =>
    role === 'name' ? isNameRole(column.role) : column.role === role,
  );
  return columns?.map(({ header }) => header).join(' + ') ?? '';
}

/** Turns the recipients of an earlier batch back into a table, under the headers that it was imported with. */
export function createRosterFromRecipients(
  batchTitle: string,
  recipients: RecipientFields[],
  fieldMap: FieldMap | null,
): DraftRoster {
  const fields = [
    'name' as const,
    ...OPTIONAL_FIELDS.filter((field) => recipients.some((recipient) => recipient[field])),
  ];
  const extraNames = [...new Set(recipients.flatMap(({ extra }) => Object.keys(extra)))];
  const columns: FieldMap['columns'] = [
    ...fields.map((role, index) => ({
      header: getStoredHeader(fieldMap, role) || getColumnLabel(index),
      role,
    })),
    ...extraNames.map((header) => ({ header, role: 'extra' as const })),
  ];
  const headerRow = { rowNumber: 1, cells: columns.map(({ header }) => header) };
  const dataRows = recipients.map((recipient, index) => ({
    rowNumber: index + 2,
    cells: [
      ...fields.map((field) => recipient[field] ?? ''),
      ...extraNames.map((name) => recipient.extra[name] ?? ''),
    ],
    isFixed: true,
  }));
  const sheet = {
    name: batchTitle,
    columnLabels: columns.map((_, index) => getColumnLabel(index)),
    rows: [headerRow, ...dataRows],
  };
  return {
    origin: 'batch',
    sourceName: batchTitle,
    content: { kind: 'workbook', sheets: [sheet] },
    sheetName: batchTitle,
    delimiter: null,
    mapping: {
      headerRowNumber: headerRow.rowNumber,
      columns,
      isLastNameFirst: fieldMap?.isLastNameFirst ?? false,
    },
    fixes: {},
  };
}
