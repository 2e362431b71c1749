import type { ReviewSchedule } from '../domain/practice/reviewSchedule';
import type { PracticeMode } from '../domain/practice/run';
import type { LocalDatabase } from './localDatabase';
import { getUserKeys } from './storageKeys';

export type ReviewSchedules = Partial<Record<PracticeMode, ReviewSchedule>>;

/** A value that storage cannot read counts as missing, so that it is derived again. */
export async function readReviewSchedules(
  database: LocalDatabase,
  userId: string,
): Promise<ReviewSchedules> {
  const key = getUserKeys(userId).reviewSchedules;
  return (await database.readValue<ReviewSchedules>(key).catch(() => undefined)) ?? {};
}

/** A write that storage refuses is ignored: it only costs the next start a longer replay. */
export async function writeReviewSchedules(
  database: LocalDatabase,
  userId: string,
  schedules: ReviewSchedules,
): Promise<void> {
  const key = getUserKeys(userId).reviewSchedules;
  await database.writeValues({ [key]: schedules }).catch(() => undefined);
}
