import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontScaleLimits, type ColorName, type TextVariant, typography } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const titleVariants: TextVariant[] = ['hero', 'display', 'title'];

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
      maxFontSizeMultiplier={fontScaleLimits[titleVariants.includes(variant) ? 'title' : 'content']}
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
