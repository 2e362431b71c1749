import { useStore } from 'zustand';

import type { PracticeState, QuizSettings } from '../store/practiceStore';
import { usePracticeStore } from './usePracticeStore';

export function useQuizSettings(): QuizSettings & Pick<PracticeState, 'updateQuizSettings'> {
  const practiceStore = usePracticeStore();
  const quizSettings = useStore(practiceStore, (state) => state.quizSettings);
  return { ...quizSettings, updateQuizSettings: practiceStore.getState().updateQuizSettings };
}
