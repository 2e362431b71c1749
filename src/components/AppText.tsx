import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Uses fixed-width digits, for figures that change or align in columns. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
