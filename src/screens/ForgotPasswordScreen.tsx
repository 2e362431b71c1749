import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { useAccount } from '../hooks/useAccount';
import { useApiForm } from '../hooks/useApiForm';
import type { ScreenProps } from '../navigation/types';
import { emailFormSchema } from '../schemas/accountForms';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAccount();
  const form = useApiForm({
    schema: emailFormSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async ({ email }) => {
      await requestPasswordReset({ email });
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <FormScreen
      title={t('account.forgotPassword.title')}
      message={t('account.forgotPassword.message')}
      submitLabel={t('account.code.send')}
      form={form}
    >
      <FormField form={form} name="email" kind="email" />
    </FormScreen>
  );
}
