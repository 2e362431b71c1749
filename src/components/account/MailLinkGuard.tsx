import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import type { MailCodeParams } from '../../navigation/types';
import { mailLinkSchema, type MailLink } from '../../schemas/accountForms';
import { MessageScreen } from './MessageScreen';

interface Props {
  params: MailCodeParams | undefined;
  Form: ComponentType<MailLink>;
}

/** Renders `Form` only for valid `params`, so that a link never switches the signed-in account. */
export function MailLinkGuard({ params, Form }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const link = mailLinkSchema.safeParse(params).data;

  if (!link) {
    return (
      <MessageScreen
        icon="unlink-outline"
        tone="warning"
        title={t('account.link.incompleteTitle')}
        message={t('account.link.incompleteMessage')}
      />
    );
  }
  if (user && user.email.toLowerCase() !== link.email.toLowerCase()) {
    return (
      <MessageScreen
        icon="people-outline"
        tone="warning"
        title={t('account.link.otherAccountTitle')}
        message={t('account.link.otherAccountMessage', { email: user.email })}
      />
    );
  }
  // The key resets the form when a link arrives while its screen is open.
  return <Form key={`${link.email} ${link.code}`} {...link} />;
}
