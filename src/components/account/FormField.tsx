import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApiForm } from '../../hooks/useApiForm';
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
  displayName: { icon: 'person-outline', autoCapitalize: 'words', autoComplete: 'given-name' },
} satisfies Record<string, Partial<TextFieldProps>>;

interface Props<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>;
  name: Path<Input>;
  /** Selects the default label, the icon, the keyboard and the autofill hint. */
  kind: keyof typeof inputPropsByKind;
  label?: string;
  hint?: string;
  /** The field that the return key focuses. Without it, the return key submits the form. */
  nextName?: Path<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  form,
  name,
  kind,
  label,
  hint,
  nextName,
}: Props<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...inputPropsByKind[kind]}
      ref={ref}
      label={label ?? t(`account.fields.${kind}`)}
      hint={kind === 'newPassword' ? t('account.fields.passwordHint') : hint}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && translateFieldError(t, error.message)}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName ? () => form.setFocus(nextName) : form.submitForm}
    />
  );
}
