/** Every AsyncStorage key. All that belongs to an account starts with that account's prefix. */

export const PREFERENCES_KEY = 'preferences';
export const ACCOUNT_KEY = 'account';

export interface UserKeys {
  prefix: string;
  recordPrefix: string;
  contentPrefix: string;
  cursor: string;
  entitlements: string;
  /** Under `contentPrefix`, so that it is evicted when storage is full. */
  reviewSchedules: string;
}

export function getUserKeys(userId: string): UserKeys {
  const prefix = `users/${userId}/`;
  return {
    prefix,
    recordPrefix: `${prefix}records/`,
    contentPrefix: `${prefix}content/`,
    cursor: `${prefix}cursor`,
    entitlements: `${prefix}entitlements`,
    reviewSchedules: `${prefix}content/reviewSchedules`,
  };
}

export function isContentKey(key: string): boolean {
  return /^users\/[^/]+\/content\//.test(key);
}
