import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, RelativeBox, Size } from '../domain/geometry';

export interface BoxDragOptions {
  box: RelativeBox;
  /** The size on screen of the view that `box` is relative to. */
  containerSize: Size;
  /** Called once, when the finger lifts. */
  onChange: (box: RelativeBox) => void;
  /** Called on every movement, for content that follows the finger. */
  onDrag?: (box: RelativeBox) => void;
}

/** A worklet that returns the box after a drag by `offset`, in fractions of the container. */
type BoxTransform = (startBox: RelativeBox, offset: Point) => RelativeBox;

export interface BoxDrag {
  liveBox: SharedValue<RelativeBox>;
  /** Null between drags. */
  startBox: SharedValue<RelativeBox | null>;
  createGesture: (transformBox: BoxTransform) => PanGesture;
}

// Less than the distance that activates a scroll view or a zoomed parent, so this gesture activates first.
const ACTIVATION_DISTANCE = 5;

/** Follows drags of a box on the UI thread. */
export function useBoxDrag({ box, containerSize, onChange, onDrag }: BoxDragOptions): BoxDrag {
  const liveBox = useSharedValue(box);
  const startBox = useSharedValue<RelativeBox | null>(null);
  const { width, height } = containerSize;

  useEffect(() => {
    if (startBox.get() === null) liveBox.set(box);
  }, [box, liveBox, startBox]);

  function createGesture(transformBox: BoxTransform): PanGesture {
    return Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .maxPointers(1)
      .onStart(() => startBox.set(liveBox.get()))
      .onUpdate(({ translationX, translationY }) => {
        const originalBox = startBox.get();
        if (!originalBox) return;
        liveBox.set(transformBox(originalBox, { x: translationX / width, y: translationY / height }));
        if (onDrag) scheduleOnRN(onDrag, liveBox.get());
      })
      .onEnd(() => {
        startBox.set(null);
        scheduleOnRN(onChange, liveBox.get());
      });
  }

  return { liveBox, startBox, createGesture };
}
