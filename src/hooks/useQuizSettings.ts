import { useStore } from 'zustand';

import type { PracticeState, QuizSettings } from '../store/practiceStore';
import { useLearnerSession } from './useAppRuntime';

export function useQuizSettings(): QuizSettings & Pick<PracticeState, 'updateQuizSettings'> {
  const { practiceStore } = useLearnerSession();
  const quizSettings = useStore(practiceStore, (state) => state.quizSettings);
  return { ...quizSettings, updateQuizSettings: practiceStore.getState().updateQuizSettings };
}
