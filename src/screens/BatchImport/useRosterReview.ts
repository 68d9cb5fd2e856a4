import { useMemo } from 'react';
import {
  applyRowFixes,
  buildRosterTable,
  listDataRows,
  validateRoster,
  type DraftRoster,
  type RosterRow,
  type RosterTable,
  type RosterValidation,
} from '../../roster';

export interface RosterReview extends RosterValidation {
  /** Has the fixes applied. */
  table: RosterTable;
  dataRows: RosterRow[];
}

/** Parses again only for another sheet or delimiter, and validates again for every other change. */
export function useRosterReview({
  content,
  sheetName,
  delimiter,
  mapping,
  fixes,
}: DraftRoster): RosterReview {
  const sourceTable = useMemo(
    () => buildRosterTable(content, { sheetName, delimiter }),
    [content, sheetName, delimiter],
  );
  return useMemo(() => {
    const table = applyRowFixes(sourceTable, fixes);
    return {
      ...validateRoster(table, mapping),
      table,
      dataRows: listDataRows(table, mapping.headerRowNumber),
    };
  }, [sourceTable, mapping, fixes]);
}

/** Returns the row from which `review.recipients[recipientIndex]` was read. */
export function findRecipientRow(
  { dataRows, invalidRows }: RosterReview,
  recipientIndex: number,
): RosterRow | undefined {
  const invalidRowNumbers = new Set(invalidRows.map(({ rowNumber }) => rowNumber));
  return dataRows.filter(({ rowNumber }) => !invalidRowNumbers.has(rowNumber))[recipientIndex];
}
