import { getPageSize } from '../../domain/geometry';
import { joinUri } from '../../platform/fileUris';
import { runInScratchDirectory } from '../files/outputFiles';
import { assemblePdf } from '../pdf/assemblePdf';
import { parsePrintedPages } from '../pdf/pdfPages';
import type { ServiceContext } from '../serviceContext';
import { buildLogHtml, countPages, ROWS_PER_PAGE } from './buildLogHtml';
import type { LogTable } from './logTable';

const PAGES_PER_CHUNK = 25;
const MARGIN_POINTS = 32;

export function writePdf(
  { fileStore, printer }: ServiceContext,
  table: LogTable,
  uri: string,
): Promise<void> {
  const page = getPageSize(table.paper, 'landscape');
  return runInScratchDirectory(fileStore, (directoryUri) =>
    assemblePdf(fileStore, { outputUri: uri, pageCount: countPages(table.rowCount) }, (addPages) =>
      table.forEachChunk(PAGES_PER_CHUNK * ROWS_PER_PAGE, async (rows, firstRowIndex) => {
        const firstPageIndex = firstRowIndex / ROWS_PER_PAGE;
        const outputUri = joinUri(directoryUri, 'chunk.pdf');
        await printer.printToPdf(buildLogHtml(table, rows, firstPageIndex), {
          page,
          margin: MARGIN_POINTS,
          outputUri,
        });
        const pages = await parsePrintedPages(await fileStore.readBytes(outputUri), countPages(rows.length));
        const pageIndexes = pages.map((_, index) => firstPageIndex + index);
        addPages(pages, pageIndexes);
      }),
    ),
  );
}
