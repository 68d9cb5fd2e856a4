/** Limits `value` to the range from `min` to `max`. It is a worklet, so gestures can call it on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
