import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { LevelChips } from '../components/account/LevelChips';
import { useAccount } from '../hooks/useAccount';
import { useApiForm } from '../hooks/useApiForm';
import type { ScreenProps } from '../navigation/types';
import { signUpFormSchema } from '../schemas/accountForms';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { signUp } = useAccount();
  const form = useApiForm({
    schema: signUpFormSchema,
    defaultValues: { email: route.params.email, password: '', displayName: '', level: 'student' },
    onSubmit: signUp,
  });

  return (
    <FormScreen
      title={t('account.signUp.title')}
      message={t('account.signUp.message')}
      submitLabel={t('account.signUp.submit')}
      form={form}
    >
      <Controller
        control={form.control}
        name="level"
        render={({ field }) => <LevelChips value={field.value} onChange={field.onChange} />}
      />
      <FormField form={form} name="email" kind="email" nextName="password" />
      <FormField
        form={form}
        name="password"
        kind="newPassword"
        label={t('account.fields.password')}
        nextName="displayName"
      />
      <FormField form={form} name="displayName" kind="displayName" />
    </FormScreen>
  );
}
