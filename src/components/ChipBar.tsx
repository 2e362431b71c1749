import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isTabletSize, spacing } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';

interface Props {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/**
 * A row of chips that scrolls over the page margins. On a tablet it wraps instead, because the
 * centred column would clip it away from the screen's edge.
 */
export function ChipBar({ ref, children }: Props): ReactElement {
  const isTablet = isTabletSize(useScaledWindow());

  if (isTablet) {
    return <View style={styles.wrappedChips}>{children}</View>;
  }
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrappedChips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
