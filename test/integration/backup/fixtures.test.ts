// Every release must open the files that earlier releases wrote.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { createSqlJsConnection } from '../../../dev/fakes/sqlJsConnection';
import type { Database } from '../../../src/db/database';
import { PASSWORD, restoreBytes } from '../../support/backup/backupFiles';
import { readTables } from '../../support/backup/deviceState';
import { createTestContext } from '../../support/createTestContext';
import { createTestDatabase } from '../../support/createTestDatabase';
import { listDocumentPaths } from '../../support/filePaths';
import { getSqlJs } from '../../support/sqlJs';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../fixtures/backups/v1');
const DOCUMENTATION_PATH = path.resolve(__dirname, '../../../docs/backup-format.md');

function readFixture(fileName: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
}

function openDatabaseFixture(): Database {
  return createTestDatabase(createSqlJsConnection(getSqlJs(), readFixture('conferra.db')));
}

function runDocumentedScript(fileName: string): Uint8Array {
  const [, script] = /```js\n(.*?)```/s.exec(readFileSync(DOCUMENTATION_PATH, 'utf8')) ?? [];
  const args = ['--input-type=module', '-', path.join(FIXTURE_DIRECTORY, fileName), PASSWORD];
  return new Uint8Array(execFileSync(process.execPath, args, { input: script }));
}

describe('the version 1 database', () => {
  test('keeps its log through the migrations', () => {
    expect(
      openDatabaseFixture().selectRows('SELECT serial, recipientName, voided FROM logEntries ORDER BY seqNo'),
    ).toEqual([
      { serial: 'No. 2027-0001', recipientName: '김민준', voided: 0 },
      { serial: 'No. 2027-0002', recipientName: 'Amara Okafor', voided: 0 },
      { serial: 'No. 2027-0003', recipientName: 'Ben Carter', voided: 0 },
      { serial: 'No. 2027-0004', recipientName: 'Chloe Nguyen', voided: 0 },
      { serial: 'No. 2027-0005', recipientName: 'Diego Alvarez', voided: 1 },
    ]);
  });

  test('migrates to the schema of a fresh install', () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_master ORDER BY name';

    expect(openDatabaseFixture().selectRows(schemaQuery)).toEqual(
      createTestDatabase().selectRows(schemaQuery),
    );
  });
});

describe.each(['plain.cfbackup', 'encrypted.cfbackup'])('the version 1 %s', (fileName) => {
  test('restores the rows of the version 1 database and their images', async () => {
    const target = createTestContext();

    await restoreBytes(target, readFixture(fileName));

    expect(readTables(target.database)).toEqual(readTables(openDatabaseFixture()));
    expect(listDocumentPaths(target)).toEqual(['images/draft.png', 'images/form.jpg', 'images/logo.png']);
  });

  test('opens with the script in docs/backup-format.md', () => {
    const entries = unzipSync(runDocumentedScript(fileName));

    expect(JSON.parse(Buffer.from(entries['tables/serialCounters-0.json']).toString())).toEqual([
      { year: 2027, lastSeq: 5 },
    ]);
  });
});

test('the encrypted fixture uses scrypt with N = 2^15, r = 8 and p = 1', () => {
  expect([...readFixture('encrypted.cfbackup').subarray(11, 14)]).toEqual([15, 8, 1]);
});
