import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface Props {
  children: string;
}

export function SectionLabel({ children }: Props): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
