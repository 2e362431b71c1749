import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LockedItem } from '../navigation/types';
import { StateView } from './StateView';

interface Props {
  lockedItem: LockedItem;
}

/** The locked state of premium content, with a button to the paywall. */
export function LockedView({ lockedItem }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon="lock-closed-outline"
      tone="warning"
      title={t('common.states.locked.title')}
      message={t('common.states.locked.message')}
      action={{
        label: t('common.actions.unlock'),
        onPress: () => navigation.navigate('Paywall', { lockedItem }),
      }}
    />
  );
}
