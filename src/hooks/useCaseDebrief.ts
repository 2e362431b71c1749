import { getAttemptState } from '../domain/cases/flow';
import type { AttemptState } from '../domain/cases/flow';
import { findNextCase } from '../domain/cases/nextCase';
import type { CaseAttempt, CaseSummary } from '../schemas/api';
import { useCaseDetail } from './useCaseDetail';
import type { CaseDetailResult } from './useCaseDetail';
import { useContentList } from './useContentList';
import { useRecords } from './useRecords';

interface CaseDebrief extends Pick<CaseDetailResult, 'status' | 'retryLoading'> {
  caseTitle: string | undefined;
  /** Undefined while the attempt's case version is unavailable. */
  state: AttemptState | undefined;
  nextCase: CaseSummary | undefined;
}

export function useCaseDebrief(attempt: CaseAttempt): CaseDebrief {
  const { caseId, language, caseVersion: version } = attempt;
  const { status, retryLoading, clinicalCase } = useCaseDetail({ caseId, language, version });
  const cases = useContentList('cases').items;
  const attempts = useRecords('attempts');
  return {
    status,
    retryLoading,
    caseTitle: (clinicalCase ?? cases.find(({ id }) => id === caseId))?.title,
    state: clinicalCase && getAttemptState(clinicalCase, attempt),
    nextCase: clinicalCase && findNextCase(clinicalCase, cases, attempts),
  };
}
