import { useEffect, useRef, useState } from 'react';
import type { RelativeBox } from '../../domain/geometry';
import { samplePaperColor, type PixelGrid } from '../../domain/pixelGrid';
import { useServiceContext } from '../../hooks/useServiceContext';
import { readPixelGrid } from '../../services/images/readPixelGrid';

interface PaperSampler {
  /** Returns white until the pixels have loaded. */
  getPaperColor: (box: RelativeBox) => string;
  waitForPaperColor: (box: RelativeBox) => Promise<string>;
}

const WHITE_GRID: PixelGrid = { width: 1, height: 1, channels: Uint8Array.of(255, 255, 255, 255) };

/** Gives the colour of the paper around a box of the image, or white if its pixels cannot be read. */
export function usePaperSampler(imagePath: string): PaperSampler {
  const context = useServiceContext();
  const [grid, setGrid] = useState(WHITE_GRID);
  const pendingGrid = useRef(Promise.resolve(WHITE_GRID));

  useEffect(() => {
    pendingGrid.current = readPixelGrid(context, context.fileStore.getDocumentUri(imagePath)).catch(
      () => WHITE_GRID,
    );
    pendingGrid.current.then(setGrid);
  }, [context, imagePath]);

  return {
    getPaperColor: (box) => samplePaperColor(grid, box),
    waitForPaperColor: async (box) => samplePaperColor(await pendingGrid.current, box),
  };
}
