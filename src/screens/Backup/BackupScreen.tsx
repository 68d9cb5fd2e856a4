import { useState, type ReactElement } from 'react';
import type { BackupFile } from '../../services/backup/createBackup';
import { BackupForm } from './BackupForm';
import { BackupResult } from './BackupResult';

export function BackupScreen(): ReactElement {
  const [file, setFile] = useState<BackupFile | null>(null);
  return file ? <BackupResult file={file} /> : <BackupForm onCreate={setFile} />;
}
