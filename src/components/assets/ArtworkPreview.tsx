import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AssetArtwork } from '../../domain/assets';
import type { Size } from '../../domain/geometry';
import { useImageSource } from '../../hooks/useImageSource';
import { layoutArtwork } from '../../rendering/artwork/layoutArtwork';
import { CertificateView } from '../../rendering/CertificateView';
import type { Scene } from '../../rendering/scene';
import { useColors } from '../../theme';

/** Draws a seal, logo or signature as a certificate does, on a transparent ground. Screen readers skip it. */
export function ArtworkPreview({ artwork, width, height }: Size & { artwork: AssetArtwork }): ReactElement {
  const { paper } = useColors();
  const getImageSource = useImageSource();
  const scene = useMemo<Scene>(() => {
    const contentLayers = layoutArtwork(artwork, { x: 0, y: 0, width, height }, paper);
    return { width, height, paperColor: null, backdropLayers: [], contentLayers };
  }, [artwork, width, height, paper]);
  return (
    <View aria-hidden>
      <CertificateView scene={scene} width={width} getImageSource={getImageSource} />
    </View>
  );
}
