import { AppError } from '../../domain/errors';
import type { DirectoryPicker, OutputDirectory } from '../../platform/directoryPicker';
import type { OutputFile } from '../../platform/shareSheet';
import type { ServiceContext } from '../serviceContext';

export type Destination = 'shareSheet' | 'directory';

/** Throws `cancelled` if the user closes the picker. */
export async function pickOutputDirectory(directoryPicker: DirectoryPicker): Promise<OutputDirectory> {
  const directory = await directoryPicker.pickDirectory();
  if (!directory) throw new AppError('cancelled', 'The directory picker was closed without a selection');
  return directory;
}

/** Opens the share sheet, or copies `file` to a directory that the user picks. Throws `cancelled` if none is picked. */
export async function deliverFile(
  { shareSheet, directoryPicker }: Pick<ServiceContext, 'shareSheet' | 'directoryPicker'>,
  file: OutputFile,
  destination: Destination,
): Promise<void> {
  if (destination === 'shareSheet') return shareSheet.shareFile(file);
  const directory = await pickOutputDirectory(directoryPicker);
  await directory.addFile(file.uri, file.mimeType);
}
