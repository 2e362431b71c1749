import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../components/account/FormField';
import { FormScreen } from '../components/account/FormScreen';
import { MailLinkGuard } from '../components/account/MailLinkGuard';
import { MessageScreen } from '../components/account/MessageScreen';
import { ResendCodeButton } from '../components/account/ResendCodeButton';
import { useAccount } from '../hooks/useAccount';
import { useApiForm } from '../hooks/useApiForm';
import type { ScreenProps } from '../navigation/types';
import { codeFormSchema, type MailLink } from '../schemas/accountForms';

/** Signs in with a mailed code or, for a signed-in learner, confirms the address. */
export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  return <MailLinkGuard params={route.params} Form={VerifyCodeForm} />;
}

function VerifyCodeForm({ email, code: linkCode }: MailLink): ReactElement {
  const { t } = useTranslation();
  const { user, verifyCode, requestMagicLink } = useAccount();
  const form = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: linkCode },
    onSubmit: ({ code }) => verifyCode({ email, code }),
  });

  const submitLinkCode = useEffectEvent(() => {
    if (linkCode !== '' && !user?.emailConfirmed) form.submitForm();
  });
  useEffect(() => submitLinkCode(), []);

  if (user?.emailConfirmed) {
    return (
      <MessageScreen
        icon="checkmark-circle-outline"
        tone="success"
        title={t('account.verify.confirmedTitle')}
        message={t('account.verify.confirmedMessage', { email })}
      />
    );
  }
  return (
    <FormScreen
      title={t(user ? 'account.verify.confirmTitle' : 'account.verify.signInTitle')}
      message={t('account.code.sent', { email })}
      submitLabel={t(user ? 'account.verify.confirm' : 'account.signIn.submit')}
      form={form}
    >
      <FormField form={form} name="code" kind="code" />
      <ResendCodeButton onResend={() => requestMagicLink({ email })} />
    </FormScreen>
  );
}
