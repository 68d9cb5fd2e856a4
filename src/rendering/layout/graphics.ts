import type { AssetKind } from '../../domain/assets';
import type { Size } from '../../domain/geometry';
import { getAlignedX, type Block, type LogicalAlignment, type ShapeBuilder } from './block';

/** An ornament is never wider than its column, so a `size.width` of Infinity fills the column. */
export function createOrnament(
  buildShapes: ShapeBuilder,
  size: Size,
  align: LogicalAlignment = 'center',
): Block {
  return (availableWidth, scale) => {
    const width = Math.min(availableWidth, size.width * scale);
    const height = size.height * scale;
    return {
      height,
      placeElements: (box) => [
        {
          kind: 'ornament',
          buildShapes,
          box: { x: getAlignedX(box, width, align), y: box.y, width, height },
        },
      ],
    };
  };
}

/**
 * A filled slot narrows to the aspect ratio of its artwork, so that the artwork aligns with the text. An empty slot
 * takes no height: `emptyOffset` is the fraction of its box that lies above its position in the flow.
 */
export function createSlot(
  assetKind: AssetKind,
  size: Size,
  align: LogicalAlignment = 'center',
  emptyOffset: number = 0.5,
): Block {
  return (availableWidth, scale, { design }) => {
    const artwork = design.slots[assetKind].asset?.artwork;
    const height = size.height * scale;
    const artworkSize = artwork?.kind === 'image' ? artwork.image : artwork?.kind === 'ink' ? artwork : size;
    const width = Math.min(
      availableWidth,
      size.width * scale,
      (height * artworkSize.width) / artworkSize.height,
    );
    return {
      height: artwork ? height : 0,
      placeElements: (box) => {
        const y = artwork ? box.y : box.y - height * emptyOffset;
        return [{ kind: 'slot', assetKind, box: { x: getAlignedX(box, width, align), y, width, height } }];
      },
    };
  };
}
