import type { CellObject } from 'xlsx';
import { DELIMITER_CHARACTERS, suggestDelimiter } from './delimiter';
import { buildGrid, cleanCell } from './grid';
import { loadSheetJs } from './sheetJs';
import { DELIMITERS, type Delimiter, type RosterGrid } from './types';

const SEP_DIRECTIVE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;
/** Exports write ="0770" so that Excel keeps the leading zero. */
const TEXT_FORMULA = /^\s*="([^"]*)"\s*$/;
const LIST_MARKER = /^(?:\d{1,4}[.)]|[-*•]) +/;

/**
 * Rewrites what SheetJS would misread. Spaces around a quoted field are removed. A quote that is never closed
 * becomes text, so it cannot swallow later rows. An empty last field gets a space, so it is counted.
 */
function normalizeFields(text: string, separator: string): string {
  const boundary = `${separator}\\r\\n`;
  const quotedField = `("[^"]*(?:""[^"]*)*") *(?![^${boundary}])`;
  const malformedField = `("[^${boundary}]*)`;
  const trailingSeparator = `[${separator}](?![^\\r\\n])`;
  const pattern = new RegExp(
    `(?<![^${boundary}]) *(?:${quotedField}|${malformedField})|${trailingSeparator}`,
    'g',
  );
  return text.replace(pattern, (_, quoted?: string, malformed?: string) => {
    if (malformed) return `"${malformed.replaceAll('"', '""')}"`;
    return quoted ?? `${separator} `;
  });
}

/** A Chinese keyboard types full-width commas. They separate cells only in text without another delimiter. */
function replaceFullWidthCommas(text: string): string {
  return /[,;|\t]/.test(text) ? text : text.replaceAll('，', ',');
}

function parseFields(text: string, separator: string): CellObject[][] {
  // Without the sep= line, SheetJS takes text that starts with "<", "ID" or "TABLE" for another format.
  const input = `sep=${separator}\n${normalizeFields(text, separator)}`;
  const workbook = loadSheetJs().read(input, { type: 'string', raw: true, dense: true, cellText: false });
  return workbook.Sheets[workbook.SheetNames[0]]['!data'] ?? [];
}

function getFieldText(field: CellObject, delimiter: Delimiter): string {
  const text = cleanCell(String(field.v).replace(TEXT_FORMULA, '$1'));
  return delimiter === 'none' ? text.replace(LIST_MARKER, '') : text;
}

export function readDelimitedText(
  text: string,
  chosenDelimiter?: Delimiter | null,
): RosterGrid & { delimiter: Delimiter } {
  const [directive = '', declaredCharacter] = SEP_DIRECTIVE.exec(text) ?? [];
  const body = replaceFullWidthCommas(text.slice(directive.length));
  const delimiter =
    chosenDelimiter ??
    DELIMITERS.find((candidate) => DELIMITER_CHARACTERS[candidate] === declaredCharacter) ??
    suggestDelimiter(body);
  const rows = parseFields(body, DELIMITER_CHARACTERS[delimiter]).map((fields, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells: fields.map((field) => getFieldText(field, delimiter)),
    fieldCount: fields.length,
  }));
  return { ...buildGrid(Object.values(rows)), delimiter };
}
