import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveFailureNotices } from '../components/SaveFailureNotices';
import { Screen } from '../components/Screen';
import { AboutGroup } from '../components/settings/AboutGroup';
import { AccountGroup } from '../components/settings/AccountGroup';
import { AccountSummary } from '../components/settings/AccountSummary';
import { OfflineGroup } from '../components/settings/OfflineGroup';
import { PreferencesGroup } from '../components/settings/PreferencesGroup';
import { SignOutGroup } from '../components/settings/SignOutGroup';
import { TitleBar } from '../components/TitleBar';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();

  if (!user) return null;
  return (
    <Screen header={<TitleBar title={t('settings.title')} onBack={navigation.goBack} />}>
      <AccountSummary user={user} />
      <SaveFailureNotices />
      <AccountGroup user={user} />
      <PreferencesGroup />
      <OfflineGroup />
      <AboutGroup />
      <SignOutGroup />
    </Screen>
  );
}
