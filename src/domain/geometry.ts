import type { Orientation, Paper } from './designOptions';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in points, measured from the top left corner of the page. */
export interface Box extends Point, Size {}

/** A rectangle in fractions (0 to 1) of its container, so that it survives a change of paper size. */
export type RelativeBox = Box;

const PORTRAIT_PAGE_SIZES: Record<Paper, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Returns the page size in points. */
export function getPageSize(paper: Paper, orientation: Orientation): Size {
  const { width, height } = PORTRAIT_PAGE_SIZES[paper];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}

export function toAbsoluteBox(box: RelativeBox, { width, height }: Size): Box {
  return { x: box.x * width, y: box.y * height, width: box.width * width, height: box.height * height };
}

export function toRelativeBox(box: Box, { width, height }: Size): RelativeBox {
  return { x: box.x / width, y: box.y / height, width: box.width / width, height: box.height / height };
}

/** Returns the largest box with the aspect ratio of `content`, centred in `container`. */
export function containInBox(content: Size, container: Box): Box {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: container.x + (container.width - width) / 2,
    y: container.y + (container.height - height) / 2,
    width,
    height,
  };
}
