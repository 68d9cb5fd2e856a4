import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import { createPageDrawer, type DrawnPage } from '../../rendering/pdf/drawPdfPage';
import { createPdfLoaders } from '../pdf/pdfLoaders';
import type { ServiceContext } from '../serviceContext';
import { layoutPlannedPage, type DesignSection, type PlannedPage } from './exportPlan';
import type { ConsumeChunk, PageChunk } from './printSection';

/** The pages of a chunk are in memory together, and share their font subsets. */
const DRAW_CHUNK_SIZE = 50;
const PAGE_COUNT_PER_YIELD = 10;

/** Draws the pages of `section` in chunks, and returns the section of those that need the print engine. */
export async function drawSection(
  context: ServiceContext,
  section: DesignSection,
  control: Pick<TaskControl, 'signal'>,
  consumeChunk: ConsumeChunk,
): Promise<DesignSection> {
  const remainingPages: PlannedPage[] = [];
  for (let offset = 0; offset < section.pages.length; offset += DRAW_CHUNK_SIZE) {
    const drawPage = createPageDrawer(createPdfLoaders(context));
    const pdfPages: DrawnPage[] = [];
    const chunk: PageChunk = { certificates: [], pdfPages, pageIndexes: [] };
    for (const [index, plannedPage] of section.pages.slice(offset, offset + DRAW_CHUNK_SIZE).entries()) {
      if (index % PAGE_COUNT_PER_YIELD === 0) await yieldToEventLoop();
      throwIfCancelled(control);
      const { certificate, scene } = layoutPlannedPage(context.database, section, plannedPage);
      const page = await drawPage(scene);
      if (page) {
        pdfPages.push(page);
        chunk.certificates.push(certificate);
        chunk.pageIndexes.push(plannedPage.pageIndex);
      } else {
        remainingPages.push(plannedPage);
      }
    }
    if (pdfPages.length > 0) await consumeChunk(chunk);
  }
  return { ...section, pages: remainingPages };
}
