import { useEffect, useState } from 'react';
import type { RelativeBox } from '../../domain/geometry';
import { samplePaperColor, type PixelGrid } from '../../domain/pixelGrid';
import { useServiceContext } from '../../hooks/useServiceContext';
import { readPixelGrid } from '../../services/images/readPixelGrid';

const WHITE_GRID: PixelGrid = { width: 1, height: 1, channels: Uint8Array.of(255, 255, 255, 255) };

/** Returns a function that gives the paper colour around a box. It gives white if the pixels are unavailable. */
export function usePaperSampler(imagePath: string): (box: RelativeBox) => string {
  const context = useServiceContext();
  const [grid, setGrid] = useState(WHITE_GRID);

  useEffect(() => {
    readPixelGrid(context, context.fileStore.getDocumentUri(imagePath)).then(setGrid, () =>
      setGrid(WHITE_GRID),
    );
  }, [context, imagePath]);

  return (box) => samplePaperColor(grid, box);
}
