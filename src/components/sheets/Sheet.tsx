import { useId, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSheetController } from './SheetHost';
import type { SheetContent } from './SheetPanel';

function OpenSheet(content: SheetContent): null {
  const id = useId();
  const { showSheet, hideSheet } = useSheetController();
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => hideSheet(id);
  }, [hideSheet, id]);
  useLayoutEffect(() => showSheet(id, content));
  return null;
}

/**
 * A bottom sheet. SheetHost draws its children, one render after their owner, which has two consequences:
 * - The state of a text input belongs in a component inside the sheet, or typing Korean and Japanese breaks.
 * - The children are outside the screen. Pass them callbacks, and close the sheet before navigating.
 */
export function Sheet({ isOpen, ...content }: SheetContent & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet {...content} /> : null;
}
