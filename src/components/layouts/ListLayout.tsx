import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACING } from '../../theme';
import { EmptyView, type EmptyViewProps } from '../states/EmptyView';
import { ScreenLayout, useContentPadding, type LayoutProps } from './ScreenLayout';

interface ListLayoutProps<Item> extends LayoutProps {
  list: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> };
  /** Scrolls with the list, and stays when the list is empty. */
  listHeader?: ReactNode;
  empty: EmptyViewProps;
}

/** The layout of a virtualized list. */
export function ListLayout<Item>({
  list,
  listHeader,
  empty,
  ...layoutProps
}: ListLayoutProps<Item>): ReactElement {
  const contentPadding = useContentPadding(layoutProps);
  return (
    <ScreenLayout {...layoutProps}>
      <FlatList
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={listHeader ? <View style={styles.header}>{listHeader}</View> : null}
        ListEmptyComponent={<EmptyView {...empty} />}
        {...list}
        contentContainerStyle={[contentPadding, list.contentContainerStyle]}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.sm } });
