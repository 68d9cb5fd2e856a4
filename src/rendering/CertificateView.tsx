import { Image } from 'expo-image';
import { memo, useMemo, Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from './scene';
import { getBoxStyle } from './view/getBoxStyle';
import { SvgLayerView } from './view/SvgLayerView';
import { TextLineView } from './view/TextLineView';
import { useImagesDisplayed } from './view/useImagesDisplayed';
import { buildViewLayers, type ViewLayer } from './view/viewLayers';

export interface CertificateViewProps {
  scene: Scene;
  /** The height follows from the aspect ratio of the scene. */
  width: number;
  getImageSource: (path: string) => { uri: string };
  /** Called once for each `scene` object, when all of its images are on screen or it has none. */
  onImagesDisplayed?: () => void;
  onImageError?: (path: string) => void;
}

/** Draws a scene. Each line of a field has the testID `certificate-text-<fieldId>`. */
export const CertificateView = memo(function CertificateView({
  scene,
  width,
  getImageSource,
  onImagesDisplayed,
  onImageError,
}: CertificateViewProps): ReactElement {
  const layers = useMemo(() => buildViewLayers(scene), [scene]);
  const markImageDisplayed = useImagesDisplayed(layers, onImagesDisplayed);
  const scale = width / scene.width;

  function renderLayer(layer: ViewLayer): ReactElement {
    switch (layer.kind) {
      case 'svg':
        return <SvgLayerView key={layer.key} layer={layer} scale={scale} />;
      case 'image':
        return (
          <Image
            key={layer.key}
            testID="certificate-image"
            source={getImageSource(layer.image.path)}
            style={getBoxStyle(layer.box, scale)}
            contentFit="contain"
            cachePolicy="memory"
            onDisplay={() => markImageDisplayed(layer.key)}
            onError={() => onImageError?.(layer.image.path)}
          />
        );
      case 'text':
        return (
          <Fragment key={layer.key}>
            {layer.lines.map((line, index) => (
              <TextLineView
                key={index}
                line={line}
                scale={scale}
                language={scene.language}
                testID={layer.fieldId ? `certificate-text-${layer.fieldId}` : undefined}
              />
            ))}
          </Fragment>
        );
    }
  }

  return (
    <View
      testID="certificate-view"
      collapsable={false}
      style={[
        styles.page,
        { width, height: scene.height * scale, backgroundColor: scene.paperColor ?? undefined },
      ]}
    >
      {width > 0 && layers.map(renderLayer)}
    </View>
  );
});

const styles = StyleSheet.create({
  // Under an RTL root, `left` and `textAlign` would be mirrored.
  page: { direction: 'ltr', overflow: 'hidden', pointerEvents: 'none' },
});
