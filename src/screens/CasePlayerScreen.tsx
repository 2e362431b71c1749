import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { DiagnosisStep } from '../components/casePlayer/DiagnosisStep';
import { EventStep } from '../components/casePlayer/EventStep';
import { ExamStep } from '../components/casePlayer/ExamStep';
import { HistoryStep } from '../components/casePlayer/HistoryStep';
import { InvestigationStep } from '../components/casePlayer/InvestigationStep';
import { ManagementStep } from '../components/casePlayer/ManagementStep';
import { UnavailableCase } from '../components/casePlayer/UnavailableCase';
import { playHaptic } from '../components/haptics';
import { Screen } from '../components/Screen';
import { TitleBar } from '../components/TitleBar';
import { TrainingBanner } from '../components/TrainingBanner';
import { useCasePlayer } from '../hooks/useCasePlayer';
import type { ScreenProps } from '../navigation/types';

const stepComponents = {
  history: HistoryStep,
  exam: ExamStep,
  investigation: InvestigationStep,
  diagnosis: DiagnosisStep,
  management: ManagementStep,
  event: EventStep,
};

/** Leaving needs no guard: actions are saved, and unconfirmed input stays in the draft store. */
export function CasePlayerScreen({ navigation, route }: ScreenProps<'CasePlayer'>): ReactElement {
  const { caseId } = route.params;
  const player = useCasePlayer(caseId);
  const isFocused = useIsFocused();
  const completedAttemptId = player.status === 'completed' ? player.attemptId : null;

  useEffect(() => {
    if (!completedAttemptId || !isFocused) return;
    playHaptic('success');
    navigation.replace('CaseDebrief', { attemptId: completedAttemptId });
  }, [completedAttemptId, isFocused, navigation]);

  if (player.status !== 'playing') {
    return (
      <Screen banner={<TrainingBanner />} header={<TitleBar onClose={navigation.goBack} />}>
        <UnavailableCase caseId={caseId} player={player} />
      </Screen>
    );
  }

  const Step = stepComponents[player.currentNode.step];
  return <Step key={player.currentNode.id} player={player} />;
}
