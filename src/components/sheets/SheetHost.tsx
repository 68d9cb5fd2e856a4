import { createContext, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SheetPanel, type SheetContent } from './SheetPanel';

interface SheetController {
  /** Opens the sheet `id`, or replaces its content. */
  showSheet: (id: string, content: SheetContent) => void;
  hideSheet: (id: string) => void;
}

type SheetEntries = ReadonlyMap<string, SheetContent & { isOpen: boolean }>;

const SheetContext = createContext<SheetController | null>(null);

export function useSheetController(): SheetController {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/**
 * Draws sheets over the navigator. They are not native modals, because iOS refuses to present a share sheet
 * or a picker while a modal is closing.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [entries, setEntries] = useState<SheetEntries>(new Map());

  const controller = useMemo<SheetController>(
    () => ({
      showSheet: (id, content) =>
        setEntries((current) => new Map(current).set(id, { ...content, isOpen: true })),
      hideSheet: (id) =>
        setEntries((current) => {
          const entry = current.get(id);
          return entry ? new Map(current).set(id, { ...entry, isOpen: false }) : current;
        }),
    }),
    [],
  );
  const removeSheet = useCallback(
    (id: string) => setEntries((current) => new Map([...current].filter(([entryId]) => entryId !== id))),
    [],
  );

  const hasOpenSheet = [...entries.values()].some(({ isOpen }) => isOpen);
  return (
    <SheetContext value={controller}>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...entries].map(([id, entry]) => (
        <SheetPanel key={id} id={id} onExited={removeSheet} {...entry} />
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
