import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { PasswordResetSheet } from './PasswordResetSheet';

/** Explains that a magic link sign-in removed the password of an unconfirmed address. */
export function PasswordRemovedSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { user, notice, dismissNotice } = useAccount();

  if (!user) return null;
  return (
    <PasswordResetSheet
      visible={notice === 'passwordRemoved'}
      email={user.email}
      title={t('account.passwordRemoved.title')}
      message={t('account.passwordRemoved.message')}
      cancelLabel={t('account.passwordRemoved.later')}
      onClose={dismissNotice}
    />
  );
}
