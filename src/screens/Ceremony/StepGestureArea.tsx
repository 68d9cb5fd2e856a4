import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslation } from '../../hooks/useTranslation';

interface StepGestureAreaProps {
  /** Receives 1 for the next name and -1 for the previous one. */
  onStep: (step: number) => void;
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 40;
/** The content follows the finger by this fraction of its distance. */
const DRAG_FACTOR = 0.3;
const RETURN_DURATION_MS = 160;
/** A tap in this fraction of the width, at the side where reading starts, goes back. */
const PREVIOUS_AREA_FRACTION = 0.3;

export function StepGestureArea({ onStep, children }: StepGestureAreaProps): ReactElement {
  const isRtl = useTranslation().direction === 'rtl';
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('ceremony-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_FACTOR))
    .onEnd(({ translationX }, isCompleted) => {
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      const forwardDistance = isRtl ? translationX : -translationX;
      if (isCompleted && Math.abs(forwardDistance) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(onStep, Math.sign(forwardDistance));
    });
  const tap = Gesture.Tap().onEnd(({ absoluteX }, isCompleted) => {
    const distanceFromStart = isRtl ? width - absoluteX : absoluteX;
    if (isCompleted) scheduleOnRN(onStep, distanceFromStart < width * PREVIOUS_AREA_FRACTION ? -1 : 1);
  });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' }, fill: { flex: 1 } });
