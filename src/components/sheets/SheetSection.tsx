import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TonedIcon } from '../../constants/icons';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props extends TonedIcon, Pick<ViewProps, 'children' | 'onLayout'> {
  title: string;
}

/** A titled block of a sheet. The `danger` tone also tints its background. */
export function SheetSection({ icon, tone, title, children, onLayout }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.section, tone === 'danger' && styles.tinted]}>
      <Row>
        <Icon name={icon} size={18} color={tone} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm, marginBottom: spacing.sm },
  tinted: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.dangerTint },
  title: { flex: 1 },
}));
