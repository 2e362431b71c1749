import type { CaseAttempt, CaseSummary, Specialty } from '../schemas/api';

export const caseStatuses = ['new', 'inProgress', 'done'] as const;

export type CaseStatus = (typeof caseStatuses)[number];

export interface CaseEntry {
  summary: CaseSummary;
  status: CaseStatus;
  /** The most recently completed attempt. It is set only when `status` is `done`. */
  completedAttempt: CaseAttempt | null;
}

/** A null value accepts every case. */
export interface CaseFilters {
  specialty: Specialty | null;
  difficulty: number | null;
  status: CaseStatus | null;
}

export const emptyCaseFilters: CaseFilters = { specialty: null, difficulty: null, status: null };

/** Orders unlocked cases first, then by ascending difficulty. */
function compareCases(first: CaseSummary, second: CaseSummary): number {
  return Number(first.locked) - Number(second.locked) || first.difficulty - second.difficulty;
}

/** Joins each case with its status. An in-progress attempt outranks a completed one. */
export function buildCaseEntries(
  summaries: readonly CaseSummary[],
  attempts: readonly CaseAttempt[],
): CaseEntry[] {
  const inProgressCaseIds = new Set<string>();
  const completedAttemptsByCaseId = new Map<string, CaseAttempt>();
  for (const attempt of attempts) {
    if (attempt.status === 'in_progress') inProgressCaseIds.add(attempt.caseId);
    const latestCompletedAt = completedAttemptsByCaseId.get(attempt.caseId)?.completedAt ?? '';
    if (attempt.completedAt && attempt.completedAt > latestCompletedAt) {
      completedAttemptsByCaseId.set(attempt.caseId, attempt);
    }
  }

  return [...summaries].sort(compareCases).map((summary) => {
    if (inProgressCaseIds.has(summary.id)) {
      return { summary, status: 'inProgress', completedAttempt: null };
    }
    const completedAttempt = completedAttemptsByCaseId.get(summary.id) ?? null;
    return { summary, status: completedAttempt ? 'done' : 'new', completedAttempt };
  });
}

export function filterCaseEntries(
  entries: readonly CaseEntry[],
  filters: CaseFilters,
): CaseEntry[] {
  return entries.filter(
    ({ summary, status }) =>
      (filters.specialty === null || filters.specialty === summary.specialty) &&
      (filters.difficulty === null || filters.difficulty === summary.difficulty) &&
      (filters.status === null || filters.status === status),
  );
}
