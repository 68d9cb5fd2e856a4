import { getPixelSize } from '../../domain/exportFormats';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { throwIfCancelled, type TaskControl } from '../../domain/progress';
import { joinUri } from '../../platform/fileUris';
import { assertFreeSpace, runInScratchDirectory } from '../files/outputFiles';
import { assemblePdf } from '../pdf/assemblePdf';
import { readImageDataUri } from '../pdf/htmlBuilder';
import type { ServiceContext } from '../serviceContext';
import { drawSection } from './drawSection';
import { layoutPlannedPage, type DesignSection, type ExportPlan } from './exportPlan';
import { printSection, type PageChunk } from './printSection';

/** Up to this page count, repeating the vector frame is smaller and faster than capturing an image of it. */
const MAX_VECTOR_BACKDROP_PAGE_COUNT = 10;

const ESTIMATED_BASE_BYTE_COUNT = 10 * BYTES_PER_MEGABYTE;
const ESTIMATED_PAGE_BYTE_COUNT = 15_000;

/** A form background is one shared image already, and pre-printed paper has no backdrop. */
function needsBackdropImage({ design, isPaperPreprinted, pages }: DesignSection): boolean {
  return (
    design.background.kind === 'builtin' &&
    !isPaperPreprinted &&
    pages.length > MAX_VECTOR_BACKDROP_PAGE_COUNT
  );
}

/** Returns a data URI. It is a JPG, which print engines embed without encoding it again. */
function captureBackdrop(context: ServiceContext, section: DesignSection): Promise<string> {
  const { database, fileStore, captureQueue } = context;
  const scene = { ...layoutPlannedPage(database, section, section.pages[0]).scene, contentLayers: [] };
  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const outputUri = joinUri(directoryUri, 'backdrop.jpg');
    await captureQueue.captureScene({
      scene,
      format: 'jpg',
      outputUri,
      ...getPixelSize(section.design, 'print'),
    });
    return readImageDataUri(fileStore, outputUri);
  });
}

export async function writeMergedPdf(
  context: ServiceContext,
  { pageCount, sections }: ExportPlan,
  outputUri: string,
  { signal, onProgress }: TaskControl,
): Promise<void> {
  assertFreeSpace(context.fileStore, ESTIMATED_BASE_BYTE_COUNT + pageCount * ESTIMATED_PAGE_BYTE_COUNT);
  let completedCount = 0;
  await assemblePdf(context.fileStore, { outputUri, pageCount }, async (addPages) => {
    function addChunk({ pdfPages, pageIndexes }: PageChunk): void {
      addPages(pdfPages, pageIndexes);
      completedCount += pdfPages.length;
      onProgress?.({ completedCount, totalCount: pageCount });
      throwIfCancelled({ signal });
    }

    for (const section of sections) {
      const remainder = await drawSection(context, section, { signal }, addChunk);
      const backdropDataUri = needsBackdropImage(remainder)
        ? await captureBackdrop(context, remainder)
        : undefined;
      await printSection(context, remainder, { signal, backdropDataUri }, addChunk);
    }
  });
}
