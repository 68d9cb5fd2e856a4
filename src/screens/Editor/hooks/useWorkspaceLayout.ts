import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../../domain/geometry';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { SIZES } from '../../../theme';

export interface WorkspaceLayout {
  isSideBySide: boolean;
  /** True when the keyboard, or a short window, leaves no room for the whole page above the form. */
  isCompact: boolean;
  canvasSize: Size;
}

/** The title bar and the footer. */
const BARS_HEIGHT = 132;
const MIN_REGULAR_WINDOW_HEIGHT = 520;
const MIN_CANVAS_HEIGHT = 56;
/** The tabs and one field, or with the keyboard open, one field and its error. */
const MIN_FORM_HEIGHT = { regular: 210, compact: 116 };
const MAX_CANVAS_HEIGHT_FRACTION = 0.52;
const SIDE_PANEL_WIDTH = 340;

export function useWorkspaceLayout(page: Size): WorkspaceLayout {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const contentWidth = useContentWidth(true);
  const freeHeight = windowHeight - top - Math.max(bottom, keyboardHeight) - BARS_HEIGHT;

  if (windowWidth >= SIZES.tabletWidth) {
    const canvasSize = {
      width: contentWidth - SIDE_PANEL_WIDTH - SIZES.gutter,
      height: Math.max(freeHeight - SIZES.gutter, MIN_CANVAS_HEIGHT),
    };
    return { isSideBySide: true, isCompact: false, canvasSize };
  }

  const isCompact = keyboardHeight > 0 || windowHeight < MIN_REGULAR_WINDOW_HEIGHT;
  const canvasHeight = Math.min(
    (contentWidth * page.height) / page.width,
    freeHeight * MAX_CANVAS_HEIGHT_FRACTION,
    freeHeight - MIN_FORM_HEIGHT[isCompact ? 'compact' : 'regular'],
  );
  return {
    isSideBySide: false,
    isCompact,
    canvasSize: { width: contentWidth, height: Math.max(canvasHeight, MIN_CANVAS_HEIGHT) },
  };
}
