import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import { readEntitlements, writeEntitlements } from '../db/entitlementRepository';
import { hasPremiumAccess } from '../domain/premiumAccess';
import type { Entitlement } from '../schemas/api';
import { createAccountApi } from '../services/api/accountApi';
import type { SessionContext } from './sessionContext';

export interface EntitlementState {
  /** Undefined until the server has answered once on this phone. */
  entitlements: readonly Entitlement[] | undefined;
  hasPremium: boolean;
  /** Takes the server's answer. If access changed, resolves once the content is refetched. */
  applyEntitlements: (entitlements: readonly Entitlement[]) => Promise<void>;
  requestSync: () => void;
}

export async function openEntitlementStore(
  { userId, services, database, client, createTask }: SessionContext,
  refetchContent: () => Promise<void>,
): Promise<StoreApi<EntitlementState>> {
  const api = createAccountApi(client);
  const cachedEntitlements = await readEntitlements(database, userId);
  const hasAccessNow = (entitlements: readonly Entitlement[] = []): boolean =>
    hasPremiumAccess(entitlements, services.getCurrentTime());

  return createStore<EntitlementState>((set, get) => {
    async function applyEntitlements(entitlements: readonly Entitlement[]): Promise<void> {
      const hadPremium = get().hasPremium;
      set({ entitlements, hasPremium: hasAccessNow(entitlements) });
      // If storage is full, the next sync writes the entitlements again.
      await writeEntitlements(database, userId, entitlements).catch(() => undefined);
      if (get().hasPremium !== hadPremium) await refetchContent();
    }

    const requestSync = createTask(async () => {
      const knownEntitlements = get().entitlements;
      // The offline grace period also ends while every request fails.
      set({ hasPremium: hasAccessNow(knownEntitlements) });
      const fetched = await api.fetchEntitlements();
      // A purchase that completed during the request is newer than its response.
      if (get().entitlements === knownEntitlements) await applyEntitlements(fetched);
    });

    return {
      entitlements: cachedEntitlements,
      hasPremium: hasAccessNow(cachedEntitlements),
      applyEntitlements,
      requestSync,
    };
  });
}

/** True once the phone knows that the learner has no premium access. */
export function selectIsPremiumLocked({ entitlements, hasPremium }: EntitlementState): boolean {
  return entitlements !== undefined && !hasPremium;
}
