import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateFieldError } from '../../i18n/errorMessages';
import { TextField, type TextFieldProps } from '../TextField';

const inputPropsByKind = {
  email: {
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'username',
  },
  password: {
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: { icon: 'lock-closed-outline', secureTextEntry: true, autoComplete: 'new-password' },
  code: { icon: 'key-outline', autoCapitalize: 'characters', autoComplete: 'one-time-code' },
  name: { icon: 'person-outline', autoCapitalize: 'words', autoComplete: 'name' },
} satisfies Record<string, Partial<TextFieldProps>>;

interface Props<Input extends FieldValues, Output> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoFocus'
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Selects the icon, the keyboard and the autofill hint. */
  kind: keyof typeof inputPropsByKind;
  /** Makes the return key move to another field. It takes precedence over `onSubmit`. */
  onNext?: () => void;
  onSubmit?: () => void;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  kind,
  onNext,
  onSubmit,
  ...textFieldProps
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...inputPropsByKind[kind]}
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && translateFieldError(t, error.message)}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext ?? onSubmit}
    />
  );
}
