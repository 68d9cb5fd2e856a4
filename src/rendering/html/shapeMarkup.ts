import type { Gradient, Paint, Shape } from '../shapes';
import { buildElement } from './markup';
import type { SvgDefinitions } from './svgDefinitions';

function buildGradientMarkup(gradient: Gradient, id: string): string {
  const stops = gradient.stops
    .map(({ offset, color }) => buildElement('stop', { offset, 'stop-color': color }))
    .join('');
  if (gradient.kind === 'radial') return buildElement('radialGradient', { id }, stops);
  const { x1, y1, x2, y2 } = gradient;
  return buildElement('linearGradient', { id, x1, y1, x2, y2 }, stops);
}

function formatPaint(paint: Paint | undefined, definitions: SvgDefinitions): string | undefined {
  if (typeof paint !== 'object') return paint;
  return `url(#${definitions.getOrAddId(JSON.stringify(paint), (id) => buildGradientMarkup(paint, id))})`;
}

function buildShapeMarkup(shape: Shape, definitions: SvgDefinitions): string {
  if (shape.kind === 'group') {
    const transform = `matrix(${shape.transform.join(' ')})`;
    return buildElement('g', { transform }, buildShapesMarkup(shape.children, definitions));
  }
  const lineStyle = shape.isRounded ? 'round' : undefined;
  return buildElement('path', {
    d: shape.pathData,
    fill: formatPaint(shape.fill, definitions) ?? 'none',
    'fill-rule': shape.fillRule,
    stroke: formatPaint(shape.stroke, definitions),
    'stroke-width': shape.strokeWidth,
    'stroke-linecap': lineStyle,
    'stroke-linejoin': lineStyle,
    opacity: shape.opacity,
  });
}

export function buildShapesMarkup(shapes: Shape[], definitions: SvgDefinitions): string {
  return shapes.map((shape) => buildShapeMarkup(shape, definitions)).join('');
}
