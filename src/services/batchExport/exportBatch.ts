import { MIME_TYPES, type FileOptions } from '../../domain/exportFormats';
import { buildFileName } from '../../domain/fileNames';
import { getPageSize } from '../../domain/geometry';
import type { TaskControl } from '../../domain/progress';
import type { OutputFile } from '../../platform/shareSheet';
import { planExport, type BatchSelection, type ExportPlan } from './exportPlan';
import { writeMergedPdf } from './mergedPdf';
import { copyFilesToDirectory, writeSeparateFiles } from './separateFiles';
import { pickOutputDirectory, type Destination } from '../files/deliverFile';
import { createOutputFile, runInScratchDirectory } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';

export interface BatchExportControl extends TaskControl {
  /** Called when the separate files are rendered. Progress then counts them again, as they are zipped or copied. */
  onPackagingStart?: () => void;
}

export interface BatchExportRequest extends BatchSelection {
  /** One PDF for the whole selection, or the options of the file that each certificate gets. */
  output: 'mergedPdf' | FileOptions;
  /** Separate files reach the share sheet as one ZIP. */
  destination: Destination;
}

function createMergedPdf(
  context: ServiceContext,
  plan: ExportPlan,
  control: TaskControl,
): Promise<OutputFile> {
  const file = { fileName: buildFileName(plan.title, 'pdf'), mimeType: MIME_TYPES.pdf };
  return createOutputFile(context, file, (uri) => writeMergedPdf(context, plan, uri, control));
}

function createZip(
  context: ServiceContext,
  plan: ExportPlan,
  directoryUri: string,
  control: TaskControl,
): Promise<OutputFile> {
  const file = { fileName: buildFileName(plan.title, 'zip'), mimeType: MIME_TYPES.zip };
  return createOutputFile(context, file, (uri) =>
    context.zipArchiver.zipDirectory(directoryUri, uri, control),
  );
}

/** Changes no delivery status. A failure or a cancellation leaves no file, in the cache or in the output directory. */
export async function exportBatch(
  context: ServiceContext,
  { output, destination, ...selection }: BatchExportRequest,
  control: BatchExportControl = {},
): Promise<void> {
  const { database, directoryPicker, fileStore, shareSheet } = context;
  const plan = planExport(database, selection);
  // The directory is picked first, so that a long export needs no further input.
  const directory = destination === 'directory' ? await pickOutputDirectory(directoryPicker) : null;

  if (output === 'mergedPdf') {
    const pdf = await createMergedPdf(context, plan, control);
    if (directory) await directory.addFile(pdf.uri, pdf.mimeType);
    else await shareSheet.shareFile(pdf);
    return;
  }

  await runInScratchDirectory(fileStore, async (directoryUri) => {
    const uris = await writeSeparateFiles(context, plan, { ...output, directoryUri }, control);
    control.onPackagingStart?.();
    if (directory)
      await copyFilesToDirectory(directory, { uris, mimeType: MIME_TYPES[output.format] }, control);
    else await shareSheet.shareFile(await createZip(context, plan, directoryUri, control));
  });
}

export async function printBatch(
  context: ServiceContext,
  selection: BatchSelection,
  control: TaskControl = {},
): Promise<void> {
  const plan = planExport(context.database, selection);
  const pdf = await createMergedPdf(context, plan, control);
  const { paper, orientation } = plan.sections[0].design;
  await context.printer.openPrintDialog(pdf.uri, getPageSize(paper, orientation));
}
