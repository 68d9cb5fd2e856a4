import type { AssetArtwork, AssetKind, ImageArtwork, SealArtwork } from '../../src/domain/assets';
import { EMPTY_SLOTS, type CertificateDesign } from '../../src/domain/design';
import { buildDesign } from './factories';

export function buildSeal(overrides: Partial<SealArtwork> = {}): SealArtwork {
  return {
    kind: 'seal',
    shape: 'round',
    lines: ['RIVERSIDE', '2027', 'ACADEMY'],
    color: '#C1272D',
    border: 'double',
    ...overrides,
  };
}

export function buildImageArtwork(path: string): ImageArtwork {
  return { kind: 'image', image: { path, width: 400, height: 200 } };
}

export function buildDesignWithAsset(
  kind: AssetKind,
  artwork: AssetArtwork,
  id: string = 'asset',
): CertificateDesign {
  return buildDesign({ slots: { ...EMPTY_SLOTS, [kind]: { box: null, asset: { id, artwork } } } });
}
