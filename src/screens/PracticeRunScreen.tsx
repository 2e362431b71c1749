import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { ContentStatusView } from '../components/ContentStatusView';
import { DeletedRunView } from '../components/practice/DeletedRunView';
import { RunPage } from '../components/practice/RunPage';
import { Screen } from '../components/Screen';
import { TitleBar } from '../components/TitleBar';
import { usePracticePlayer } from '../hooks/usePracticePlayer';
import type { ScreenProps } from '../navigation/types';

/** Plays a flash session or a quiz. Leaving needs no guard, because each answer is saved. */
export function PracticeRunScreen(props: ScreenProps<'PracticeRun'>): ReactElement {
  // A double tap on a start button replaces `runId` on the same route.
  return <RunPlayer key={props.route.params.runId} {...props} />;
}

function RunPlayer({ navigation, route: { params } }: ScreenProps<'PracticeRun'>): ReactElement {
  const player = usePracticePlayer(params.mode, params.runId);
  const shouldOpenResults = useIsFocused() && player.status === 'ended';

  useEffect(() => {
    if (shouldOpenResults) navigation.replace('PracticeResults', params);
  }, [shouldOpenResults, navigation, params]);

  if (player.status === 'playing') return <RunPage player={player} />;
  if (player.status === 'deleted') return <DeletedRunView />;
  return (
    <Screen header={<TitleBar onClose={navigation.goBack} />}>
      {player.status !== 'ended' && (
        <ContentStatusView status={player.status} onRetry={player.retryLoading} />
      )}
    </Screen>
  );
}
