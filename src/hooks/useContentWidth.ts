import { useWindowDimensions } from 'react-native';
import { SIZES } from '../theme';

/** Returns the width between the gutters of a layout. */
export function useContentWidth(isWide: boolean = false): number {
  const { width } = useWindowDimensions();
  return Math.min(width - 2 * SIZES.gutter, isWide ? SIZES.wideContentWidth : SIZES.contentWidth);
}

/** Returns the horizontal padding that centres the content of a layout in the window. */
export function useSidePadding(isWide: boolean = false): number {
  const { width } = useWindowDimensions();
  return (width - useContentWidth(isWide)) / 2;
}
