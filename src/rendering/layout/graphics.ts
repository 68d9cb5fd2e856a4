import type { AssetArtwork, AssetKind } from '../../domain/assets';
import type { Size } from '../../domain/geometry';
import { getAlignedX, type Block, type LogicalAlignment, type ShapeBuilder } from './block';

export type EmptySlotPosition = 'above' | 'middle' | 'below';

const FRACTIONS_ABOVE: Record<EmptySlotPosition, number> = { above: 1, middle: 0.5, below: 0 };
/** The outline of an empty slot has only the gaps between fields to lie in. */
const EMPTY_SLOT_SCALE = 0.78;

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

function getAspectRatio(artwork: AssetArtwork): number {
  if (artwork.kind === 'seal') {
    return 1;
  }
  const { width, height } = artwork.kind === 'image' ? artwork.image : artwork;
  return width / height;
}

/**
 * A filled slot narrows to its artwork, so that the artwork aligns with the text. An empty slot takes no height,
 * and the box that the Editor outlines for it lies at `emptyPosition`, relative to its position in the flow.
 */
export function createSlot(
  assetKind: AssetKind,
  size: Size,
  align: LogicalAlignment,
  emptyPosition: EmptySlotPosition,
): Block {
  return (availableWidth, scale, { design }) => {
    const artwork = design.slots[assetKind].asset?.artwork;
    const slotScale = artwork ? scale : scale * EMPTY_SLOT_SCALE;
    const height = size.height * slotScale;
    const artworkWidth = artwork ? height * getAspectRatio(artwork) : Infinity;
    const width = Math.min(availableWidth, size.width * slotScale, artworkWidth);
    return {
      height: artwork ? height : 0,
      placeElements: (box) => {
        const y = artwork ? box.y : box.y - height * FRACTIONS_ABOVE[emptyPosition];
        return [{ kind: 'slot', assetKind, box: { x: getAlignedX(box, width, align), y, width, height } }];
      },
    };
  };
}
