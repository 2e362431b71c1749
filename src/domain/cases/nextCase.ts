import type { CaseAttempt, CaseDetail, CaseSummary } from '../../schemas/api';

/**
 * Suggests a case with no completed or running attempt: a look-alike first, then one of the same
 * specialty, then any. A locked case is suggested only when no open one is left.
 */
export function findNextCase(
  finishedCase: CaseDetail,
  cases: readonly CaseSummary[],
  attempts: readonly CaseAttempt[],
): CaseSummary | undefined {
  const playedIds = new Set(
    attempts.filter(({ status }) => status !== 'abandoned').map(({ caseId }) => caseId),
  );
  const unplayedCases = cases.filter(({ id }) => id !== finishedCase.id && !playedIds.has(id));
  const unlockedCases = unplayedCases.filter(({ locked }) => !locked);
  const candidates = unlockedCases.length > 0 ? unlockedCases : unplayedCases;
  return (
    candidates.find(({ id }) => finishedCase.similarCaseIds.includes(id)) ??
    candidates.find(({ specialty }) => specialty === finishedCase.specialty) ??
    candidates[0]
  );
}
