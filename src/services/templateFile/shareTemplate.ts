import { EMPTY_SLOTS, type CertificateDesign, type ImageBackground, type Mask } from '../../domain/design';
import { WORDING_FIELD_IDS } from '../../domain/designOptions';
import { buildFileName } from '../../domain/fileNames';
import { getPageSize } from '../../domain/geometry';
import { MAX_FORM_EDGE_LENGTH } from '../../domain/limits';
import {
  assertTemplateFileSize,
  serializeTemplateFile,
  type SharedDesign,
  type TemplateFile,
} from '../../domain/templateFile/format';
import { toSharedDesign } from '../../domain/templateFile/sharedDesign';
import { joinUri } from '../../platform/fileUris';
import type { OutputFile } from '../../platform/shareSheet';
import { getBackdrop } from '../../rendering/layout/backdrop';
import { createOutputFile, runInScratchDirectory } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';

// app.config.ts registers the same extension and type.
const FILE_EXTENSION = 'cftemplate';
const MIME_TYPE = 'application/vnd.conferra.template';

/** Draws the form with its masks into a new JPEG, so that neither the stored file nor a covered pixel is shared. */
function flattenForm(
  { fileStore, captureQueue }: ServiceContext,
  design: CertificateDesign,
  background: ImageBackground,
): Promise<string> {
  const page = getPageSize(design.paper, design.orientation);
  const { layers, palette } = getBackdrop({ ...design, background });
  const imageScale = Math.max(background.image.width / page.width, background.image.height / page.height);
  const scale = Math.min(imageScale, MAX_FORM_EDGE_LENGTH / Math.max(page.width, page.height));
  return runInScratchDirectory(fileStore, async (directoryUri) => {
    const outputUri = joinUri(directoryUri, 'form.jpg');
    await captureQueue.captureScene({
      scene: { ...page, paperColor: palette.paper, backdropLayers: layers, contentLayers: [] },
      width: Math.round(page.width * scale),
      height: Math.round(page.height * scale),
      format: 'jpg',
      outputUri,
    });
    return fileStore.readBase64(outputUri);
  });
}

/** The sender cannot check the text of a hidden field in the preview, so it is not shared. */
function clearHiddenWording(design: CertificateDesign): CertificateDesign {
  const wording = { ...design.wording };
  for (const fieldId of WORDING_FIELD_IDS) {
    if (design.fieldOverrides[fieldId]?.isHidden) wording[fieldId] = '';
  }
  return { ...design, wording };
}

/**
 * Returns what a file holds of `design`, which comes from `redactDesign`. A form image is included only with
 * `reviewedMasks`, the masks that the user confirmed in this flow; null means that there was no review.
 */
export async function buildSharedDesign(
  context: ServiceContext,
  design: CertificateDesign,
  reviewedMasks: Mask[] | null,
): Promise<SharedDesign> {
  const { background } = design;
  if (background.kind === 'builtin') {
    return toSharedDesign(clearHiddenWording(design), { kind: 'builtin', patternId: background.patternId });
  }
  if (reviewedMasks === null) {
    // The positions and the hidden fields suit only the form, so without it the composition places every field.
    return toSharedDesign(
      { ...design, fieldOverrides: {}, slots: EMPTY_SLOTS },
      { kind: 'builtin', patternId: 'plain' },
    );
  }
  const jpegBase64 = await flattenForm(context, design, { ...background, masks: reviewedMasks });
  return toSharedDesign(clearHiddenWording(design), { kind: 'image', jpegBase64 });
}

export function writeTemplateFile(context: ServiceContext, file: TemplateFile): Promise<OutputFile> {
  return createOutputFile(
    context,
    { fileName: buildFileName(file.name, FILE_EXTENSION), mimeType: MIME_TYPE },
    (uri) => {
      const bytes = new TextEncoder().encode(serializeTemplateFile(file));
      assertTemplateFileSize(bytes.length);
      context.fileStore.writeBytes(uri, bytes);
    },
  );
}
