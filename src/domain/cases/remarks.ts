import type { CaseOption, DiagnosisOption } from '../../schemas/api';
import { findWrongDiagnosis, getDiscriminatingFindings, getFindings } from './evidence';
import type { Finding } from './evidence';
import { filterChosen, findChosenDisposition, getManagementOptions, getNode } from './flow';
import type { AttemptState } from './flow';
import { getInvestigationCost } from './scoring';

const MAX_REMARK_COUNT = 3;

export type Remark =
  | { type: 'harmfulAction'; option: CaseOption; otherOptions: CaseOption[] }
  | { type: 'unsafeDisposition'; option: CaseOption }
  | { type: 'mustNotMissOmitted'; diagnosis: DiagnosisOption; finding: Finding | undefined }
  | { type: 'findingNotSought'; diagnosis: DiagnosisOption; finding: Finding }
  | { type: 'hypothesisRetained'; diagnosis: DiagnosisOption; finding: Finding }
  | { type: 'overBudget'; cost: number; budget: number; uselessTests: CaseOption[] }
  | { type: 'betterDisposition'; option: CaseOption }
  | { type: 'keyItemsMissed'; options: CaseOption[] };

/** The harmful examinations, tests, actions and event decisions that the learner chose. */
export function getHarmfulActions({ clinicalCase, chosenIds }: AttemptState): CaseOption[] {
  return clinicalCase.nodes
    .flatMap(({ options }) => filterChosen(options, chosenIds))
    .filter(({ isHarmful, disposition }) => isHarmful && disposition === null);
}

export function getMissedKeyItems({ clinicalCase, chosenIds }: AttemptState): CaseOption[] {
  const { options } = getNode(clinicalCase, 'history');
  return options.filter(({ id, isKey }) => isKey && !chosenIds.has(id));
}

function checkHarmfulAction(state: AttemptState): Remark | null {
  const [option, ...otherOptions] = getHarmfulActions(state);
  return option ? { type: 'harmfulAction', option, otherOptions } : null;
}

function checkUnsafeDisposition(state: AttemptState): Remark | null {
  const option = findChosenDisposition(state);
  return option?.isHarmful ? { type: 'unsafeDisposition', option } : null;
}

function checkMustNotMiss(state: AttemptState): Remark | null {
  const omitted = state.clinicalCase.diagnoses.filter(
    ({ id, mustNotMiss }) => mustNotMiss && !state.attempt.differentials.includes(id),
  );
  const diagnosis = omitted.find(({ isCorrect }) => isCorrect) ?? omitted[0];
  if (!diagnosis) return null;
  const findings = getFindings(state, diagnosis, 'for');
  const finding = findings.find(({ status }) => status === 'obtained') ?? findings[0];
  return { type: 'mustNotMissOmitted', diagnosis, finding };
}

function checkFindingNotSought(state: AttemptState): Remark | null {
  const diagnosis = findWrongDiagnosis(state);
  if (!diagnosis) return null;
  const { forCorrect, againstWrong } = getDiscriminatingFindings(state, diagnosis);
  const finding = [...againstWrong, ...forCorrect].find(({ status }) => status === 'missed');
  return finding ? { type: 'findingNotSought', diagnosis, finding } : null;
}

function checkHypothesisRetained(state: AttemptState): Remark | null {
  const diagnosis = findWrongDiagnosis(state);
  if (!diagnosis || state.attempt.hypotheses.at(-1)?.diagnosisId !== diagnosis.id) return null;
  const findings = getFindings(state, diagnosis, 'against');
  const finding = findings.find(({ status }) => status === 'obtained');
  return finding ? { type: 'hypothesisRetained', diagnosis, finding } : null;
}

function checkBudget({ clinicalCase, chosenIds }: AttemptState): Remark | null {
  const cost = getInvestigationCost(clinicalCase, chosenIds);
  if (cost <= clinicalCase.costBudget) return null;
  const uselessTests = filterChosen(getNode(clinicalCase, 'investigation').options, chosenIds)
    .filter(({ isUseful }) => !isUseful)
    .sort((first, second) => second.costWeight - first.costWeight);
  return { type: 'overBudget', cost, budget: clinicalCase.costBudget, uselessTests };
}

function checkBetterDisposition(state: AttemptState): Remark | null {
  const chosen = findChosenDisposition(state);
  if (!chosen || chosen.isUseful || chosen.isHarmful) return null;
  const { dispositions } = getManagementOptions(state.clinicalCase);
  const option = dispositions.find(({ isUseful }) => isUseful);
  return option ? { type: 'betterDisposition', option } : null;
}

function checkKeyItems(state: AttemptState): Remark | null {
  const options = getMissedKeyItems(state);
  return options.length > 0 ? { type: 'keyItemsMissed', options } : null;
}

const RULES_BY_SEVERITY = [
  checkHarmfulAction,
  checkUnsafeDisposition,
  checkMustNotMiss,
  checkFindingNotSought,
  checkHypothesisRetained,
  checkBudget,
  checkBetterDisposition,
  checkKeyItems,
];

/** At most `MAX_REMARK_COUNT` remarks on a completed attempt, the most serious first. */
export function getRemarks(state: AttemptState): Remark[] {
  const remarks = RULES_BY_SEVERITY.flatMap((checkRule) => checkRule(state) ?? []);
  return remarks.slice(0, MAX_REMARK_COUNT);
}
