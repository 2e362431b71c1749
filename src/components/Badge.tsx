import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../constants/icons';
import { radii, spacing, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  /** `solid` is white text on the brand fill. */
  tone?: Tone | 'solid';
  icon?: IconName;
}

/** A status pill. Inside a column, wrap it in a `Row` so that it does not stretch. */
export function Badge({ label, tone = 'brand', icon }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const color = tone === 'solid' ? 'onBrand' : tone;
  const backgroundColor = tone === 'solid' ? colors.brandFill : tones[tone].tint;

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
