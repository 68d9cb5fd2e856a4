import type { Database } from '../../src/db/database';
import { insertLargeDataSet } from './largeDataSet';
import { insertSmallDataSet } from './smallDataSet';

const DATA_SET_INSERTERS = { small: insertSmallDataSet, large: insertLargeDataSet };

/** Does nothing once a certificate has been issued, so a reload neither repeats nor replaces data. */
export function insertSampleData(
  database: Database,
  dataSetName: keyof typeof DATA_SET_INSERTERS,
  now: Date,
): void {
  if (database.selectFirstRow('SELECT 1 FROM logEntries LIMIT 1')) return;
  database.runTransaction(() => DATA_SET_INSERTERS[dataSetName](database, now));
}
