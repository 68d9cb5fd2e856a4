import { getCertificate } from '../../db/certificateRepository';
import { getDesign } from '../../db/designRepository';
import { ATTACHMENT_OPTIONS, MIME_TYPES, type FileOptions } from '../../domain/exportFormats';
import { buildCertificateFileName } from '../../domain/fileNames';
import { getPageSize } from '../../domain/geometry';
import { throwIfCancelled, type TaskControl } from '../../domain/progress';
import type { OutputFile } from '../../platform/shareSheet';
import { layoutCertificate } from '../../rendering/layoutCertificate';
import { createOutputFile } from '../files/outputFiles';
import { renderCertificate } from './renderCertificate';
import type { ServiceContext } from '../serviceContext';

/** Renders the stored certificate into a new file of its own, so that no call can return another's file. */
export async function exportCertificate(
  context: ServiceContext,
  certificateId: string,
  options: FileOptions,
  control: TaskControl = {},
): Promise<OutputFile> {
  const certificate = getCertificate(context.database, certificateId);
  const design = getDesign(context.database, certificate.designId);
  const scene = layoutCertificate(design, certificate);
  const fileName = buildCertificateFileName(certificate, options.format);
  return createOutputFile(context, { fileName, mimeType: MIME_TYPES[options.format] }, async (outputUri) => {
    await renderCertificate(context, { design, scene }, { ...options, outputUri });
    throwIfCancelled(control);
  });
}

export async function printCertificate(
  context: ServiceContext,
  certificateId: string,
  control: TaskControl = {},
): Promise<void> {
  const { database, printer } = context;
  const { paper, orientation } = getDesign(database, getCertificate(database, certificateId).designId);
  const file = await exportCertificate(context, certificateId, ATTACHMENT_OPTIONS.pdf, control);
  await printer.openPrintDialog(file.uri, getPageSize(paper, orientation));
}
