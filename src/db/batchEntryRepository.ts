import { STATUSES_BY_FILTER, type BatchEntry, type EntryFilter } from '../domain/batchEntries';
import { toSearchText } from '../domain/searchText';
import { normalizeLine } from '../domain/text';
import type { Database, SqlFragment } from './database';

const NO_LIMIT = -1;

// The first line of searchText is the folded name.
const MATCHES_NAME = `EXISTS (
  SELECT 1 FROM logEntries
  WHERE logEntries.year = certificates.year AND logEntries.seqNo = certificates.seqNo
    AND instr(searchText, ?) BETWEEN 1 AND instr(searchText, char(10))
)`;

/** `lower` and LIKE fold the case of ASCII letters only, whereas a GLOB character class holds any letter. */
function buildCaseInsensitiveGlob(text: string): string {
  const pattern = text.replace(
    /[\p{L}*?[]/gu,
    (character) => `[${character.toLowerCase()}${character.toUpperCase()}]`,
  );
  return `*${pattern}*`;
}

function buildSearchCondition(query: string): SqlFragment {
  if (query === '') return { sql: 'TRUE', parameters: [] };
  // Without a digit, the "no" of "Noah" would match the prefix of every serial.
  const columns = /\d/.test(query) ? ['"group"', 'serial'] : ['"group"'];
  const conditions = columns.map((column) => `certificates.${column} GLOB ?`);
  return {
    sql: [MATCHES_NAME, ...conditions].join(' OR '),
    parameters: [toSearchText(query), ...columns.map(() => buildCaseInsensitiveGlob(query))],
  };
}

/** CROSS JOIN makes SQLite walk the recipients in list order, so that a LIMIT ends the scan early. */
function buildEntrySource(
  batchId: string,
  { status, query }: EntryFilter,
  startRowIndex: number,
): SqlFragment {
  const statuses = STATUSES_BY_FILTER[status];
  const search = buildSearchCondition(normalizeLine(query));
  return {
    sql: `FROM recipients CROSS JOIN certificates ON recipientId = recipients.id
          WHERE recipients.batchId = ? AND rowIndex >= ?
            AND status IN (${statuses.map(() => '?').join(', ')}) AND (${search.sql})
          ORDER BY rowIndex`,
    parameters: [batchId, startRowIndex, ...statuses, ...search.parameters],
  };
}

/** Returns the entries that match `filter`, in list order. */
export function listBatchEntries(
  database: Database,
  batchId: string,
  filter: EntryFilter,
  { startRowIndex = 0, limit = NO_LIMIT }: { startRowIndex?: number; limit?: number } = {},
): BatchEntry[] {
  const { sql, parameters } = buildEntrySource(batchId, filter, startRowIndex);
  return database.selectRows<BatchEntry>(
    `SELECT certificates.id, certificates.name, certificates."group", serial, status, rowIndex ${sql} LIMIT ?`,
    [...parameters, limit],
  );
}

/** Returns the certificate id of every entry that matches `filter`. */
export function listBatchEntryIds(database: Database, batchId: string, filter: EntryFilter): string[] {
  const { sql, parameters } = buildEntrySource(batchId, filter, 0);
  // One JSON value crosses the native boundary much faster than thousands of rows.
  const [{ ids }] = database.selectRows<{ ids: string }>(
    `SELECT json_group_array(id) AS ids FROM (SELECT certificates.id ${sql})`,
    parameters,
  );
  return JSON.parse(ids);
}

/** Returns the 1-based position of a recipient. Deletions leave gaps in `rowIndex`. */
export function getRecipientPosition(database: Database, batchId: string, rowIndex: number): number {
  const [{ position }] = database.selectRows<{ position: number }>(
    'SELECT count(*) AS position FROM recipients WHERE batchId = ? AND rowIndex <= ?',
    [batchId, rowIndex],
  );
  return position;
}

/** Returns the only group and the only organization in the list, each null if there are none or several. */
export function getUniformRecipientValues(
  database: Database,
  batchId: string,
): Record<'group' | 'organization', string | null> {
  return database.selectRows<Record<'group' | 'organization', string | null>>(
    `SELECT iif(min("group") = max("group"), min("group"), NULL) AS "group",
            iif(min(organization) = max(organization), min(organization), NULL) AS organization
     FROM recipients WHERE batchId = ?`,
    [batchId],
  )[0];
}
