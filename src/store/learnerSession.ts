import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

import type { StoredAccount } from '../db/accountRepository';
import { createContentRepository } from '../db/contentRepository';
import type { LocalDatabase } from '../db/localDatabase';
import { createContentApi } from '../services/api/contentApi';
import { createHttpClient } from '../services/api/httpClient';
import type { AppServices } from '../services/appServices';
import { createContentLoader } from '../services/contentLoader';
import type { ContentLoader } from '../services/contentLoader';
import { createBackgroundTask } from '../services/sync/backgroundTask';
import { startLiveUpdates } from '../services/sync/liveUpdates';
import type { LiveTopic } from '../services/sync/liveUpdates';
import { createBillingStore } from './billingStore';
import type { BillingState } from './billingStore';
import { createCaseDetailStore } from './caseDetailStore';
import type { CaseDetailState } from './caseDetailStore';
import { createCaseDraftStore } from './caseDraftStore';
import type { CaseDraftState } from './caseDraftStore';
import { createContentListStore } from './contentListStore';
import type { ContentListState } from './contentListStore';
import { openEntitlementStore } from './entitlementStore';
import type { EntitlementState } from './entitlementStore';
import { createOfflineDownloadStore } from './offlineDownloadStore';
import type { OfflineDownloadState } from './offlineDownloadStore';
import { createPracticeStore } from './practiceStore';
import type { PracticeState } from './practiceStore';
import { createProfileStore } from './profileStore';
import type { ProfileState } from './profileStore';
import { openRecordStore } from './recordStore';
import type { RecordState } from './recordStore';
import { openReviewScheduleCache } from './reviewScheduleCache';
import type { ReviewScheduleCache } from './reviewScheduleCache';
import type { SessionContext } from './sessionContext';

/** The state of one signed-in learner. Nothing in it outlives sign-out or reaches another user. */
export interface LearnerSession {
  connectivityStore: StoreApi<{ isOnline: boolean }>;
  profileStore: StoreApi<ProfileState>;
  recordStore: StoreApi<RecordState>;
  entitlementStore: StoreApi<EntitlementState>;
  billingStore: StoreApi<BillingState>;
  contentListStore: StoreApi<ContentListState>;
  caseDetailStore: StoreApi<CaseDetailState>;
  caseDraftStore: StoreApi<CaseDraftState>;
  practiceStore: StoreApi<PracticeState>;
  offlineDownloadStore: StoreApi<OfflineDownloadState>;
  reviewScheduleCache: ReviewScheduleCache;
  loadImage: ContentLoader['loadImage'];
  requestFullSync: () => void;
  /** Stops all network activity, and resolves once the records are written. */
  closeSession: () => Promise<void>;
}

interface LearnerSessionOptions {
  services: AppServices;
  database: LocalDatabase;
  account: StoredAccount;
  getToken: () => string;
  onUnauthorized: (refusedToken: string) => void;
}

/** Loads the learner's data from the phone and starts syncing it in the background. */
export async function openLearnerSession(options: LearnerSessionOptions): Promise<LearnerSession> {
  const { services, database, account, getToken, onUnauthorized } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const context: SessionContext = {
    userId: account.user.id,
    services,
    database,
    client: createHttpClient(services, {
      getToken,
      signal,
      onUnauthorized,
      onReachability: setOnline,
    }),
    createTask: (run) =>
      createBackgroundTask({ run, signal, getRandomNumber: services.getRandomNumber }),
  };
  const contentRepository = createContentRepository(database, context.userId);
  const contentLoader = createContentLoader(createContentApi(context.client), contentRepository);

  const connectivityStore = createStore(() => ({ isOnline: true }));
  const profileStore = createProfileStore(context, account);
  const contentListStore = createContentListStore(context, contentLoader);
  const caseDetailStore = createCaseDetailStore(context, contentLoader);
  const [recordStore, entitlementStore, reviewScheduleCache] = await Promise.all([
    openRecordStore(context),
    openEntitlementStore(context, contentListStore.getState().refreshOpenLists),
    openReviewScheduleCache(context),
  ]);
  const billingStore = createBillingStore(context, entitlementStore.getState().applyEntitlements);
  const syncedStores = {
    profileStore,
    recordStore,
    entitlementStore,
    billingStore,
    contentListStore,
    caseDetailStore,
  };

  function requestFullSync(): void {
    Object.values(syncedStores).forEach((store) => store.getState().requestSync());
  }

  function setOnline(isOnline: boolean): void {
    if (isOnline === connectivityStore.getState().isOnline) return;
    connectivityStore.setState({ isOnline });
    // This request is retried until it is answered, which ends the offline state.
    if (!isOnline) profileStore.getState().requestSync();
  }

  function handleTopic(topic: LiveTopic): void {
    if (topic === 'records') recordStore.getState().requestSync();
    else requestFullSync();
  }

  const storeSubscription = services.storeClient.addListener(
    'onPurchasesChanged',
    billingStore.getState().requestSync,
  );
  const subscriptions = [
    () => storeSubscription.remove(),
    services.subscribeToForeground(requestFullSync),
    services.subscribeToConnectivity((isOnline) => {
      setOnline(isOnline);
      if (isOnline) requestFullSync();
    }),
  ];
  // A refused socket only prompts a request: the token may just have been replaced.
  startLiveUpdates(services, {
    getToken,
    signal,
    onTopic: handleTopic,
    onUnauthorized: profileStore.getState().requestSync,
  });
  requestFullSync();

  return {
    ...syncedStores,
    connectivityStore,
    caseDraftStore: createCaseDraftStore(),
    practiceStore: createPracticeStore(),
    offlineDownloadStore: createOfflineDownloadStore(
      contentLoader,
      contentRepository,
      () => entitlementStore.getState().hasPremium,
    ),
    reviewScheduleCache,
    loadImage: contentLoader.loadImage,
    requestFullSync,
    closeSession() {
      abortController.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return recordStore.getState().flushWrites();
    },
  };
}
