import { useState } from 'react';
import { PixelRatio, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp } from '../domain/clamp';
import type { Point, Size } from '../domain/geometry';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
/** On Android each `Svg` allocates a bitmap of its layout size. */
const MAX_LAYOUT_EDGE_PIXELS = 3000;

/** `x` and `y` are the offset of the centre of the content from the centre of the viewport. */
type ZoomTransform = { zoom: number; x: number; y: number };

interface ZoomGesture {
  gesture: ComposedGesture;
  /** `gesture` without the double tap, for content that handles taps itself. */
  panAndPinch: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** The value at the end of the last gesture or `changeZoom` call. */
  settledZoom: number;
  /** Content stays sharp when it is laid out this much larger and scaled back down. */
  layoutScale: number;
  changeZoom: (zoom: number) => void;
  /** `point` is in fractions of the content. */
  centerOnPoint: (point: Point, zoom: number) => void;
}

/** Keeps the content point under (`focalX`, `focalY`) in place. Both are measured from the viewport centre. */
function zoomAroundPoint(
  current: ZoomTransform,
  requestedZoom: number,
  focalX: number,
  focalY: number,
): ZoomTransform {
  'worklet';
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  const ratio = zoom / current.zoom;
  return { zoom, x: focalX - (focalX - current.x) * ratio, y: focalY - (focalY - current.y) * ratio };
}

function clampOffset({ zoom, x, y }: ZoomTransform, content: Size, viewport: Size): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, (content.width * zoom - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * zoom - viewport.height) / 2);
  return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Pinch, pan and double tap for `content`, which is centred in `viewport` at zoom 1. */
export function useZoomGesture(content: Size, viewport: Size): ZoomGesture {
  const transform = useSharedValue<ZoomTransform>({ zoom: MIN_ZOOM, x: 0, y: 0 });
  const [settledZoom, setSettledZoom] = useState(MIN_ZOOM);
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;

  function animateTransform(target: ZoomTransform): void {
    transform.set(withTiming(clampOffset(target, content, viewport)));
    setSettledZoom(target.zoom);
  }

  function changeZoom(zoom: number, focalX: number = 0, focalY: number = 0): void {
    animateTransform(zoomAroundPoint(transform.get(), zoom, focalX, focalY));
  }

  function centerOnPoint({ x, y }: Point, zoom: number): void {
    animateTransform({ zoom, x: (0.5 - x) * content.width * zoom, y: (0.5 - y) * content.height * zoom });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const current = transform.get();
      const zoomed = zoomAroundPoint(current, current.zoom * scaleChange, focalX - centerX, focalY - centerY);
      transform.set(clampOffset(zoomed, content, viewport));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, transform.get().zoom));
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = transform.get();
      transform.set(clampOffset({ zoom, x: x + changeX, y: y + changeY }, content, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(({ x, y }) =>
      changeZoom(settledZoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, x - centerX, y - centerY),
    );

  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  const panAndPinch = Gesture.Simultaneous(pinch, pan);
  const maxLayoutScale = MAX_LAYOUT_EDGE_PIXELS / PixelRatio.get() / Math.max(content.width, content.height);
  return {
    gesture: Gesture.Race(doubleTap, panAndPinch),
    panAndPinch,
    animatedStyle,
    settledZoom,
    layoutScale: Math.min(settledZoom, maxLayoutScale),
    changeZoom,
    centerOnPoint,
  };
}
