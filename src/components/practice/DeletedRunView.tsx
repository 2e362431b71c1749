import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../Screen';
import { StateView } from '../StateView';

/** Replaces a run or its results when another phone has deleted the record. */
export function DeletedRunView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StateView
        icon="file-tray-outline"
        tone="info"
        title={t('practice.deleted.title')}
        message={t('practice.deleted.message')}
        action={{ label: t('common.actions.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
