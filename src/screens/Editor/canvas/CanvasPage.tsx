import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DraggableBox } from '../../../components/DraggableBox';
import { ScenePreview } from '../../../components/ScenePreview';
import { toRelativeBox, type Point, type RelativeBox } from '../../../domain/geometry';
import { setMovedBox } from '../../../editing/elementEdits';
import { findElementBox, findNearestElement, isAssetKind, type ElementId } from '../../../editing/elements';
import { useTranslation } from '../../../hooks/useTranslation';
import { getBoxCenter } from '../../../rendering/geometry';
import { layoutCertificate } from '../../../rendering/layoutCertificate';
import { getBoxStyle } from '../../../rendering/view/getBoxStyle';
import { createThemedStyles, RADII, SIZES } from '../../../theme';
import { useDesign, useEditorActions, useEditorState, usePreview } from '../editorContext';
import { usePreviewBuilder } from '../hooks/usePreviewBuilder';

const PAGE_CENTER: Point = { x: 0.5, y: 0.5 };

/** An asset also snaps back into the slot that the composition gives it. */
function useSnapTargets(elementId: ElementId | null): Point[] {
  const design = useDesign();
  const { values } = usePreview();
  return useMemo(() => {
    if (!elementId || !isAssetKind(elementId)) return [PAGE_CENTER];
    const scene = layoutCertificate(setMovedBox(design, elementId, null), values);
    return [getBoxCenter(toRelativeBox(scene.slotBoxes[elementId], scene)), PAGE_CENTER];
  }, [design, values, elementId]);
}

/** The certificate with its selection. A tap selects the nearest element, and a drag moves the selected one. */
export function CanvasPage({ width, isDraggable }: { width: number; isDraggable: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const design = useDesign();
  const preview = usePreview();
  const buildDesignPreview = usePreviewBuilder();
  const selectedId = useEditorState((state) => state.selectedId);
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const { editDesign, selectElement, revealElement } = useEditorActions();
  const snapTargets = useSnapTargets(selectedId);
  // A drag renders only this component, and reaches the store as one edit when it ends.
  const [draggedBox, setDraggedBox] = useState<RelativeBox | null>(null);

  const { scene } =
    selectedId && draggedBox ? buildDesignPreview(setMovedBox(design, selectedId, draggedBox)) : preview;
  const selectedBox = selectedId && findElementBox(scene, design, selectedId);
  const scale = width / scene.width;
  const size = { width, height: scene.height * scale };

  function handleTap(elementId: ElementId | null): void {
    if (isAdjusting) return selectElement(elementId ?? selectedId);
    if (elementId) return revealElement(elementId);
    Keyboard.dismiss();
    selectElement(null);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const elementId = findNearestElement(
        scene,
        design,
        { x: x / scale, y: y / scale },
        SIZES.touchTarget / 2 / scale,
      );
      handleTap(elementId);
    });

  function finishDrag(elementId: ElementId, box: RelativeBox): void {
    editDesign((current) => setMovedBox(current, elementId, box));
    setDraggedBox(null);
  }

  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={[styles.page, size]}>
        <ScenePreview scene={scene} maxWidth={width} label={t('editor.canvas')} />
        {scene.overflowFieldIds.map((fieldId) => {
          const field = scene.fields[fieldId];
          return (
            field && <View key={fieldId} style={[getBoxStyle(field.box, scale), styles.overflowOutline]} />
          );
        })}
        {selectedId && selectedBox && (
          <DraggableBox
            key={selectedId}
            box={toRelativeBox(selectedBox, scene)}
            containerSize={size}
            isDisabled={!isDraggable}
            isResizable={isAdjusting}
            isAspectLocked={isAssetKind(selectedId)}
            snapTargets={snapTargets}
            onDrag={setDraggedBox}
            onChange={(box) => finishDrag(selectedId, box)}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { direction: 'ltr' },
  overflowOutline: {
    borderRadius: RADII.page,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.dangerFill,
    pointerEvents: 'none',
  },
}));
