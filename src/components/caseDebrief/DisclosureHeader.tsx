import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  /** Badges, shown beside the title if they fit, and under it otherwise. */
  children: ReactNode;
}

/** The header of a card that expands and collapses. */
export function DisclosureHeader({ title, isExpanded, onToggle, children }: Props): ReactElement {
  const header = (
    <Row>
      <Row wrap spaceBetween style={styles.titles}>
        <AppText variant="heading" style={styles.shrinkable}>
          {title}
        </AppText>
        <Row wrap gap="xs" style={styles.shrinkable}>
          {children}
        </Row>
      </Row>
      {onToggle && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
    </Row>
  );
  if (!onToggle) return header;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.touchTarget}>
      {header}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends into the card's padding, so that a one-line header is still 44 points high.
  touchTarget: { paddingVertical: spacing.md, marginVertical: -spacing.md },
  titles: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
