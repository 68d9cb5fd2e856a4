import { EMPTY_BLOCK, type Block, type MeasuredBlock } from './block';

/** A weight and its block, or the weight of a gutter. Columns share the row's width by weight. */
export type RowItem = [weight: number, block: Block] | number;

/** `stretch` gives every column the full height of the row. */
export type RowAlignment = 'anchor' | 'top' | 'bottom' | 'stretch';

function getAnchorY(measured: MeasuredBlock, alignment: RowAlignment): number {
  if (alignment === 'anchor') {
    return measured.anchorY ?? measured.height / 2;
  }
  return alignment === 'bottom' ? measured.height : 0;
}

export function createRow(items: RowItem[], alignment: RowAlignment = 'anchor'): Block {
  const weightedBlocks = items.map((item) =>
    typeof item === 'number' ? ([item, EMPTY_BLOCK] as const) : item,
  );
  const weightTotal = weightedBlocks.reduce((total, [weight]) => total + weight, 0);

  return (rowWidth, scale, context) => {
    const columns = weightedBlocks.map(([weight, block]) => {
      const width = (rowWidth * weight) / weightTotal;
      const measured = block(width, scale, context);
      return { width, measured, anchorY: getAnchorY(measured, alignment) };
    });
    const heightAbove = Math.max(...columns.map((column) => column.anchorY));
    const heightBelow = Math.max(...columns.map((column) => column.measured.height - column.anchorY));
    return {
      height: heightAbove + heightBelow,
      placeElements: (box) => {
        let right = box.x;
        return columns.flatMap(({ width, measured, anchorY }) => {
          const x = right;
          right += width;
          const height = alignment === 'stretch' ? box.height : measured.height;
          return measured.placeElements({ x, y: box.y + heightAbove - anchorY, width, height });
        });
      },
    };
  };
}
