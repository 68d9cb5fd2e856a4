import type { Scene } from './scene';
import { isSystemFace, type BundledFaceId } from './text/faces';

export interface SceneResources {
  faceIds: BundledFaceId[];
  imagePaths: string[];
}

interface ResourceOptions {
  /** Leaves out the backdrop layers, which one image replaces. */
  hasSharedBackdrop?: boolean;
}

/** Lists the bundled faces and the stored images that `scenes` draw, each once. */
export function listSceneResources(
  scenes: Scene[],
  { hasSharedBackdrop }: ResourceOptions = {},
): SceneResources {
  const faceIds = new Set<BundledFaceId>();
  const imagePaths = new Set<string>();
  const layers = scenes.flatMap(({ backdropLayers, contentLayers }) =>
    hasSharedBackdrop ? contentLayers : [...backdropLayers, ...contentLayers],
  );
  for (const layer of layers) {
    if (layer.kind === 'image') imagePaths.add(layer.image.path);
    if (layer.kind !== 'text') continue;
    for (const { faceId } of layer.lines) {
      if (!isSystemFace(faceId)) faceIds.add(faceId);
    }
  }
  return { faceIds: [...faceIds], imagePaths: [...imagePaths] };
}
