import type { Scene } from './scene';
import { isSystemFace, type BundledFaceId } from './text/faces';
import { isInLatinSubset } from './text/latinSubset';

export interface SceneResources {
  faceIds: BundledFaceId[];
  /** The faces of `faceIds` whose Latin subset covers all of their text. */
  latinFaceIds: BundledFaceId[];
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
  const nonLatinFaceIds = new Set<BundledFaceId>();
  const imagePaths = new Set<string>();
  const layers = scenes.flatMap(({ backdropLayers, contentLayers }) =>
    hasSharedBackdrop ? contentLayers : [...backdropLayers, ...contentLayers],
  );
  for (const layer of layers) {
    if (layer.kind === 'image') imagePaths.add(layer.image.path);
    if (layer.kind !== 'text') continue;
    for (const { faceId, text } of layer.lines) {
      if (isSystemFace(faceId)) continue;
      faceIds.add(faceId);
      if (!isInLatinSubset(text)) nonLatinFaceIds.add(faceId);
    }
  }
  return {
    faceIds: [...faceIds],
    latinFaceIds: [...faceIds].filter((faceId) => !nonLatinFaceIds.has(faceId)),
    imagePaths: [...imagePaths],
  };
}
