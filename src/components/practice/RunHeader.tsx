import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fontScaleLimits } from '../../constants/theme';
import type { PracticePlayer } from '../../hooks/usePracticePlayer';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { StepBar } from '../StepBar';
import { TitleBar } from '../TitleBar';
import { FlashCountdown } from './FlashCountdown';

interface Props {
  player: PracticePlayer;
}

export function RunHeader({ player }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, item, answer, itemNumber, itemCount } = player;
  const progressLabel = t('practice.answered', { count: run.answers.length, total: itemCount });

  if (run.mode === 'quiz') {
    const counter = (
      <AppText
        tabular
        variant="captionStrong"
        color="textSecondary"
        maxFontSizeMultiplier={fontScaleLimits.fixedArea}
      >
        {t('practice.fraction', { value: itemNumber, total: itemCount })}
      </AppText>
    );
    return (
      <TitleBar onClose={navigation.goBack} actions={counter}>
        <ProgressBar progress={run.answers.length / itemCount} label={progressLabel} />
      </TitleBar>
    );
  }

  const segments = Array.from({ length: itemCount }, (_, index) => {
    const segmentAnswer = run.answers[index];
    if (segmentAnswer) return segmentAnswer.correct ? 'success' : 'danger';
    return index === itemNumber - 1 ? 'brand' : null;
  });
  const countdown = (
    <FlashCountdown
      key={item.id}
      shownAtMs={player.shownAtMs}
      stoppedAfterMs={answer?.durationMs}
      onTimeout={() => player.submitAnswer([])}
    />
  );
  return (
    <TitleBar onClose={navigation.goBack} actions={countdown}>
      <StepBar segments={segments} label={progressLabel} />
    </TitleBar>
  );
}
