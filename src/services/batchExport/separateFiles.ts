import type { FileOptions } from '../../domain/exportFormats';
import { buildCertificateFileName } from '../../domain/fileNames';
import { throwIfCancelled, yieldToEventLoop, type TaskControl } from '../../domain/progress';
import type { Certificate } from '../../domain/records';
import type { OutputDirectory } from '../../platform/directoryPicker';
import { findFreeFileName, joinUri } from '../../platform/fileUris';
import { assertFreeSpace } from '../files/outputFiles';
import { writeSinglePagePdf } from '../pdf/assemblePdf';
import { renderCertificate } from '../certificate/renderCertificate';
import type { ServiceContext } from '../serviceContext';
import { drawSection } from './drawSection';
import { layoutPlannedPage, type DesignSection, type ExportPlan } from './exportPlan';
import { printSection, type PageChunk } from './printSection';

/** Each file exists in the scratch directory, and again in the ZIP or the output directory. */
const COPY_COUNT = 2;
const FILE_COUNT_PER_YIELD = 10;

/** Writes one file for each page of `plan` into `directoryUri`, and returns their URIs. */
export async function writeSeparateFiles(
  context: ServiceContext,
  plan: ExportPlan,
  { directoryUri, ...options }: FileOptions & { directoryUri: string },
  { signal, onProgress }: TaskControl,
): Promise<string[]> {
  const { database, fileStore } = context;
  const fileNames = new Set<string>();

  async function writeFile(
    certificate: Certificate,
    writeContent: (uri: string) => Promise<void>,
  ): Promise<void> {
    const fileName = findFreeFileName(buildCertificateFileName(certificate, options.format), fileNames);
    const uri = joinUri(directoryUri, fileName);
    await writeContent(uri);
    fileNames.add(fileName);
    // File sizes differ a hundredfold between designs and formats, so the first file gives the estimate.
    if (fileNames.size === 1)
      assertFreeSpace(fileStore, fileStore.getFileSize(uri) * plan.pageCount * COPY_COUNT);
    onProgress?.({ completedCount: fileNames.size, totalCount: plan.pageCount });
    if (fileNames.size % FILE_COUNT_PER_YIELD === 0) await yieldToEventLoop();
    throwIfCancelled({ signal });
  }

  async function splitChunk({ certificates, pdfPages }: PageChunk): Promise<void> {
    for (const [index, certificate] of certificates.entries()) {
      await writeFile(certificate, (uri) =>
        writeSinglePagePdf(fileStore, pdfPages.slice(index, index + 1), uri),
      );
    }
  }

  async function writePdfs(section: DesignSection): Promise<void> {
    const remainder = await drawSection(context, section, { signal }, splitChunk);
    await printSection(context, remainder, { signal }, splitChunk);
  }

  async function writeImages(section: DesignSection): Promise<void> {
    for (const plannedPage of section.pages) {
      const { certificate, scene } = layoutPlannedPage(database, section, plannedPage);
      await writeFile(certificate, (outputUri) =>
        renderCertificate(context, { design: section.design, scene }, { ...options, outputUri }),
      );
    }
  }

  const writeSection = options.format === 'pdf' ? writePdfs : writeImages;
  for (const section of plan.sections) await writeSection(section);
  return [...fileNames].map((fileName) => joinUri(directoryUri, fileName));
}

/** Copies every file or, after a failure or a cancellation, deletes the copies that it made. */
export async function copyFilesToDirectory(
  directory: OutputDirectory,
  { uris, mimeType }: { uris: string[]; mimeType: string },
  control: TaskControl,
): Promise<void> {
  const copyUris: string[] = [];
  try {
    for (const uri of uris) {
      throwIfCancelled(control);
      copyUris.push(await directory.addFile(uri, mimeType));
      control.onProgress?.({ completedCount: copyUris.length, totalCount: uris.length });
    }
  } catch (error) {
    for (const copyUri of copyUris) {
      directory.deleteFile(copyUri);
      await yieldToEventLoop();
    }
    throw error;
  }
}
