import { getPageSize } from '../../domain/geometry';
import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import type { Certificate } from '../../domain/records';
import { joinUri } from '../../platform/fileUris';
import type { Scene } from '../../rendering/scene';
import { runInScratchDirectory } from '../files/outputFiles';
import type { PdfPages } from '../pdf/assemblePdf';
import { createHtmlBuilder } from '../pdf/htmlBuilder';
import { parsePrintedPages } from '../pdf/pdfPages';
import type { ServiceContext } from '../serviceContext';
import { layoutPlannedPage, type DesignSection, type PlannedPage } from './exportPlan';

/** A print call has a large fixed cost, but holds its whole document in memory and cannot be cancelled. */
const PRINT_CHUNK_SIZE = 100;
const LAYOUT_COUNT_PER_YIELD = 10;

/** The three arrays have one element for each page. */
export interface PageChunk {
  certificates: Certificate[];
  pdfPages: PdfPages;
  pageIndexes: number[];
}

export type ConsumeChunk = (chunk: PageChunk) => Promise<void> | void;

interface PrintOptions extends Pick<TaskControl, 'signal'> {
  backdropDataUri?: string;
}

/** Prints `section` one chunk at a time, and waits for `consumeChunk` before the next. */
export async function printSection(
  context: ServiceContext,
  section: DesignSection,
  { signal, backdropDataUri }: PrintOptions,
  consumeChunk: ConsumeChunk,
): Promise<void> {
  const { database, fileStore, printer } = context;
  const buildHtml = createHtmlBuilder(context);
  const pageSize = getPageSize(section.design.paper, section.design.orientation);

  async function printChunk(plannedPages: PlannedPage[], outputUri: string): Promise<PageChunk> {
    const certificates: Certificate[] = [];
    const scenes: Scene[] = [];
    for (const plannedPage of plannedPages) {
      if (scenes.length % LAYOUT_COUNT_PER_YIELD === 0) await yieldToEventLoop();
      throwIfCancelled({ signal });
      const { certificate, scene } = layoutPlannedPage(database, section, plannedPage);
      certificates.push(certificate);
      scenes.push(scene);
    }
    await printer.printToPdf(await buildHtml(scenes, { backdropDataUri }), { page: pageSize, outputUri });
    throwIfCancelled({ signal });
    const pdfPages = await parsePrintedPages(await fileStore.readBytes(outputUri), scenes.length);
    return { certificates, pdfPages, pageIndexes: plannedPages.map(({ pageIndex }) => pageIndex) };
  }

  await runInScratchDirectory(fileStore, async (directoryUri) => {
    for (let offset = 0; offset < section.pages.length; offset += PRINT_CHUNK_SIZE) {
      const plannedPages = section.pages.slice(offset, offset + PRINT_CHUNK_SIZE);
      await consumeChunk(await printChunk(plannedPages, joinUri(directoryUri, 'chunk.pdf')));
    }
  });
}
