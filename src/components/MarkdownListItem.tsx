import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface Props {
  marker: string;
  children: ReactNode;
}

export function MarkdownListItem({ marker, children }: Props): ReactElement {
  return (
    <View style={styles.item}>
      <AppText aria-hidden color="textMuted" tabular>
        {marker}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});
