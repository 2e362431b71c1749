import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  isExpanded: boolean;
  /** Omit when the card has nothing more to show. */
  onToggle?: () => void;
  /** Badges, shown under the title. */
  children: ReactNode;
}

/** The header of a card that expands and collapses. */
export function DisclosureHeader({ title, isExpanded, onToggle, children }: Props): ReactElement {
  const header = (
    <Row>
      <View style={styles.titles}>
        <AppText variant="heading">{title}</AppText>
        <Row wrap gap="xs">
          {children}
        </Row>
      </View>
      {onToggle && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
    </Row>
  );
  if (!onToggle) return header;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      {header}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, gap: spacing.sm },
});
