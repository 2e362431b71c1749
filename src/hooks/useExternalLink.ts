import { Linking } from 'react-native';

import type { Store } from '../schemas/api';
import { useAppServices } from './useAppServices';
import { useAsyncAction } from './useAsyncAction';
import { usePreferences } from './usePreferences';
import { useSubscription } from './useSubscription';

const SUBSCRIPTION_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export type ExternalPage = 'terms' | 'privacy' | 'storeSubscriptions';

interface ExternalLink {
  openLink: () => void;
  /** Set when no app on the phone opened the link. */
  errorMessage: string | null;
}

export function useExternalLink(page: ExternalPage): ExternalLink {
  const { apiUrl } = useAppServices();
  const { language } = usePreferences();
  const { store } = useSubscription();
  const { runAction, errorMessage } = useAsyncAction();
  const url =
    page === 'storeSubscriptions'
      ? SUBSCRIPTION_URLS[store]
      : `${apiUrl}/legal/${language}/${page}`;

  return { openLink: () => void runAction(() => Linking.openURL(url)), errorMessage };
}
