import type { CaseAttempt } from '../../schemas/api';
import type { PracticeRun } from '../practice/run';
import { KINDS_BY_MODE } from '../practice/runRecords';
import { compareTimestamps } from '../timestamps';

/** One row of the learner's history. `id` is the record's id. */
export type ActivityEntry = { id: string; occurredAt: string } & (
  | { recordKind: 'attempts'; attempt: CaseAttempt }
  | { recordKind: 'flashSessions' | 'quizAttempts'; run: PracticeRun }
);

/** Lists every attempt and run, finished or not, from latest to earliest. */
export function listActivity(
  attempts: readonly CaseAttempt[],
  runs: readonly PracticeRun[],
): ActivityEntry[] {
  const attemptEntries = attempts.map<ActivityEntry>((attempt) => ({
    id: attempt.id,
    occurredAt: attempt.completedAt ?? attempt.updatedAt,
    recordKind: 'attempts',
    attempt,
  }));
  const runEntries = runs.map<ActivityEntry>((run) => ({
    id: run.id,
    occurredAt: run.finishedAt ?? run.updatedAt,
    recordKind: KINDS_BY_MODE[run.mode].recordKind,
    run,
  }));
  return [...attemptEntries, ...runEntries].sort((first, second) =>
    compareTimestamps(second.occurredAt, first.occurredAt),
  );
}
