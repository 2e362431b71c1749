import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { Language } from '../schemas/api';
import type { AppServices, TokenStorage, Unsubscribe } from './appServices';

const TOKEN_KEY = 'token';

const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  // iOS can start the app while the phone is locked, and an unreadable token means a sign-out.
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}

function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // Both fields are null until netinfo knows.
  return addEventListener((state) =>
    listener(state.isConnected !== false && state.isInternetReachable !== false),
  );
}

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceServices(
  settings: Pick<AppServices, 'apiUrl' | 'supportEmail'>,
): Omit<AppServices, 'storeClient' | 'crashReporter'> {
  // netinfo probes a Google address unless it is given ours.
  configure({
    reachabilityUrl: `${settings.apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return {
    ...settings,
    deviceLanguage: getDeviceLanguage(),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    openSocket: (url) => new WebSocket(url),
    subscribeToConnectivity,
    subscribeToForeground,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    getRandomNumber: Math.random,
  };
}
