import { zlibSync } from 'fflate';
import { createBoundedCache } from '../boundedCache';
import type { Paint, PathShape, Shape } from '../shapes';
import { encodeLatin1 } from './objectWriter';
import { formatRgb, getGradientPattern, getOpacityState } from './paints';
import { getPathOperators } from './pathOperators';
import { createResource, formatNumbers, formatResources, type Drawing, type PdfResource } from './pdfNode';

const MAX_CACHE_ENTRY_COUNT = 300;
const MIN_COMPRESSED_LENGTH = 4000;
const SVG_MITER_LIMIT = 4;
/** A form is clipped to its box, so the box exceeds every coordinate system that the artwork uses. */
const FORM_ENTRIES = '/Type /XObject /Subtype /Form /BBox [-10000 -10000 10000 10000]';
const PAINT_OPERATORS = {
  fill: { color: 'rg', colorSpace: 'cs', pattern: 'scn' },
  stroke: { color: 'RG', colorSpace: 'CS', pattern: 'SCN' },
};

// Frames and emblems keep their identity between pages. Ornaments and signatures are equal only in content.
const formsByShapes = new WeakMap<Shape[], PdfResource>();
const formsByOperators = createBoundedCache<PdfResource>(MAX_CACHE_ENTRY_COUNT);

/** Returns whether there is anything to paint with. */
function selectPaint(
  drawing: Drawing,
  role: 'fill' | 'stroke',
  paint: Paint | undefined,
  pathData: string,
): boolean {
  const operators = PAINT_OPERATORS[role];
  if (typeof paint === 'string') {
    drawing.operators += `${formatRgb(paint)} ${operators.color} `;
    return true;
  }
  const pattern = paint && getGradientPattern(paint, pathData);
  if (!pattern) return false;
  drawing.resources.add(pattern);
  drawing.operators += `/Pattern ${operators.colorSpace} ${pattern.name} ${operators.pattern} `;
  return true;
}

function getPaintingOperator(isFilled: boolean, isStroked: boolean, fillRule: PathShape['fillRule']): string {
  if (!isFilled) return isStroked ? 'S' : 'n';
  return (isStroked ? 'B' : 'f') + (fillRule === 'evenodd' ? '*' : '');
}

function drawPath(drawing: Drawing, shape: PathShape): void {
  const { pathData, strokeWidth = 1, isRounded, opacity } = shape;
  const pathOperators = getPathOperators(pathData);
  if (pathOperators === '') return;

  drawing.operators += 'q ';
  const isFilled = selectPaint(drawing, 'fill', shape.fill, pathData);
  const isStroked = selectPaint(drawing, 'stroke', shape.stroke, pathData);
  if (isStroked)
    drawing.operators += `${formatNumbers([strokeWidth])} w ${isRounded ? '1 J 1 j' : `${SVG_MITER_LIMIT} M`} `;
  if (opacity !== undefined) {
    const state = getOpacityState(opacity);
    drawing.resources.add(state);
    drawing.operators += `${state.name} gs `;
  }
  drawing.operators += `${pathOperators} ${getPaintingOperator(isFilled, isStroked, shape.fillRule)} Q\n`;
}

function createForm({ operators, resources }: Drawing): PdfResource {
  const isCompressed = operators.length >= MIN_COMPRESSED_LENGTH;
  const streamBytes = isCompressed
    ? zlibSync(encodeLatin1(operators), { level: 1 })
    : encodeLatin1(operators);
  const filter = isCompressed ? ' /Filter /FlateDecode' : '';
  return createResource('XObject', (writeNode) => ({
    entries: `${FORM_ENTRIES} ${formatResources(resources, writeNode)}${filter}`,
    streamBytes,
  }));
}

/** Draws a form or an image, transformed by the six numbers of `matrix`. */
export function drawXObject(drawing: Drawing, xObject: PdfResource, matrix?: readonly number[]): void {
  drawing.resources.add(xObject);
  drawing.operators += matrix
    ? `q ${formatNumbers(matrix)} cm ${xObject.name} Do Q\n`
    : `${xObject.name} Do\n`;
}

/** Returns a form XObject that draws `shapes`. A file holds it once, however many pages use it. */
export function getShapesForm(shapes: Shape[]): PdfResource {
  const cachedForm = formsByShapes.get(shapes);
  if (cachedForm) return cachedForm;

  const drawing: Drawing = { operators: '', resources: new Set() };
  for (const shape of shapes) {
    // A group is a form of its own, because a pattern follows the space of its form and ignores `cm`.
    if (shape.kind === 'group') drawXObject(drawing, getShapesForm(shape.children), shape.transform);
    else drawPath(drawing, shape);
  }
  const form = formsByOperators.getOrCreate(drawing.operators, () => createForm(drawing));
  formsByShapes.set(shapes, form);
  return form;
}
