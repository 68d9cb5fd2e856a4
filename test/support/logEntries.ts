import type { Database } from '../../src/db/database';
import { insertLogEntry } from '../../src/db/logEntryRepository';
import { generateId } from '../../src/domain/ids';
import type { LogEntry } from '../../src/domain/records';
import { TEST_TIME } from './testTime';

/** Inserts one log entry for each element, numbered from 1, without certificates. */
export function insertLogEntries(database: Database, overridesList: Partial<LogEntry>[]): void {
  database.runTransaction(() =>
    overridesList.forEach((overrides, index) =>
      insertLogEntry(database, {
        id: generateId(),
        certificateId: generateId(),
        year: 2027,
        seqNo: index + 1,
        serial: `No. 2027-${String(index + 1).padStart(4, '0')}`,
        recipientName: `Person ${index + 1}`,
        docTitle: 'Star Reader',
        batchTitle: '',
        issuedAt: TEST_TIME.toISOString(),
        deliveredAt: null,
        correctedAt: null,
        voided: false,
        ...overrides,
      }),
    ),
  );
}
