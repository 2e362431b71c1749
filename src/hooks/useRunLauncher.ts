import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

import { drawItemIds } from '../domain/practice/draw';
import { filterBySpecialty } from '../domain/practice/items';
import { createRun, type PracticeRun } from '../domain/practice/run';
import type { Specialty } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';
import { useAppServices } from './useAppServices';
import type { PracticeModule } from './usePracticeModule';

interface RunLauncher {
  openRun: (run: PracticeRun) => void;
  /** Draws up to `count` items of `specialty`, or of all specialties, and opens their run. */
  startDrawnRun: (practice: PracticeModule, count: number, specialty?: Specialty | null) => void;
  startReviewRun: (plan: Pick<PracticeRun, 'mode' | 'itemIds'>) => void;
}

export function useRunLauncher(): RunLauncher {
  const navigation = useNavigation();
  const route = useRoute();
  const { createId, getCurrentTime } = useAppServices();
  const { practiceStore } = useLearnerSession();

  // A run replaces the results that it starts from, so that closing it returns to the tabs.
  function openRun({ mode, id }: PracticeRun, isReview = false): void {
    const params = { mode, runId: id, isReview };
    if (route.name === 'PracticeResults') {
      navigation.dispatch(StackActions.replace('PracticeRun', params));
    } else {
      navigation.navigate('PracticeRun', params);
    }
  }

  function startRun(plan: Pick<PracticeRun, 'mode' | 'itemIds'>, isReview: boolean): void {
    const run = createRun({ ...plan, id: createId() }, getCurrentTime());
    practiceStore.getState().setUnsavedRun(run);
    openRun(run, isReview);
  }

  return {
    openRun,
    startDrawnRun({ mode, bank, answers }, count, specialty = null) {
      const items = filterBySpecialty(bank.itemsById.values(), specialty);
      startRun({ mode, itemIds: drawItemIds(items, answers, count, createId()) }, false);
    },
    startReviewRun: (plan) => startRun(plan, true),
  };
}
