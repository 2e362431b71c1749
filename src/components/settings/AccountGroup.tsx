import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { levels } from '../../schemas/accountForms';
import type { User } from '../../schemas/api';
import { PasswordResetSheet } from '../account/PasswordResetSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsGroup } from './SettingsGroup';
import { SettingsPickerRow } from './SettingsPickerRow';
import { SettingsRow } from './SettingsRow';
import { SubscriptionRow } from './SubscriptionRow';

interface Props {
  user: User;
}

export function AccountGroup({ user }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeProfile } = useAccount();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const { email } = user;

  return (
    <SettingsGroup>
      {!user.emailConfirmed && (
        <SettingsRow
          icon="mail-unread-outline"
          tone="warning"
          label={t('account.verify.confirmTitle')}
          description={t('settings.confirmEmailHint')}
          onPress={() => navigation.navigate('VerifyCode', { email })}
        />
      )}
      <SettingsRow
        icon="person-outline"
        label={t('settings.name')}
        value={user.displayName ?? t('settings.notSet')}
        onPress={() => setOpenSheet('name')}
      />
      <SettingsPickerRow
        icon="school-outline"
        label={t('settings.level')}
        values={levels}
        value={user.level}
        getValueLabel={(level) => t(`common.levels.${level}`)}
        onChange={(level) => changeProfile({ level })}
      />
      <SubscriptionRow />
      <SettingsRow
        icon="key-outline"
        label={t(user.hasPassword ? 'account.reset.title' : 'settings.addPassword')}
        onPress={() => setOpenSheet('password')}
      />
      {openSheet === 'name' && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setOpenSheet(null)} />
      )}
      <PasswordResetSheet
        visible={openSheet === 'password'}
        email={email}
        title={t('account.reset.title')}
        message={t('account.reset.explanation', { email })}
        onClose={() => setOpenSheet(null)}
      />
    </SettingsGroup>
  );
}
