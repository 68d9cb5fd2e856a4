import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';

/** Small enough to average out the antialiasing of two renderers, and large enough to tell names apart. */
const SAMPLE_SIZE = { width: 140, height: 99 };

/** Returns a PNG of one page. `pageNumber` starts at 1. */
export function rasterizePdfPage(pdf: Uint8Array, pageNumber: number): Buffer {
  const pageArguments = ['-f', String(pageNumber), '-singlefile'];
  return execFileSync('pdftoppm', ['-png', '-r', '100', ...pageArguments, '-'], {
    input: pdf,
    maxBuffer: Infinity,
  });
}

/** Returns the root mean square difference of two image files, from 0 to 255, at a common small size. */
export function measureImageDifference(page: Page, first: Uint8Array, second: Uint8Array): Promise<number> {
  return page.evaluate(
    async ({ images, width, height }) => {
      const [firstPixels, secondPixels] = await Promise.all(
        images.map(async (base64) => {
          const blob = await (await fetch(`data:;base64,${base64}`)).blob();
          const bitmap = await createImageBitmap(blob, {
            resizeWidth: width,
            resizeHeight: height,
            resizeQuality: 'high',
          });
          const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
          canvas.drawImage(bitmap, 0, 0);
          return canvas.getImageData(0, 0, width, height).data;
        }),
      );
      const squareSum = firstPixels.reduce(
        (sum, value, index) => sum + (value - secondPixels[index]) ** 2,
        0,
      );
      return Math.sqrt(squareSum / firstPixels.length);
    },
    { images: [first, second].map((bytes) => Buffer.from(bytes).toString('base64')), ...SAMPLE_SIZE },
  );
}

/** Returns a JPG of seeded noise, which compresses as poorly as a photograph. */
export async function createPhoto(page: Page, size: { width: number; height: number }): Promise<Buffer> {
  const dataUri = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pixels = new ImageData(width, height);
    let state = 1;
    for (let index = 0; index < pixels.data.length; index += 1) {
      state = (state * 48271) % 2147483647;
      pixels.data[index] = index % 4 === 3 ? 255 : 200 + (state % 56);
    }
    canvas.getContext('2d')!.putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.92);
  }, size);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}
