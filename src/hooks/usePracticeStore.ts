import type { StoreApi } from 'zustand';

import type { LearnerSession } from '../store/learnerSession';
import { createPracticeStore, type PracticeState } from '../store/practiceStore';
import { useLearnerSession } from './useAppRuntime';

const storesBySession = new WeakMap<LearnerSession, StoreApi<PracticeState>>();

/** Returns the signed-in learner's store, which ends with the session. */
export function usePracticeStore(): StoreApi<PracticeState> {
  const session = useLearnerSession();
  const store = storesBySession.get(session) ?? createPracticeStore();
  storesBySession.set(session, store);
  return store;
}
