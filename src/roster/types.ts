import type { FieldMap, RecipientFields } from '../domain/records';

export interface RosterFile {
  kind: 'file';
  fileName: string;
  bytes: Uint8Array;
}

export type RosterSource = RosterFile | { kind: 'paste'; text: string };

export const DELIMITERS = ['tab', 'semicolon', 'pipe', 'comma', 'none'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export interface RosterRow {
  /** The row that a spreadsheet shows, from 1. */
  rowNumber: number;
  /** Displayed text in NFC, without padding. One for each column. */
  cells: string[];
  /** In delimited text, the number of fields on the line, empty ones included. */
  fieldCount?: number;
  /** True if the user has typed or confirmed the cells. */
  isFixed?: boolean;
}

/** The visible rows and columns that hold text. */
export interface RosterGrid {
  /** The spreadsheet letter of each column. */
  columnLabels: string[];
  rows: RosterRow[];
}

export interface RosterSheet extends RosterGrid {
  name: string;
}

/** A decoded source. It is plain JSON, from which the table of any sheet or delimiter can be built. */
export type RosterContent = { kind: 'text'; text: string } | { kind: 'workbook'; sheets: RosterSheet[] };

export interface TableOptions {
  /** Defaults to the first visible sheet with data. */
  sheetName?: string | null;
  /** Defaults to the delimiter that the text declares or suggests. */
  delimiter?: Delimiter | null;
}

export interface ReadOptions extends TableOptions {
  /** A WHATWG encoding label. Defaults to UTF-8, and a byte order mark overrides it. */
  encoding?: string;
}

export interface RosterTable extends RosterGrid {
  /** The visible sheets with data. Empty for text. */
  sheetNames: string[];
  sheetName: string | null;
  /** Null for a workbook. */
  delimiter: Delimiter | null;
}

export interface RosterMapping extends FieldMap {
  /** Recipients start below this row. Null if the table has no header. */
  headerRowNumber: number | null;
}

/** Replacement cells by row number. An empty array removes the row. */
export type RowFixes = Record<string, string[]>;

export type RowProblem =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'phoneInvalid'
  | 'garbledText'
  | 'unclosedQuote'
  | 'extraCells'
  | 'summaryRow';

export interface InvalidRow {
  rowNumber: number;
  reason: RowProblem;
}

export interface RosterValidation {
  recipients: RecipientFields[];
  invalidRows: InvalidRow[];
  duplicateRowNumbers: number[];
}

export const ROSTER_ORIGINS = ['paste', 'file', 'batch'] as const;

export interface LoadedRoster {
  origin: (typeof ROSTER_ORIGINS)[number];
  /** The name of the file or the title of the earlier batch. Empty for pasted text. */
  sourceName: string;
  content: RosterContent;
}

/** The list of a draft batch, with every choice that the user made about it. */
export interface DraftRoster extends LoadedRoster, Required<TableOptions> {
  mapping: RosterMapping;
  fixes: RowFixes;
}
