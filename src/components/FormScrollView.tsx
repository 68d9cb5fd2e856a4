import { createContext, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type TextInput } from 'react-native';
import { SPACING } from '../theme';

// Leaves space for the label above a field and for its error below.
const FIELD_MARGIN = SPACING.xxl;

type MeasurableInput = Pick<TextInput, 'measureInWindow'>;

/** A TextField reports here when it gains focus, and reports null when it loses it. */
export const FocusedInputContext = createContext<((input: MeasurableInput | null) => void) | null>(null);

/**
 * A scroll view that keeps its focused input visible. Its container ends above the keyboard and the pinned
 * footer, so the input is compared with the bounds of the view whenever they or the focus change.
 */
export function FormScrollView(
  scrollViewProps: Pick<ScrollViewProps, 'children' | 'style' | 'contentContainerStyle'>,
): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const focusedInput = useRef<MeasurableInput | null>(null);

  const revealInput = useCallback((input: MeasurableInput | null) => {
    focusedInput.current = input;
    input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
      scrollViewRef.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        const spaceAbove = inputTop - FIELD_MARGIN - viewTop;
        const excessBelow = inputTop + inputHeight + FIELD_MARGIN - (viewTop + viewHeight);
        const distance = Math.min(spaceAbove, Math.max(excessBelow, 0));
        if (distance !== 0)
          scrollViewRef.current?.scrollTo({ y: Math.max(scrollOffset.current + distance, 0) });
      });
    });
  }, []);

  return (
    <FocusedInputContext value={revealInput}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={() => revealInput(focusedInput.current)}
      />
    </FocusedInputContext>
  );
}
