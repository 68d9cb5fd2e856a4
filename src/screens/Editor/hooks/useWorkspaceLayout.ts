import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../../domain/geometry';
import { useContentWidth } from '../../../hooks/useContentWidth';
import { isLandscape } from '../../../rendering/geometry';
import { SIZES } from '../../../theme';

export interface WorkspaceLayout {
  isSideBySide: boolean;
  /** True when the keyboard, or a short window, leaves no space for the whole page above the form. */
  isCompact: boolean;
  canvasSize: Size;
  formHeight: number;
}

/** The title bar and the footer. */
const BARS_HEIGHT = 132;
const MIN_REGULAR_WINDOW_HEIGHT = 520;
const MIN_CANVAS_HEIGHT = 56;
const SIDE_PANEL_WIDTH = 340;
/** The form needs space for the tabs and one field. */
const REGULAR_LIMITS = { maxCanvasFraction: 0.56, minFormHeight: 210 };
/** The form needs space for one field and its error. */
const COMPACT_LIMITS = { maxCanvasFraction: 0.42, minFormHeight: 116 };

export function useWorkspaceLayout(page: Size): WorkspaceLayout {
  const windowSize = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const freeHeight = windowSize.height - top - Math.max(bottom, keyboardHeight) - BARS_HEIGHT;

  // An upright tablet shows a landscape page much larger above the form than beside it.
  const isSideBySide =
    windowSize.width >= SIZES.tabletWidth && (isLandscape(windowSize) || !isLandscape(page));
  const isCompact = !isSideBySide && (keyboardHeight > 0 || windowSize.height < MIN_REGULAR_WINDOW_HEIGHT);
  const { maxCanvasFraction, minFormHeight } = isCompact ? COMPACT_LIMITS : REGULAR_LIMITS;

  const contentWidth = useContentWidth(isSideBySide);
  const width = isSideBySide ? contentWidth - SIDE_PANEL_WIDTH - SIZES.gutter : contentWidth;
  const maxHeight = isSideBySide
    ? freeHeight - SIZES.gutter
    : Math.min(freeHeight * maxCanvasFraction, freeHeight - minFormHeight);
  const height = Math.max(Math.min((width * page.height) / page.width, maxHeight), MIN_CANVAS_HEIGHT);
  return {
    isSideBySide,
    isCompact,
    canvasSize: { width, height },
    formHeight: isSideBySide ? freeHeight : freeHeight - height,
  };
}
