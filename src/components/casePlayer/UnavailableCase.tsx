import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import type { UnavailablePlayer } from '../../hooks/useCasePlayer';
import { ContentStatusView } from '../ContentStatusView';
import { LockedView } from '../LockedView';
import { StateView } from '../StateView';

const statusIcons = {
  caseMissing: 'file-tray-outline',
  versionMissing: 'refresh-outline',
  attemptEnded: 'phone-portrait-outline',
} satisfies Record<string, IconName>;

interface Props {
  caseId: string;
  player: UnavailablePlayer;
}

/** Says why the case cannot be played now, and offers the way forward. */
export function UnavailableCase({ caseId, player }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openLibrary(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'CasesTab' }));
  }

  switch (player.status) {
    case 'completed':
      return null;
    case 'locked':
      return <LockedView lockedItem={{ kind: 'case', id: caseId }} />;
    case 'loading':
    case 'offline':
    case 'error':
      return <ContentStatusView status={player.status} onRetry={player.retryLoading} />;
    case 'caseMissing':
    case 'versionMissing':
    case 'attemptEnded':
      return (
        <StateView
          icon={statusIcons[player.status]}
          tone="info"
          title={t(`player.states.${player.status}.title`)}
          message={t(`player.states.${player.status}.message`)}
          action={{
            label: t(`player.states.${player.status}.action`),
            onPress: player.status === 'caseMissing' ? openLibrary : player.reopenCase,
          }}
        />
      );
  }
}
