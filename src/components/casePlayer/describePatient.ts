import type { CaseDetail } from '../../schemas/api';

/** For example "Woman, 34 · Emergency department". */
export function describePatient({ patientSummary, setting }: CaseDetail): string {
  return [patientSummary, setting].filter((text) => text !== '').join(' · ');
}
