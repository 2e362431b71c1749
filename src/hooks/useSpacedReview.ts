import { useMemo } from 'react';

import { findDueItemIds, planReviewRun } from '../domain/practice/review';
import { getLocalDayIndex } from '../domain/timestamps';
import { useLearnerSession } from './useAppRuntime';
import { useCurrentHour } from './useCurrentHour';
import type { PracticeModule } from './usePracticeModule';
import { useRunLauncher } from './useRunLauncher';

interface SpacedReview {
  dueCount: number;
  /** Null while nothing is due. */
  startReview: (() => void) | null;
}

function useDueItemIds({ mode, runs, bank }: PracticeModule, dayIndex: number): string[] {
  const { reviewScheduleCache } = useLearnerSession();
  return useMemo(
    () => findDueItemIds(reviewScheduleCache.getSchedule(mode, runs), bank, dayIndex),
    [reviewScheduleCache, mode, runs, bank, dayIndex],
  );
}

export function useSpacedReview(flash: PracticeModule, quiz: PracticeModule): SpacedReview {
  const { startReviewRun } = useRunLauncher();
  const dayIndex = getLocalDayIndex(useCurrentHour());
  const dueIds = { flash: useDueItemIds(flash, dayIndex), quiz: useDueItemIds(quiz, dayIndex) };
  const plan = planReviewRun(dueIds);
  return {
    dueCount: dueIds.flash.length + dueIds.quiz.length,
    startReview: plan && (() => startReviewRun(plan)),
  };
}
