import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { ListRow } from '../ListRow';

/** Renders nothing once the address is confirmed. */
export function UnconfirmedEmailRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();

  if (!user || user.emailConfirmed) return null;
  return (
    <ListRow
      icon="mail-unread"
      tone="warning"
      title={t('account.verify.confirmTitle')}
      subtitle={t('settings.confirmEmailHint')}
      onPress={() => navigation.navigate('VerifyCode', { email: user.email })}
    />
  );
}
