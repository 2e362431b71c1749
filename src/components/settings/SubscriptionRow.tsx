import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '../../hooks/useSubscription';
import { SettingsRow } from './SettingsRow';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, summary } = useSubscription();
  return (
    <SettingsRow
      icon={status === 'active' ? 'star' : 'star-outline'}
      label={t('common.premium')}
      description={summary}
      value={t(`paywall.statuses.${status}`)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
