import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { toRelativeBox, type Size } from '../../../domain/geometry';
import { findElementBox } from '../../../editing/elements';
import { MIN_ZOOM, useZoomGesture } from '../../../hooks/useZoomGesture';
import { getBoxCenter, insetPage } from '../../../rendering/geometry';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { useDesign, useEditorState, usePreview } from '../editorContext';
import { CanvasPage } from './CanvasPage';
import { ZoomButtons } from './ZoomButtons';

interface EditorCanvasProps {
  size: Size;
  /** Fits the selected element, not the whole page, into the height. */
  isCropped: boolean;
}

export function EditorCanvas({ size, isCropped }: EditorCanvasProps): ReactElement {
  const styles = useStyles();
  const design = useDesign();
  const { scene } = usePreview();
  const selectedId = useEditorState((state) => state.selectedId);

  const focusBox = (selectedId && findElementBox(scene, design, selectedId)) ?? insetPage(scene, 0);
  const focusPoint = getBoxCenter(toRelativeBox(focusBox, scene));
  const maxScale = isCropped ? (size.height - SPACING.sm) / focusBox.height : size.height / scene.height;
  const scale = Math.min(size.width / scene.width, maxScale);
  const pageSize = { width: scene.width * scale, height: scene.height * scale };
  const { panAndPinch, animatedStyle, settledZoom, layoutScale, centerOnPoint } = useZoomGesture(
    pageSize,
    size,
  );

  const centerSelection = useEffectEvent(() => centerOnPoint(focusPoint, isCropped ? MIN_ZOOM : settledZoom));
  // Typing moves a field when its lines wrap, and only a cropped page has to follow it.
  const followedY = isCropped ? focusPoint.y : null;
  useEffect(() => centerSelection(), [selectedId, followedY, size.height, pageSize.width, pageSize.height]);

  const visiblePageSize = {
    width: Math.min(size.width, pageSize.width * settledZoom),
    height: Math.min(size.height, pageSize.height * settledZoom),
  };
  return (
    <View style={[styles.centered, size]}>
      {/* The viewport clips the shadow of the page. */}
      <View style={[styles.shadow, visiblePageSize]} />
      <GestureDetector gesture={panAndPinch}>
        <View testID="editor-viewport" collapsable={false} style={[styles.centered, styles.viewport, size]}>
          <Animated.View style={[styles.centered, pageSize, animatedStyle]}>
            <View style={{ transform: [{ scale: 1 / layoutScale }] }}>
              <CanvasPage width={pageSize.width * layoutScale} isDraggable={!isCropped} />
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {!isCropped && <ZoomButtons zoom={settledZoom} onChange={(zoom) => centerOnPoint(focusPoint, zoom)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  viewport: { borderRadius: RADII.page, overflow: 'hidden' },
  shadow: { position: 'absolute', borderRadius: RADII.page, boxShadow: colors.pageShadow },
}));
