import type { Gradient, Shape } from '../shapes';

function listGradients(shape: Shape): Gradient[] {
  if (shape.kind === 'group') return shape.children.flatMap(listGradients);
  return [shape.fill, shape.stroke].filter((paint) => typeof paint === 'object');
}

/** Returns each gradient object that `shapes` use, once. */
export function collectGradients(shapes: Shape[]): Gradient[] {
  return [...new Set(shapes.flatMap(listGradients))];
}
