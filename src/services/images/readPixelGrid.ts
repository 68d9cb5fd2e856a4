import UPNG from '@pdf-lib/upng';
import type { PixelGrid } from '../../domain/pixelGrid';
import type { ServiceContext } from '../serviceContext';

export type ImageContext = Pick<ServiceContext, 'fileStore' | 'imageProcessor'>;

const GRID_EDGE_LENGTH = 128;

/** No native module exposes pixels, so one shrinks the image to a PNG that is small enough to decode here. */
export async function readPixelGrid(
  { fileStore, imageProcessor }: ImageContext,
  sourceUri: string,
): Promise<PixelGrid> {
  const { uri } = await imageProcessor.encodeImage(sourceUri, {
    format: 'png',
    maxEdgeLength: GRID_EDGE_LENGTH,
  });
  try {
    const image = UPNG.decode(new Uint8Array(await fileStore.readBytes(uri)).buffer);
    return { width: image.width, height: image.height, channels: new Uint8Array(UPNG.toRGBA8(image)[0]) };
  } finally {
    fileStore.deleteFile(uri);
  }
}
