import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { QUIZ_QUESTION_COUNTS, type PracticeRun } from '../domain/practice/run';
import type { Specialty } from '../schemas/api';

export interface QuizSettings {
  /** Null stands for all specialties. */
  specialty: Specialty | null;
  questionCount: number;
}

export interface PracticeState {
  /** A run with no answer yet. It becomes a record with its first answer. */
  unsavedRun: PracticeRun | null;
  quizSettings: QuizSettings;
  setUnsavedRun: (run: PracticeRun | null) => void;
  updateQuizSettings: (changes: Partial<QuizSettings>) => void;
}

export function createPracticeStore(): StoreApi<PracticeState> {
  return createStore<PracticeState>((set, get) => ({
    unsavedRun: null,
    quizSettings: { specialty: null, questionCount: QUIZ_QUESTION_COUNTS[0] },
    setUnsavedRun: (unsavedRun) => set({ unsavedRun }),
    updateQuizSettings: (changes) => set({ quizSettings: { ...get().quizSettings, ...changes } }),
  }));
}
