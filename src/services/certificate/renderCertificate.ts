import type { CertificateDesign } from '../../domain/design';
import { DOTS_PER_INCH, getPixelSize, type FileOptions } from '../../domain/exportFormats';
import { setImageDensity } from '../../domain/imageDensity';
import { getFileName } from '../../platform/fileUris';
import { createPageDrawer } from '../../rendering/pdf/drawPdfPage';
import type { Scene } from '../../rendering/scene';
import { writeSinglePagePdf } from '../pdf/assemblePdf';
import { createHtmlBuilder } from '../pdf/htmlBuilder';
import { createPdfLoaders } from '../pdf/pdfLoaders';
import { countPageDictionaries, parsePrintedPages } from '../pdf/pdfPages';
import type { ServiceContext } from '../serviceContext';

async function printScene(context: ServiceContext, scene: Scene, outputUri: string): Promise<void> {
  const { printer, fileStore } = context;
  const html = await createHtmlBuilder(context)([scene], { title: getFileName(outputUri) });
  await printer.printToPdf(html, { page: { width: scene.width, height: scene.height }, outputUri });
  const pdf = await fileStore.readBytes(outputUri);
  if (countPageDictionaries(pdf) === 1) return;
  await writeSinglePagePdf(fileStore, await parsePrintedPages(pdf, 1), outputUri);
}

async function writeScenePdf(context: ServiceContext, scene: Scene, outputUri: string): Promise<void> {
  const drawPage = createPageDrawer(createPdfLoaders(context));
  const page = await drawPage(scene);
  if (page) await writeSinglePagePdf(context.fileStore, [page], outputUri);
  else await printScene(context, scene, outputUri);
}

/** Writes the `scene` of `design` to `outputUri`, as an image or as a vector PDF of exactly one page. */
export async function renderCertificate(
  context: ServiceContext,
  { design, scene }: { design: CertificateDesign; scene: Scene },
  { format, quality, outputUri }: FileOptions & { outputUri: string },
): Promise<void> {
  if (format === 'pdf') return writeScenePdf(context, scene, outputUri);
  const { captureQueue, fileStore } = context;
  await captureQueue.captureScene({ scene, format, outputUri, ...getPixelSize(design, quality) });
  const image = await fileStore.readBytes(outputUri);
  fileStore.writeBytes(outputUri, setImageDensity(image, format, DOTS_PER_INCH[quality]));
}
