import { useWindowDimensions } from 'react-native';

/** In points of unscaled text. A 390 pt phone is below it from 150% system text, and a 320 pt phone from 120%. */
const MIN_SCALED_WINDOW_WIDTH = 270;

/** Returns whether the system text is so large that a text needs the whole width of the window. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
