import type { CaseAttempt, CaseSummary } from '../../schemas/api';
import { buildCaseEntries } from '../caseLibrary';

/** Returns the first unplayed case in the library's order: open before locked, easiest first. */
export function findSuggestedCase(
  cases: readonly CaseSummary[],
  attempts: readonly CaseAttempt[],
): CaseSummary | undefined {
  return buildCaseEntries(cases, attempts).find(({ status }) => status === 'new')?.summary;
}

/** Counts the published cases that have at least one completed attempt. */
export function countCompletedCases(
  cases: readonly CaseSummary[],
  attempts: readonly CaseAttempt[],
): number {
  const completedCaseIds = new Set(
    attempts.filter(({ status }) => status === 'completed').map(({ caseId }) => caseId),
  );
  return cases.filter(({ id }) => completedCaseIds.has(id)).length;
}
