import { useStore } from 'zustand';

import type { PracticeMode, PracticeRun } from '../domain/practice/run';
import {
  convertToFlashSession,
  convertToQuizAttempt,
  KINDS_BY_MODE,
  readRun,
} from '../domain/practice/runRecords';
import type { FlashSession, QuizAttempt } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';
import { useAppServices } from './useAppServices';
import { useRecord, useRecordActions } from './useRecords';

interface PracticeRunResult {
  /** Undefined once the record is deleted. */
  run: PracticeRun | undefined;
  /** Saves the result of `transition`, unless it is the same run. */
  updateRun: (transition: (run: PracticeRun, now: Date) => PracticeRun) => void;
}

export function usePracticeRun(mode: PracticeMode, runId: string): PracticeRunResult {
  const { recordKind } = KINDS_BY_MODE[mode];
  const { practiceStore } = useLearnerSession();
  const { getCurrentTime } = useAppServices();
  const { getRecord, saveRecord } = useRecordActions();
  const unsavedRun = useStore(practiceStore, (state) =>
    state.unsavedRun?.id === runId ? state.unsavedRun : undefined,
  );

  function resolveRun(record: FlashSession | QuizAttempt | undefined): PracticeRun | undefined {
    return record ? readRun(record) : unsavedRun;
  }

  return {
    run: resolveRun(useRecord(recordKind, runId)),
    updateRun(transition) {
      // Reads the store, not the rendered run: two taps can arrive before the next render.
      const currentRun = resolveRun(getRecord(recordKind, runId));
      const nextRun = currentRun && transition(currentRun, getCurrentTime());
      if (!nextRun || nextRun === currentRun) return;

      const convertToRecord = mode === 'flash' ? convertToFlashSession : convertToQuizAttempt;
      saveRecord(recordKind, convertToRecord(nextRun));
      if (unsavedRun) practiceStore.getState().setUnsavedRun(null);
    },
  };
}
