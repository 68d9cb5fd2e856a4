import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../../theme';
import { EmptyView, type EmptyViewProps } from '../states/EmptyView';
import { ScreenLayout, useContentPadding, type LayoutProps } from './ScreenLayout';

interface ListLayoutProps<Item> extends LayoutProps {
  list: FlatListProps<Item>;
  /** The list returns to its top when this changes. Build it from the search text and the filters. */
  scrollResetKey?: string;
  /** Scrolls with the list, and stays when the list is empty. */
  listHeader?: ReactNode;
  empty: EmptyViewProps;
}

/** The layout of a virtualized list. */
export function ListLayout<Item>({
  list,
  scrollResetKey,
  listHeader,
  empty,
  ...layoutProps
}: ListLayoutProps<Item>): ReactElement {
  const contentPadding = useContentPadding(layoutProps);
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <ScreenLayout {...layoutProps}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader ? <View style={styles.header}>{listHeader}</View> : null}
        ListEmptyComponent={<EmptyView {...empty} />}
        {...list}
        ref={listRef}
        contentContainerStyle={[contentPadding, list.contentContainerStyle]}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.sm } });
