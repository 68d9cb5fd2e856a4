import { parsePhone } from '../domain/phone';
import { findNameProblem } from '../domain/recipientName';
import type { ColumnRole, FieldMap, RecipientFields } from '../domain/records';
import { normalizeLine } from '../domain/text';
import { listDataRows } from './grid';
import { findDamage, findShiftedRows } from './rowProblems';
import type { RosterMapping, RosterRow, RosterTable, RosterValidation, RowProblem } from './types';

/** Kana, Han and Hangul names are written without a space after the family name. */
const UNSPACED_NAME = /^[\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff]+$/;

function getRoleText(cells: string[], { columns }: FieldMap, role: ColumnRole): string {
  const text = cells.filter((_, index) => columns[index]?.role === role).join(' ');
  return text && normalizeLine(text);
}

/** Returns the name in `cells`, joined from its parts if it has no column of its own. */
function getRowName(cells: string[], fieldMap: FieldMap): string {
  const name = getRoleText(cells, fieldMap, 'name');
  if (name !== '') return name;
  const firstName = getRoleText(cells, fieldMap, 'firstName');
  const lastName = getRoleText(cells, fieldMap, 'lastName');
  if (!fieldMap.isLastNameFirst) return `${firstName} ${lastName}`.trim();
  return UNSPACED_NAME.test(lastName + firstName) ? lastName + firstName : `${lastName} ${firstName}`.trim();
}

export function validateRow(
  row: RosterRow,
  fieldMap: FieldMap,
): { recipient: RecipientFields; problem: RowProblem | null } {
  const { cells } = row;
  const phoneText = getRoleText(cells, fieldMap, 'phone');
  const recipient = {
    name: getRowName(cells, fieldMap),
    group: getRoleText(cells, fieldMap, 'group') || null,
    organization: getRoleText(cells, fieldMap, 'organization') || null,
    phone: phoneText === '' ? null : parsePhone(phoneText),
    extra: Object.fromEntries(
      fieldMap.columns.flatMap(({ header, role }, index) =>
        role === 'extra' ? [[header, cells[index] ?? '']] : [],
      ),
    ),
  };
  const phoneProblem = phoneText !== '' && recipient.phone === null ? 'phoneInvalid' : null;
  return {
    recipient,
    problem: findNameProblem(recipient.name) ?? findDamage(row, fieldMap, recipient.name) ?? phoneProblem,
  };
}

/** Splits the data rows into recipients and invalid rows. A duplicate is reported and stays a recipient. */
export function validateRoster(table: RosterTable, mapping: RosterMapping): RosterValidation {
  const validation: RosterValidation = { recipients: [], invalidRows: [], duplicateRowNumbers: [] };
  const dataRows = listDataRows(table, mapping.headerRowNumber);
  const shiftedRows = findShiftedRows(table, dataRows, mapping.headerRowNumber);
  const seenKeys = new Set<string>();
  for (const row of dataRows) {
    const { recipient, problem } = validateRow(row, mapping);
    const reason = shiftedRows.has(row) ? 'extraCells' : problem;
    if (reason) {
      validation.invalidRows.push({ rowNumber: row.rowNumber, reason });
      continue;
    }
    const key = JSON.stringify(recipient);
    if (seenKeys.has(key)) validation.duplicateRowNumbers.push(row.rowNumber);
    seenKeys.add(key);
    validation.recipients.push(recipient);
  }
  return validation;
}
