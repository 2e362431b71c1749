import type { Entitlement } from '../schemas/api';
import type { LocalDatabase } from './localDatabase';
import { getUserKeys } from './storageKeys';

export function readEntitlements(
  database: LocalDatabase,
  userId: string,
): Promise<Entitlement[] | undefined> {
  return database.readValue<Entitlement[]>(getUserKeys(userId).entitlements);
}

export function writeEntitlements(
  database: LocalDatabase,
  userId: string,
  entitlements: readonly Entitlement[],
): Promise<void> {
  return database.writeEssentialValues({ [getUserKeys(userId).entitlements]: entitlements });
}
