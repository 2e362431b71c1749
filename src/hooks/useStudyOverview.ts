import { useStore } from 'zustand';

import type { CaseAttempt, CaseSummary } from '../schemas/api';
import { useLearnerSession } from './useAppRuntime';
import { useContentList } from './useContentList';
import { useFocusedRecords } from './useFocusedRecords';
import { usePracticeModule, type PracticeModule } from './usePracticeModule';

/** The content and records from which Home and Progress derive their figures. */
export interface StudyOverview {
  cases: readonly CaseSummary[];
  attempts: readonly CaseAttempt[];
  flash: PracticeModule;
  quiz: PracticeModule;
  bookmarkCount: number;
  /** False on a new phone until the first pull has arrived. */
  hasHistory: boolean;
  isRefreshing: boolean;
  refreshContent: () => void;
}

export function useStudyOverview(): StudyOverview {
  const { recordStore, requestFullSync } = useLearnerSession();
  const caseList = useContentList('cases');
  return {
    cases: caseList.items,
    attempts: useFocusedRecords('attempts'),
    flash: usePracticeModule('flash'),
    quiz: usePracticeModule('quiz'),
    bookmarkCount: useFocusedRecords('notes').filter(({ bookmarked }) => bookmarked).length,
    hasHistory: useStore(recordStore, (state) => state.hasHistory),
    isRefreshing: caseList.isRefreshing,
    refreshContent() {
      caseList.refreshContent();
      requestFullSync();
    },
  };
}
