import { getAttemptState } from '../domain/cases/flow';
import type { AttemptState } from '../domain/cases/flow';
import { findNextCase } from '../domain/cases/nextCase';
import type { CaseAttempt, CaseSummary } from '../schemas/api';
import { useCaseDetail } from './useCaseDetail';
import type { CaseDetailResult } from './useCaseDetail';
import { useContentList } from './useContentList';
import { useRecords } from './useRecords';

interface CaseDebrief extends Pick<CaseDetailResult, 'status' | 'retry'> {
  caseTitle: string | undefined;
  /** Undefined while the attempt's case version is unavailable. */
  state: AttemptState | undefined;
  nextCase: CaseSummary | undefined;
}

export function useCaseDebrief(attempt: CaseAttempt): CaseDebrief {
  const { caseId, language, caseVersion: version } = attempt;
  const { status, retry, clinicalCase } = useCaseDetail({ caseId, language, version });
  const cases = useContentList('cases').items;
  const attempts = useRecords('attempts');
  return {
    status,
    retry,
    caseTitle: (clinicalCase ?? cases.find(({ id }) => id === caseId))?.title,
    state: clinicalCase && getAttemptState(clinicalCase, attempt),
    nextCase: clinicalCase && findNextCase(clinicalCase, cases, attempts),
  };
}
