import type { CaseDetail, DiagnosisOption, Evidence, Hypothesis } from '../../schemas/api';
import { getNode } from './flow';
import type { AttemptState } from './flow';

export interface Finding extends Evidence {
  /** `unneeded`: never obtained, and it comes from an examination or test that is not useful. */
  status: 'obtained' | 'missed' | 'unneeded';
}

export interface DiagnosisReview {
  diagnosis: DiagnosisOption;
  /** The 1-based rank among the learner's differentials, or null when left out. */
  rank: number | null;
  findings: Finding[];
}

export interface HypothesisStage {
  step: Hypothesis['step'] | 'diagnosis';
  diagnosis: DiagnosisOption;
}

export function findDiagnosis(
  clinicalCase: CaseDetail,
  diagnosisId: string | null | undefined,
): DiagnosisOption | undefined {
  return clinicalCase.diagnoses.find(({ id }) => id === diagnosisId);
}

export function getCorrectDiagnosis(clinicalCase: CaseDetail): DiagnosisOption {
  const diagnosis = clinicalCase.diagnoses.find(({ isCorrect }) => isCorrect);
  if (!diagnosis) throw new Error(`Case ${clinicalCase.id} has no diagnosis with isCorrect set.`);
  return diagnosis;
}

/** The final diagnosis, unless it is the correct one. */
export function findWrongDiagnosis(state: AttemptState): DiagnosisOption | undefined {
  const diagnosis = findDiagnosis(state.clinicalCase, state.attempt.finalDiagnosisId);
  return diagnosis?.isCorrect ? undefined : diagnosis;
}

export function getRankedDiagnoses({ clinicalCase, attempt }: AttemptState): DiagnosisOption[] {
  return attempt.differentials.flatMap((id) => findDiagnosis(clinicalCase, id) ?? []);
}

/** The evidence of `diagnosis` in one `direction`, with what the learner obtained of it. */
export function getFindings(
  { clinicalCase, chosenIds }: AttemptState,
  diagnosis: DiagnosisOption,
  direction: Evidence['direction'],
): Finding[] {
  const uselessOptions = [
    ...getNode(clinicalCase, 'exam').options,
    ...getNode(clinicalCase, 'investigation').options,
  ].filter(({ isUseful }) => !isUseful);

  function getStatus(optionId: string): Finding['status'] {
    if (chosenIds.has(optionId)) return 'obtained';
    return uselessOptions.some(({ id }) => id === optionId) ? 'unneeded' : 'missed';
  }

  return diagnosis.evidence
    .filter((evidence) => evidence.direction === direction)
    .map((evidence) => ({ ...evidence, status: getStatus(evidence.optionId) }));
}

/** The ranked differentials in order, then the correct and highly plausible ones left out. */
export function reviewDiagnoses(state: AttemptState): DiagnosisReview[] {
  const { clinicalCase } = state;
  const ranked = getRankedDiagnoses(state);
  const plausible = clinicalCase.diagnoses.filter(({ plausibility }) => plausibility === 'high');
  const diagnoses = new Set([...ranked, getCorrectDiagnosis(clinicalCase), ...plausible]);
  return [...diagnoses].map((diagnosis, index) => ({
    diagnosis,
    rank: index < ranked.length ? index + 1 : null,
    findings: [
      ...getFindings(state, diagnosis, 'for'),
      ...getFindings(state, diagnosis, 'against'),
    ],
  }));
}

/**
 * The findings that separate `wrongDiagnosis` from the correct one. An option that points the
 * same way for both separates nothing; one that points both ways comes first.
 */
export function getDiscriminatingFindings(
  state: AttemptState,
  wrongDiagnosis: DiagnosisOption,
): { forCorrect: Finding[]; againstWrong: Finding[] } {
  const correctDiagnosis = getCorrectDiagnosis(state.clinicalCase);

  function contrastFindings(findings: Finding[], otherDiagnosis: DiagnosisOption): Finding[] {
    const otherDirections = new Map(
      otherDiagnosis.evidence.map((item) => [item.optionId, item.direction]),
    );
    const opposed = findings.filter(
      ({ optionId, direction }) =>
        otherDirections.has(optionId) && otherDirections.get(optionId) !== direction,
    );
    return [...opposed, ...findings.filter(({ optionId }) => !otherDirections.has(optionId))];
  }

  const supporting = getFindings(state, correctDiagnosis, 'for');
  const refuting = getFindings(state, wrongDiagnosis, 'against');
  return {
    forCorrect: contrastFindings(supporting, wrongDiagnosis),
    againstWrong: contrastFindings(refuting, correctDiagnosis),
  };
}

/** The working hypotheses followed by the final diagnosis; empty when none was named. */
export function getHypothesisPath({ clinicalCase, attempt }: AttemptState): HypothesisStage[] {
  if (attempt.hypotheses.length === 0) return [];
  const finalStage = { step: 'diagnosis' as const, diagnosisId: attempt.finalDiagnosisId };
  return [...attempt.hypotheses, finalStage].flatMap(({ step, diagnosisId }) => {
    const diagnosis = findDiagnosis(clinicalCase, diagnosisId);
    return diagnosis ? { step, diagnosis } : [];
  });
}
