import type { AxiosAdapter } from 'axios';

import type { StoreClient } from '../../modules/store-billing';
import type { KeyValueStorage } from '../db/localDatabase';
import type { Language } from '../schemas/api';
import type { CrashReporter } from './crashReports/crashReporter';

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** All that the app takes from its environment. The entry point creates it. */
export interface AppServices {
  apiUrl: string;
  supportEmail: string;
  deviceLanguage: Language;
  /** The transport of API requests. Without it, axios uses the platform's. */
  httpAdapter?: AxiosAdapter;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  storeClient: StoreClient;
  crashReporter: CrashReporter;
  openSocket: (url: string) => LiveSocket;
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  getCurrentTime: () => Date;
  createId: () => string;
  /** Returns a number in [0, 1). */
  getRandomNumber: () => number;
}
