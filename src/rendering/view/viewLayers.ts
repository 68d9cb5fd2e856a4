import type { Box } from '../../domain/geometry';
import type { ImageLayer, Scene, TextLayer } from '../scene';
import type { Shape } from '../shapes';
import { getShapeBounds } from './shapeBounds';

/** Adjacent shape layers, drawn by one `Svg` that covers `box`. */
export interface SvgLayer {
  kind: 'svg';
  shapeLists: Shape[][];
  box: Box;
}

type MergedLayer = SvgLayer | ImageLayer | TextLayer;

/** `key` stays the same when a field gains or loses its text, so that typing does not reload images. */
export type ViewLayer = MergedLayer & { key: string };

function mergeShapeLayers(scene: Scene): MergedLayer[] {
  const pageBox = { x: 0, y: 0, width: scene.width, height: scene.height };
  const layers: MergedLayer[] = [];
  for (const layer of [...scene.backdropLayers, ...scene.contentLayers]) {
    const previousLayer = layers.at(-1);
    if (layer.kind !== 'shapes') layers.push(layer);
    else if (previousLayer?.kind === 'svg') previousLayer.shapeLists.push(layer.shapes);
    else layers.push({ kind: 'svg', shapeLists: [layer.shapes], box: pageBox });
  }
  return layers;
}

function cropLayer(layer: MergedLayer, scene: Scene): MergedLayer[] {
  if (layer.kind !== 'svg') return [layer];
  const box = getShapeBounds(layer.shapeLists.flat(), scene);
  return box ? [{ ...layer, box }] : [];
}

function getLayerName(layer: MergedLayer): string {
  if (layer.kind === 'image') return layer.image.path;
  return layer.kind === 'text' && layer.fieldId ? layer.fieldId : layer.kind;
}

/** On Android each `Svg` owns a bitmap of its size, so shape layers are merged, then cropped to their content. */
export function buildViewLayers(scene: Scene): ViewLayer[] {
  // The bottom layer is the frame: it fills the page, and its paths are the slowest to measure.
  const layers = mergeShapeLayers(scene).flatMap((layer, index) =>
    index === 0 ? layer : cropLayer(layer, scene),
  );
  const countsByName = new Map<string, number>();
  return layers.map((layer) => {
    const name = getLayerName(layer);
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    return { ...layer, key: `${name}:${count}` };
  });
}
