import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppRuntime } from '../store/appRuntime';
import type { LearnerSession } from '../store/learnerSession';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside AppRuntimeContext.');
  return runtime;
}

export function useLearnerSession(): LearnerSession {
  const session = useStore(useAppRuntime().accountStore, (state) => state.session);
  if (!session) throw new Error('useLearnerSession was called while no user is signed in.');
  return session;
}
