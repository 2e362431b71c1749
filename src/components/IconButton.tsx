import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { radii, sizes, type ColorName } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const iconColors = {
  outlined: 'text',
  active: 'brand',
  primary: 'onBrand',
  plain: 'textMuted',
} satisfies Record<string, ColorName>;

interface Props {
  icon: IconName;
  /** Spoken label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  active: { borderWidth: 1, borderColor: colors.brand, backgroundColor: colors.brandTint },
  primary: { backgroundColor: colors.brandFill },
  plain: {},
  disabled: { opacity: 0.4 },
}));
