import { readFileSync } from 'node:fs';
import { getFaceFilePath, getLatinFaceFilePath } from '../../scripts/faceFiles';
import { buildCertificateHtml } from '../../src/rendering/buildCertificateHtml';
import type { Scene } from '../../src/rendering/scene';
import { listSceneResources } from '../../src/rendering/sceneResources';

/** Returns the print HTML of `scenes`, with the font files that the app would inline. */
export function buildPrintDocument(scenes: Scene[], imagesByPath: Record<string, Buffer> = {}): string {
  const { faceIds, latinFaceIds } = listSceneResources(scenes);
  const fontBase64ByFaceId = Object.fromEntries(
    faceIds.map((faceId) => {
      const fontPath = latinFaceIds.includes(faceId) ? getLatinFaceFilePath(faceId) : getFaceFilePath(faceId);
      return [faceId, readFileSync(fontPath, 'base64')];
    }),
  );
  const imageDataUriByPath = Object.fromEntries(
    Object.entries(imagesByPath).map(([path, bytes]) => [
      path,
      `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${bytes.toString('base64')}`,
    ]),
  );
  return buildCertificateHtml(scenes, { fontBase64ByFaceId, imageDataUriByPath });
}
