import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TonedIcon } from '../../constants/icons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { StateView } from '../StateView';

interface Props extends TonedIcon {
  title: string;
  message: string;
}

/** The outcome of an account flow, with a button that returns to the previous screen. */
export function MessageScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(props.title);

  return (
    <Screen footer={<Button label={t('common.actions.continue')} onPress={navigation.goBack} />}>
      <StateView {...props} />
    </Screen>
  );
}
