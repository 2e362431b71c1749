import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { PullToRefresh } from './PullToRefresh';

interface Props<Item> extends FlatListProps<Item> {
  ref?: Ref<FlatList<Item>>;
}

/** A virtualized list with the page margins and card gap, for `<Screen scrollable={false}>`. */
export function CardList<Item>({
  refreshing,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh ? <PullToRefresh refreshing={!!refreshing} onRefresh={onRefresh} /> : undefined
      }
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
