import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { SectionLabel } from './SectionLabel';

interface Props {
  title: string;
  children: ReactNode;
}

/** A labelled group. Renders nothing when it has no children. */
export function Section({ title, children }: Props): ReactElement | null {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
});
