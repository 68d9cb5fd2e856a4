import type { Box } from '../../domain/geometry';
import { getAlignedX, type Block, type LogicalAlignment, type ShapeBuilder } from './block';

/** In points. */
interface Padding {
  horizontal: number;
  top: number;
  bottom: number;
}

/** Narrows `block` to at most `maxWidth` points. */
export function limitWidth(block: Block, maxWidth: number, align: LogicalAlignment = 'center'): Block {
  return (availableWidth, scale, context) => {
    const width = Math.min(availableWidth, maxWidth);
    const measured = block(width, scale, context);
    return {
      ...measured,
      placeElements: (box) => measured.placeElements({ ...box, x: getAlignedX(box, width, align), width }),
    };
  };
}

export interface Panel {
  buildShapes: ShapeBuilder;
  padding: Padding;
  /** Returns the area of a panel that reaches beyond its position in the flow. */
  getExtent?: (box: Box) => Box;
}

/** Draws a solid ornament behind `block`. A panel with no content is not drawn. */
export function createPanel({ buildShapes, padding, getExtent }: Panel, block: Block): Block {
  return (panelWidth, scale, context) => {
    const width = panelWidth - 2 * padding.horizontal * scale;
    const paddingHeight = (padding.top + padding.bottom) * scale;
    const content = block(width, scale, context);
    if (content.height === 0) {
      return content;
    }
    return {
      height: content.height + paddingHeight,
      placeElements: (box) => [
        { kind: 'ornament', box: getExtent?.(box) ?? box, buildShapes, isPanel: true },
        ...content.placeElements({
          x: getAlignedX(box, width, 'center'),
          y: box.y + padding.top * scale,
          width,
          height: box.height - paddingHeight,
        }),
      ],
    };
  };
}

/** Draws blocks over one another, in order, aligned at the top. */
export function createOverlay(blocks: Block[]): Block {
  return (width, scale, context) => {
    const layers = blocks.map((block) => block(width, scale, context));
    return {
      height: Math.max(...layers.map((layer) => layer.height)),
      placeElements: (box) =>
        layers.flatMap((layer) => layer.placeElements({ ...box, height: layer.height })),
    };
  };
}
