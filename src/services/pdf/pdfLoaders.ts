import { fromBase64 } from '@exodus/bytes/base64.js';
import { getFaceModuleId, getLatinFaceModuleId } from '../../platform/faceModules';
import { createBoundedCache } from '../../rendering/boundedCache';
import type { PdfLoaders } from '../../rendering/pdf/drawPdfPage';
import { createImageObject } from '../../rendering/pdf/imageObjects';
import type { PdfResource } from '../../rendering/pdf/pdfNode';
import { createTextShaper, isSimpleText, type TextShaper } from '../../rendering/pdf/shapeText';
import { isInLatinSubset } from '../../rendering/text/latinSubset';
import type { ServiceContext } from '../serviceContext';

/** A design has at most a background, a seal, a logo and a signature. */
const MAX_CACHED_IMAGE_COUNT = 4;

// Fonts and stored images are immutable, so they are converted once per launch.
const shapersByModuleId: Record<number, TextShaper> = {};
const imageCache = createBoundedCache<Promise<PdfResource | null>>(MAX_CACHED_IMAGE_COUNT);

/** A file that cannot be read or parsed here gives null. The print engine then draws it, or reports the failure. */
export function createPdfLoaders({
  assetReader,
  fileStore,
}: Pick<ServiceContext, 'assetReader' | 'fileStore'>): PdfLoaders {
  async function readShaper(moduleId: number): Promise<TextShaper> {
    shapersByModuleId[moduleId] ??= createTextShaper(fromBase64(await assetReader.readAssetBase64(moduleId)));
    return shapersByModuleId[moduleId];
  }

  async function readImage(uri: string): Promise<PdfResource | null> {
    return createImageObject(await fileStore.readBytes(uri));
  }

  return {
    async loadShaper(faceId, text) {
      if (!isSimpleText(text)) return null;
      return readShaper(isInLatinSubset(text) ? getLatinFaceModuleId(faceId) : getFaceModuleId(faceId)).catch(
        () => null,
      );
    },
    loadImage(path) {
      const uri = fileStore.getDocumentUri(path);
      return imageCache.getOrCreate(uri, () => readImage(uri).catch(() => null));
    },
  };
}
