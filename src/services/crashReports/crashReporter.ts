/** Anonymous crash reports. No method throws, and none takes anything that identifies a user. */
export interface CrashReporter {
  /** Called at each launch with the stored preference, and whenever it changes. */
  setCollectionEnabled: (isEnabled: boolean) => void;
  recordError: (error: unknown) => void;
}
