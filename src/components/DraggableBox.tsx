import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  DEFAULT_MIN_BOX_SIZE,
  moveBox,
  resizeFromCorner,
  snapBox,
  type Corner,
  type ResizeLimits,
} from '../domain/boxEditing';
import type { Point, Size } from '../domain/geometry';
import { useBoxDrag, type BoxDrag, type BoxDragOptions } from '../hooks/useBoxDrag';
import { useServiceContext } from '../hooks/useServiceContext';
import { createThemedStyles, RADII, SIZES } from '../theme';

interface DraggableBoxProps extends BoxDragOptions, Partial<ResizeLimits> {
  isResizable?: boolean;
  /** Lets every touch through to the views below. */
  isDisabled?: boolean;
  /** Points that attract the centre of the box, in fractions of the container. Each shows its guides. */
  snapTargets?: Point[];
  /** Fills the box and follows it. */
  children?: ReactNode;
}

interface PartProps {
  drag: BoxDrag;
  containerSize: Size;
}

const CORNERS: Record<string, Corner> = {
  'top-left': { x: -1, y: -1 },
  'top-right': { x: 1, y: -1 },
  'bottom-left': { x: -1, y: 1 },
  'bottom-right': { x: 1, y: 1 },
};
const SNAP_DISTANCE = 5;
const HANDLE_SIZE = 12;
const TARGET_SIZE = SIZES.touchTarget;

function SnapGuide({
  drag,
  containerSize,
  axis,
  position,
}: PartProps & { axis: 'x' | 'y'; position: number }): ReactElement {
  const styles = useStyles();
  const { signalSelection } = useServiceContext().haptics;
  const { liveBox, startBox } = drag;
  const dimension = axis === 'x' ? 'width' : 'height';
  const length = containerSize[dimension];
  const isSnapped = useDerivedValue(() => {
    const center = liveBox.get()[axis] + liveBox.get()[dimension] / 2;
    return startBox.get() !== null && Math.abs(center - position) * length < 0.5;
  });
  useAnimatedReaction(
    () => isSnapped.get(),
    (isSnappedNow, wasSnapped) => {
      if (isSnappedNow && !wasSnapped) scheduleOnRN(signalSelection);
    },
  );
  const visibility = useAnimatedStyle(() => ({ opacity: isSnapped.get() ? 1 : 0 }));
  const line = axis === 'x' ? { left: position * length, width: 1 } : { top: position * length, height: 1 };
  return <Animated.View style={[styles.guide, containerSize, line, visibility]} />;
}

function CornerHandle({
  drag,
  containerSize,
  name,
  limits,
}: PartProps & { name: string; limits: ResizeLimits }): ReactElement {
  const styles = useStyles();
  const { liveBox } = drag;
  const corner = CORNERS[name];
  const gesture = drag.createGesture((startBox, offset) => {
    'worklet';
    return resizeFromCorner(startBox, corner, offset, limits);
  });
  const position = useAnimatedStyle(() => {
    const { x, y, width, height } = liveBox.get();
    // The handles of a thin box stay apart.
    const halfHeight = Math.max(height * containerSize.height, HANDLE_SIZE + 2) / 2;
    return {
      left: (corner.x > 0 ? x + width : x) * containerSize.width - TARGET_SIZE / 2,
      top: (y + height / 2) * containerSize.height + corner.y * halfHeight - TARGET_SIZE / 2,
    };
  });
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID={`resize-handle-${name}`} style={[styles.handleTarget, position]}>
        <View style={styles.handle} />
      </Animated.View>
    </GestureDetector>
  );
}

/**
 * An outline that moves and resizes by drag. It overlays its parent, whose size is `containerSize`.
 * Screen readers skip it, so show a NudgePad for the same box.
 */
export function DraggableBox({
  isResizable = true,
  isDisabled,
  isAspectLocked = false,
  minSize = DEFAULT_MIN_BOX_SIZE,
  snapTargets = [],
  children,
  ...dragOptions
}: DraggableBoxProps): ReactElement {
  const styles = useStyles();
  const drag = useBoxDrag(dragOptions);
  const { liveBox } = drag;
  const { width, height } = dragOptions.containerSize;
  const partProps = { drag, containerSize: { width, height } };

  const moveGesture = drag.createGesture((startBox, offset) => {
    'worklet';
    return snapBox(moveBox(startBox, offset), snapTargets, {
      x: SNAP_DISTANCE / width,
      y: SNAP_DISTANCE / height,
    });
  });
  const outlineFrame = useAnimatedStyle(() => {
    const box = liveBox.get();
    return {
      left: box.x * width,
      top: box.y * height,
      width: box.width * width,
      height: box.height * height,
    };
  });
  // The target lies over the handles, so that the middle of a small box still moves it.
  const moveTargetFrame = useAnimatedStyle(() => {
    const box = liveBox.get();
    const inset = isResizable ? Math.min(TARGET_SIZE / 2, (box.width * width) / 5) : 0;
    const targetHeight = Math.max(box.height * height, TARGET_SIZE);
    return {
      left: box.x * width + inset,
      top: (box.y + box.height / 2) * height - targetHeight / 2,
      width: box.width * width - 2 * inset,
      height: targetHeight,
    };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay, isDisabled && styles.disabled]}>
      {snapTargets.flatMap(({ x, y }, index) => [
        <SnapGuide key={`x${index}`} {...partProps} axis="x" position={x} />,
        <SnapGuide key={`y${index}`} {...partProps} axis="y" position={y} />,
      ])}
      <Animated.View style={[styles.outline, outlineFrame]}>{children}</Animated.View>
      {isResizable &&
        Object.keys(CORNERS).map((name) => (
          <CornerHandle key={name} {...partProps} name={name} limits={{ minSize, isAspectLocked }} />
        ))}
      <GestureDetector gesture={moveGesture}>
        <Animated.View testID="draggable-box" style={[styles.moveTarget, moveTargetFrame]} />
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Under an RTL root, `left` would be mirrored.
  overlay: { direction: 'ltr', pointerEvents: 'box-none' },
  disabled: { pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderRadius: RADII.page,
    outlineStyle: 'solid',
    outlineWidth: 1.5,
    outlineColor: colors.accent,
    pointerEvents: 'none',
  },
  moveTarget: { position: 'absolute' },
  guide: { position: 'absolute', backgroundColor: colors.accent, pointerEvents: 'none' },
  handleTarget: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
  },
}));
