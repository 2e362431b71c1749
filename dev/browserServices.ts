import type { AppServices } from '../src/services/appServices';

const TOKEN_KEY = 'token';

/** Stand-ins for what the browser preview lacks: a keystore, and netinfo's change events. */
export const browserServices: Pick<AppServices, 'tokenStorage' | 'subscribeToConnectivity'> = {
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    removeToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => subscription.abort();
  },
};
