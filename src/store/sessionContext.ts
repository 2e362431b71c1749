import type { AxiosInstance } from 'axios';

import type { LocalDatabase } from '../db/localDatabase';
import type { AppServices } from '../services/appServices';

/** What the stores of one signed-in learner share. */
export interface SessionContext {
  userId: string;
  services: AppServices;
  database: LocalDatabase;
  /** Sends this learner's token, and refuses every request after sign-out. */
  client: AxiosInstance;
  /** Creates a background task that stops at sign-out. Returns the function that requests a run. */
  createTask: (run: () => Promise<unknown>) => () => void;
}
