import { readReviewSchedules, writeReviewSchedules } from '../db/reviewScheduleRepository';
import { updateReviewSchedule } from '../domain/practice/reviewSchedule';
import type { ReviewSchedule } from '../domain/practice/reviewSchedule';
import type { PracticeMode, PracticeRun } from '../domain/practice/run';
import { getTimeZone } from '../domain/timestamps';
import type { SessionContext } from './sessionContext';

/** Keeps the latest schedule of each mode on the phone, so that a start replays no old answer. */
export interface ReviewScheduleCache {
  /** `runs` are all the learner's runs in `mode`. */
  getSchedule(mode: PracticeMode, runs: readonly PracticeRun[]): ReviewSchedule;
}

export async function openReviewScheduleCache({
  userId,
  database,
  createTask,
}: SessionContext): Promise<ReviewScheduleCache> {
  const schedules = await readReviewSchedules(database, userId);
  const requestWrite = createTask(() => writeReviewSchedules(database, userId, schedules));

  return {
    getSchedule(mode, runs) {
      const schedule = updateReviewSchedule(schedules[mode], runs, getTimeZone());
      if (schedule !== schedules[mode]) {
        schedules[mode] = schedule;
        requestWrite();
      }
      return schedule;
    },
  };
}
