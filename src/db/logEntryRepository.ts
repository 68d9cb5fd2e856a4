import { generateId } from '../domain/ids';
import type { Certificate, LogEntry } from '../domain/records';
import { toSearchText } from '../domain/searchText';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

export type LogEntryRow = Omit<LogEntry, 'voided'> & { voided: number; searchText: string };

export function getLogSearchText(
  entry: Pick<LogEntry, 'recipientName' | 'serial' | 'docTitle' | 'batchTitle'>,
): string {
  return toSearchText([entry.recipientName, entry.serial, entry.docTitle, entry.batchTitle].join('\n'));
}

function toRow(entry: LogEntry): LogEntryRow {
  return { ...entry, voided: Number(entry.voided), searchText: getLogSearchText(entry) };
}

export function toLogEntry({ searchText, ...row }: LogEntryRow): LogEntry {
  return { ...row, voided: row.voided === 1 };
}

export function buildLogEntry(certificate: Certificate, batchTitle: string): LogEntry {
  return {
    id: generateId(),
    certificateId: certificate.id,
    year: certificate.year,
    seqNo: certificate.seqNo,
    serial: certificate.serial,
    recipientName: certificate.name,
    docTitle: certificate.docTitle,
    batchTitle,
    issuedAt: certificate.issuedAt,
    deliveredAt: certificate.deliveredAt,
    correctedAt: certificate.correctedAt,
    voided: false,
  };
}

export function insertLogEntry(database: Database, entry: LogEntry): void {
  insertRow(database, 'logEntries', toRow(entry));
}

export function getLogEntry(database: Database, certificateId: string): LogEntry {
  const row = database.selectFirstRow<LogEntryRow>('SELECT * FROM logEntries WHERE certificateId = ?', [
    certificateId,
  ]);
  if (!row) throw new RangeError(`certificateId must have a log entry, received ${certificateId}`);
  return toLogEntry(row);
}

export function updateLogEntry(database: Database, certificateId: string, changes: Partial<LogEntry>): void {
  const entry = { ...getLogEntry(database, certificateId), ...changes };
  updateRow(database, 'logEntries', entry.id, toRow(entry));
}
