import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../Card';
import { SectionLabel } from '../SectionLabel';

interface Props {
  title?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props): ReactElement {
  return (
    <>
      {!!title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Moves the first row's separator under the card's border.
  rows: { marginTop: -1 },
});
