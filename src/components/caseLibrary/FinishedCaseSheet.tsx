import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaseAttempt } from '../../schemas/api';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { StepScores } from '../caseDebrief/StepScores';

interface Props {
  title: string;
  attempt: CaseAttempt;
  onClose: () => void;
}

export function FinishedCaseSheet({ title, attempt, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDebrief(): void {
    onClose();
    navigation.navigate('CaseDebrief', { attemptId: attempt.id });
  }

  function replayCase(): void {
    onClose();
    navigation.navigate('CasePlayer', { caseId: attempt.caseId });
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('caseLibrary.finished.debrief')} onPress={openDebrief} />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('caseLibrary.finished.replay')}
            onPress={replayCase}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('caseLibrary.finished.message', { score: attempt.totalScore })}
      </AppText>
      <StepScores scoreByStep={attempt.scoreByStep} />
    </BottomSheet>
  );
}
