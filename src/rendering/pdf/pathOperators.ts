import svgPath from 'svgpath';
import { createBoundedCache } from '../boundedCache';
import { formatNumbers } from './pdfNode';

const MAX_CACHE_ENTRY_COUNT = 300;

const operatorCache = createBoundedCache<string>(MAX_CACHE_ENTRY_COUNT);

/** (`x`, `y`) is the current point. The segment is absolute, and neither an arc nor a shorthand. */
function convertSegment(command: string, values: number[], x: number, y: number): string {
  switch (command) {
    case 'M':
      return `${formatNumbers(values)} m`;
    case 'L':
      return `${formatNumbers(values)} l`;
    case 'H':
      return `${formatNumbers([values[0], y])} l`;
    case 'V':
      return `${formatNumbers([x, values[0]])} l`;
    case 'C':
      return `${formatNumbers(values)} c`;
    case 'Q': {
      // PDF has cubic curves only. Their control points are two thirds of the way to the quadratic one.
      const [controlX, controlY, endX, endY] = values;
      const controls = [x + 2 * controlX, y + 2 * controlY, endX + 2 * controlX, endY + 2 * controlY];
      return `${formatNumbers([...controls.map((value) => value / 3), endX, endY])} c`;
    }
    default:
      return 'h';
  }
}

/** Converts SVG path data to PDF path construction operators. */
export function getPathOperators(pathData: string): string {
  return operatorCache.getOrCreate(pathData, () => {
    const operators: string[] = [];
    svgPath(pathData)
      .abs()
      .unshort()
      .unarc()
      .iterate((segment, _, x, y) => {
        operators.push(convertSegment(segment[0], segment.slice(1) as number[], x, y));
      });
    return operators.join('\n');
  });
}
