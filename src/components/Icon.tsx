import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Spoken label. Without it the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'text', label }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
