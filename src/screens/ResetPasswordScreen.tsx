import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { MailLinkGuard } from '../components/account/MailLinkGuard';
import { MessageScreen } from '../components/account/MessageScreen';
import { ResendCodeButton } from '../components/account/ResendCodeButton';
import { useAccount } from '../hooks/useAccount';
import { useApiForm } from '../hooks/useApiForm';
import type { ScreenProps } from '../navigation/types';
import { passwordResetFormSchema, type MailLink } from '../schemas/accountForms';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  return <MailLinkGuard params={route.params} Form={ResetPasswordForm} />;
}

function ResetPasswordForm({ email, code }: MailLink): ReactElement {
  const { t } = useTranslation();
  const { user, confirmPasswordReset, requestPasswordReset } = useAccount();
  const [isSaved, setIsSaved] = useState(false);
  const form = useApiForm({
    schema: passwordResetFormSchema,
    defaultValues: { code, password: '' },
    onSubmit: async (values) => {
      await confirmPasswordReset({ email, ...values });
      setIsSaved(true);
    },
  });

  if (isSaved) {
    return (
      <MessageScreen
        icon="shield-checkmark-outline"
        tone="success"
        title={t('account.reset.savedTitle')}
        message={t('account.reset.savedMessage')}
      />
    );
  }
  return (
    <FormScreen
      title={t('account.reset.title')}
      message={t(user ? 'account.reset.signedInMessage' : 'account.reset.message', { email })}
      submitLabel={t('account.reset.submit')}
      form={form}
    >
      <FormField form={form} name="code" kind="code" nextName="password" />
      <FormField form={form} name="password" kind="newPassword" />
      <ResendCodeButton onResend={() => requestPasswordReset({ email })} />
    </FormScreen>
  );
}
