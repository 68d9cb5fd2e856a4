import { countCertificatesIssuedAfter } from '../../db/contentCountRepository';
import type { Database } from '../../db/database';
import { getSettings, updateSettings } from '../../db/settingsRepository';

export interface BackupStatus {
  /** An ISO 8601 timestamp, or null if no backup has been made. */
  lastBackupAt: string | null;
  /** The certificates that were issued after `lastBackupAt`, or all of them if it is null. */
  newerCertificateCount: number;
}

export function getBackupStatus(database: Database): BackupStatus {
  const { lastBackupAt } = getSettings(database);
  return { lastBackupAt, newerCertificateCount: countCertificatesIssuedAfter(database, lastBackupAt) };
}

/** Call it once the backup that was made at `createdAt` is stored outside the app. */
export function recordBackup(database: Database, createdAt: string): void {
  updateSettings(database, { lastBackupAt: createdAt });
}
