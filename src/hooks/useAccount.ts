import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { User, UserChanges } from '../schemas/api';
import type { AccountActions, AccountNotice } from '../store/accountStore';
import { useAppRuntime } from './useAppRuntime';

interface Account extends AccountActions {
  user: User | null;
  notice: AccountNotice | null;
  /** Applies the changes at once, also offline, and sends them in the background. */
  changeProfile: (changes: UserChanges) => void;
}

const subscribeToNothing = () => () => undefined;

export function useAccount(): Account {
  const { session, notice, actions } = useStore(useAppRuntime().accountStore);
  const profileStore = session?.profileStore;
  const user = useSyncExternalStore(
    profileStore?.subscribe ?? subscribeToNothing,
    () => profileStore?.getState().user ?? null,
  );
  return {
    ...actions,
    user,
    notice,
    changeProfile: (changes) => profileStore?.getState().changeProfile(changes),
  };
}
