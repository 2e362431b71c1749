import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FLASH_VIGNETTE_COUNT, getRemainingItems } from '../../domain/practice/run';
import type { PracticeRun } from '../../domain/practice/run';
import { usePracticeModule } from '../../hooks/usePracticeModule';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { useSpacedReview } from '../../hooks/useSpacedReview';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';

interface Props {
  run: PracticeRun;
  isReview: boolean;
}

/** Closes the results, and offers the run that follows when there is one. */
export function ResultActions({ run, isReview }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRun, startDrawnRun } = useRunLauncher();
  const modules = { flash: usePracticeModule('flash'), quiz: usePracticeModule('quiz') };
  const { dueCount, startReview } = useSpacedReview(modules.flash, modules.quiz);
  const practice = modules[run.mode];

  function getNextAction(): { label: string; onPress: () => void } | null {
    if (getRemainingItems(run, practice.bank).length > 0) {
      return { label: t('practice.resume'), onPress: () => openRun(run) };
    }
    if (isReview) {
      const label = t('practice.results.reviewMore', { dueCount });
      return startReview && { label, onPress: startReview };
    }
    if (run.mode === 'quiz' || practice.bank.itemsById.size < FLASH_VIGNETTE_COUNT) return null;
    return {
      label: t('practice.flash.again'),
      onPress: () => startDrawnRun(practice, FLASH_VIGNETTE_COUNT),
    };
  }

  const closeAction = { label: t('common.actions.done'), onPress: navigation.goBack };
  const nextAction = getNextAction();
  if (!nextAction) return <Button {...closeAction} />;
  return <ButtonPair secondary={closeAction} primary={nextAction} />;
}
