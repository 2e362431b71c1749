import { useStore } from 'zustand';

import type { PreferencesState } from '../store/preferencesStore';
import { useAppRuntime } from './useAppRuntime';

export function usePreferences(): PreferencesState {
  return useStore(useAppRuntime().preferencesStore);
}
