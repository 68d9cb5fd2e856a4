import { AppError } from '../../domain/errors';
import { MIME_TYPES } from '../../domain/exportFormats';
import { getFaceModuleId, getLatinFaceModuleId } from '../../platform/faceModules';
import type { FileStore } from '../../platform/fileStore';
import { buildCertificateHtml, type HtmlResources } from '../../rendering/buildCertificateHtml';
import type { Scene } from '../../rendering/scene';
import { listSceneResources } from '../../rendering/sceneResources';
import type { ServiceContext } from '../serviceContext';

type HtmlBuilder = (
  scenes: Scene[],
  options?: Pick<HtmlResources, 'backdropDataUri' | 'title'>,
) => Promise<string>;

export async function readImageDataUri(fileStore: FileStore, uri: string): Promise<string> {
  if (!fileStore.hasFile(uri))
    throw new AppError('certificateImageMissing', `No image file exists at uri ${uri}`);
  return `data:${uri.endsWith('.png') ? MIME_TYPES.png : MIME_TYPES.jpg};base64,${await fileStore.readBase64(uri)}`;
}

/** The builder reads each font and image once, however many documents it builds. */
export function createHtmlBuilder({
  assetReader,
  fileStore,
}: Pick<ServiceContext, 'assetReader' | 'fileStore'>): HtmlBuilder {
  const base64ByModuleId: Record<number, string> = {};
  const imageDataUriByPath: Record<string, string> = {};
  return async (scenes, options = {}) => {
    const { faceIds, latinFaceIds, imagePaths } = listSceneResources(scenes, {
      hasSharedBackdrop: Boolean(options.backdropDataUri),
    });
    const fontBase64ByFaceId: HtmlResources['fontBase64ByFaceId'] = {};
    for (const faceId of faceIds) {
      const moduleId = latinFaceIds.includes(faceId) ? getLatinFaceModuleId(faceId) : getFaceModuleId(faceId);
      base64ByModuleId[moduleId] ??= await assetReader.readAssetBase64(moduleId);
      fontBase64ByFaceId[faceId] = base64ByModuleId[moduleId];
    }
    for (const path of imagePaths) {
      imageDataUriByPath[path] ??= await readImageDataUri(fileStore, fileStore.getDocumentUri(path));
    }
    return buildCertificateHtml(scenes, { fontBase64ByFaceId, imageDataUriByPath, ...options });
  };
}
