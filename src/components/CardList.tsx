import { useScrollToTop } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { PullToRefresh } from './PullToRefresh';

interface Props<Item> extends FlatListProps<Item> {
  /** The list returns to its top when this value changes, for example with a new filter. */
  scrollResetKey?: unknown;
}

/** A virtualized list with the page margins and card gap, for `<Screen scrollable={false}>`. */
export function CardList<Item>({
  scrollResetKey,
  refreshing,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: Props<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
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
