import { useMemo } from 'react';

import type { PracticeAnswer, PracticeMode, PracticeRun } from '../domain/practice/run';
import { KINDS_BY_MODE, readRun } from '../domain/practice/runRecords';
import { useFocusedRecords } from './useFocusedRecords';
import { useItemBank, type ItemBankResult } from './useItemBank';

/** The items of Flash or MCQ, with all the learner's runs and answers in that mode. */
export interface PracticeModule extends ItemBankResult {
  mode: PracticeMode;
  runs: readonly PracticeRun[];
  answers: readonly PracticeAnswer[];
}

export function usePracticeModule(mode: PracticeMode): PracticeModule {
  const records = useFocusedRecords(KINDS_BY_MODE[mode].recordKind);
  const runs = useMemo(() => records.map(readRun), [records]);
  const answers = useMemo(() => runs.flatMap((run) => run.answers), [runs]);
  return { ...useItemBank(mode), mode, runs, answers };
}
