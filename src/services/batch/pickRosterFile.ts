import { assertRosterSize, type RosterFile } from '../../roster';
import { readExternalFile } from '../files/readExternalFile';
import type { ServiceContext } from '../serviceContext';

/** Resolves to null on cancellation. The size limit is checked before the file is read. */
export async function pickRosterFile({
  documentPicker,
  fileStore,
}: ServiceContext): Promise<RosterFile | null> {
  const pickedDocument = await documentPicker.pickDocument();
  if (!pickedDocument) return null;
  const bytes = await readExternalFile(fileStore, pickedDocument, assertRosterSize);
  return { kind: 'file', fileName: pickedDocument.name, bytes };
}
