import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import type { IconName } from '../constants/icons';
import { fontScaleLimits, radii, sizes, spacing, typography } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  rounded?: boolean;
}

/** A bordered text input without a visible label; the caller gives it an `aria-label`. */
export function InputBox({
  icon,
  trailing,
  invalid,
  rounded,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.box,
        rounded && styles.rounded,
        isFocused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.brandFill}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={fontScaleLimits.content}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, !trailing && styles.inputWithoutTrailing, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  rounded: { borderRadius: sizes.input / 2 },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
  // No lineHeight: iOS misaligns single-line inputs that set one. The box draws the focus ring.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputWithoutTrailing: { paddingRight: spacing.lg },
}));
