import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { sizes, spacing, type Tone } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/useScaledWindow';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AlertText } from '../AlertText';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

export interface SettingsRowProps {
  icon: IconName;
  label: string;
  description?: string;
  error?: string | null;
  value?: string;
  tone?: Tone;
  loading?: boolean;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Rendered under the description. */
  children?: ReactNode;
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  error,
  value,
  tone,
  loading,
  trailing,
  children,
  onPress,
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow } = useScaledWindow();
  const accessory =
    trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="textMuted" />);

  const valueText = !!value && (
    <AppText variant="caption" color="textMuted" style={!isNarrow && styles.value}>
      {value}
    </AppText>
  );
  const row = (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color={tone ?? 'textSecondary'} />
      <Row style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={tone}>
            {label}
          </AppText>
          {isNarrow && valueText}
          {!!description && (
            <AppText variant="caption" color="textMuted">
              {description}
            </AppText>
          )}
          {!!error && <AlertText>{error}</AlertText>}
          {children}
        </View>
        {!isNarrow && valueText}
        {loading ? <ActivityIndicator color={colors.brand} /> : accessory}
      </Row>
    </Row>
  );

  if (!onPress) return row;
  return (
    <Touchable aria-busy={loading} disabled={loading} onPress={() => onPress()}>
      {row}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingLeft: spacing.lg },
  body: {
    flex: 1,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '50%', textAlign: 'right' },
}));
