import { parseColor } from '../../domain/colors';
import { createBoundedCache } from '../boundedCache';
import type { Gradient, GradientStop } from '../shapes';
import { getPathBounds } from '../view/shapeBounds';
import { createResource, formatNumbers, type PdfResource } from './pdfNode';

const MAX_CACHE_ENTRY_COUNT = 300;
const RADIAL_GEOMETRY = '/ShadingType 3 /Coords [0.5 0.5 0 0.5 0.5 0.5]';

const resourceCache = createBoundedCache<PdfResource>(MAX_CACHE_ENTRY_COUNT);

function getDictionaryResource(category: PdfResource['category'], entries: string): PdfResource {
  return resourceCache.getOrCreate(entries, () => createResource(category, () => ({ entries })));
}

export function formatRgb(color: string): string {
  return formatNumbers(parseColor(color).map((channel) => channel / 255));
}

/** Returns a stitching function over 0 to 1, with one linear piece between each two stops. */
function formatColorFunction(stops: GradientStop[]): string {
  const firstStop = stops[0];
  const lastStop = stops[stops.length - 1];
  const paddedStops = [
    ...(firstStop.offset > 0 ? [{ ...firstStop, offset: 0 }] : []),
    ...stops,
    ...(lastStop.offset < 1 ? [{ ...lastStop, offset: 1 }] : []),
  ];
  const colors = paddedStops.map(({ color }) => formatRgb(color));
  const pieces = colors
    .slice(1)
    .map((color, index) => `<</FunctionType 2 /Domain [0 1] /N 1 /C0 [${colors[index]}] /C1 [${color}]>>`);
  const bounds = formatNumbers(paddedStops.slice(1, -1).map(({ offset }) => offset));
  const encoding = '0 1 '.repeat(pieces.length);
  return `<</FunctionType 3 /Domain [0 1] /Functions [${pieces.join(' ')}] /Bounds [${bounds}] /Encode [${encoding}]>>`;
}

/** Returns null for a path without width or height, on which SVG paints no gradient either. */
export function getGradientPattern(gradient: Gradient, pathData: string): PdfResource | null {
  const [left, top, right, bottom] = getPathBounds(pathData);
  if (right <= left || bottom <= top) return null;
  const geometry =
    gradient.kind === 'radial'
      ? RADIAL_GEOMETRY
      : `/ShadingType 2 /Coords [${formatNumbers([gradient.x1, gradient.y1, gradient.x2, gradient.y2])}]`;
  const shading = `${geometry} /ColorSpace /DeviceRGB /Extend [true true] /Function ${formatColorFunction(gradient.stops)}`;
  const matrix = formatNumbers([right - left, 0, 0, bottom - top, left, top]);
  return getDictionaryResource('Pattern', `/PatternType 2 /Matrix [${matrix}] /Shading <<${shading}>>`);
}

export function getOpacityState(opacity: number): PdfResource {
  const alpha = formatNumbers([opacity]);
  return getDictionaryResource('ExtGState', `/ca ${alpha} /CA ${alpha}`);
}
