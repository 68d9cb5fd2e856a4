import type { Block, LayoutContext, MeasuredBlock } from './block';

/** A block, or a gap in points. */
export type StackItem = Block | number;

interface StackEntry {
  gapBefore: number;
  measured: MeasuredBlock;
}

/** Gaps around an empty block collapse to the largest, and gaps before the first or after the last are dropped. */
function measureEntries(
  items: StackItem[],
  width: number,
  scale: number,
  context: LayoutContext,
): StackEntry[] {
  const entries: StackEntry[] = [];
  let pendingGap = 0;
  let hasContent = false;
  for (const item of items) {
    if (typeof item === 'number') {
      pendingGap = hasContent ? Math.max(pendingGap, item * scale) : 0;
      continue;
    }
    const measured = item(width, scale, context);
    entries.push({ gapBefore: measured.height > 0 ? pendingGap : 0, measured });
    if (measured.height > 0) {
      pendingGap = 0;
      hasContent = true;
    }
  }
  return entries;
}

/**
 * Stacks blocks from top to bottom. Spare height goes to the gaps in proportion to their sizes, and to the top and
 * bottom margins as if each were a gap of `marginWeight` points.
 */
export function createStack(items: StackItem[], marginWeight: number = 10): Block {
  return (width, scale, context) => {
    const entries = measureEntries(items, width, scale, context);
    const gapTotal = entries.reduce((total, entry) => total + entry.gapBefore, 0);
    const height = entries.reduce((total, entry) => total + entry.measured.height, gapTotal);
    const weightTotal = gapTotal + 2 * marginWeight;
    return {
      height,
      placeElements: (box) => {
        const growth = weightTotal > 0 ? (box.height - height) / weightTotal : 0;
        let bottom = box.y + marginWeight * growth;
        return entries.flatMap(({ gapBefore, measured }) => {
          const y = bottom + gapBefore * (1 + growth);
          bottom = y + measured.height;
          return measured.placeElements({ x: box.x, y, width, height: measured.height });
        });
      },
    };
  };
}

/** Stacks two blocks, and makes the edge between them the anchor that a row aligns. */
export function createAnchoredPair(upperBlock: Block, lowerBlock: Block): Block {
  return (width, scale, context) => {
    const upper = upperBlock(width, scale, context);
    const lower = lowerBlock(width, scale, context);
    return {
      height: upper.height + lower.height,
      anchorY: upper.height,
      placeElements: ({ x, y }) => [
        ...upper.placeElements({ x, y, width, height: upper.height }),
        ...lower.placeElements({ x, y: y + upper.height, width, height: lower.height }),
      ],
    };
  };
}
