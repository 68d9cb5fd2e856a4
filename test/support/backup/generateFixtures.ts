// Writes the fixtures of the current format version. Those of a released version are never regenerated.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSqlJsConnection } from '../../../dev/fakes/sqlJsConnection';
import { BACKUP_FORMAT_VERSION } from '../../../src/domain/backup/containerHeader';
import { SCRYPT_PARAMETERS } from '../../../src/domain/backup/scryptParameters';
import { createNodeCipher } from '../../fakes/nodeCipher';
import { createTestContext } from '../createTestContext';
import { createTestDatabase } from '../createTestDatabase';
import { getSqlJs, loadSqlJs } from '../sqlJs';
import { createSourceDevice } from './backupContent';
import { createBackupBytes, PASSWORD } from './backupFiles';

const OUTPUT_DIRECTORY = path.resolve(__dirname, `../../fixtures/backups/v${BACKUP_FORMAT_VERSION}`);

async function generateFixtures(): Promise<void> {
  await loadSqlJs();
  const connection = createSqlJsConnection(getSqlJs());
  const device = createSourceDevice({
    ...createTestContext(),
    database: createTestDatabase(connection),
    cipher: createNodeCipher(SCRYPT_PARAMETERS),
  });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'plain.cfbackup'), await createBackupBytes(device));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'encrypted.cfbackup'), await createBackupBytes(device, PASSWORD));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'conferra.db'), connection.exportFile());
}

generateFixtures();
