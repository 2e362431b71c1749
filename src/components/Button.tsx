import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../constants/icons';
import { radii, sizes, spacing, type ColorName } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const labelColors = {
  primary: 'onBrand',
  secondary: 'text',
  danger: 'background',
  text: 'brand',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = disabled ? 'textMuted' : labelColors[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && !isText && styles.secondary, style]}
    >
      {loading && <ActivityIndicator color={colors[color]} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant={isText ? 'bodyStrong' : 'button'}
        color={color}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.brandFill },
  secondary: { backgroundColor: colors.surfaceRaised },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
}));
