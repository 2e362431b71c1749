import type { CaseOption, DiagnosisOption } from '../../schemas/api';
import { findWrongDiagnosis, getHypothesisPath } from './evidence';
import { filterChosen, findChosenDisposition, getNode } from './flow';
import type { AttemptState } from './flow';
import { getMissedKeyItems } from './remarks';
import { getInvestigationCost } from './scoring';

const MAX_STRENGTH_COUNT = 3;

export type Strength =
  | { type: 'hypothesisRevised'; diagnosis: DiagnosisOption }
  | { type: 'mustNotMissCovered'; diagnoses: DiagnosisOption[] }
  | { type: 'completeHistory' }
  | { type: 'targetedTests'; cost: number; budget: number }
  | { type: 'acceptedDisposition'; option: CaseOption }
  | { type: 'targetedExam' }
  | { type: 'usefulChoices'; options: CaseOption[] };

/** True when the learner chose no useless option of `step` and at least half of the useful ones. */
function isTargeted(state: AttemptState, step: 'exam' | 'investigation'): boolean {
  const { options } = getNode(state.clinicalCase, step);
  const chosen = filterChosen(options, state.chosenIds);
  const usefulCount = options.filter(({ isUseful }) => isUseful).length;
  return chosen.every(({ isUseful }) => isUseful) && chosen.length >= usefulCount / 2;
}

function checkHypothesisRevised(state: AttemptState): Strength | null {
  const stage = getHypothesisPath(state).findLast(({ diagnosis }) => !diagnosis.isCorrect);
  if (!stage || findWrongDiagnosis(state)) return null;
  return { type: 'hypothesisRevised', diagnosis: stage.diagnosis };
}

function checkMustNotMissCovered({ clinicalCase, attempt }: AttemptState): Strength | null {
  const diagnoses = clinicalCase.diagnoses.filter(({ mustNotMiss }) => mustNotMiss);
  const isCovered = diagnoses.every(({ id }) => attempt.differentials.includes(id));
  return diagnoses.length > 0 && isCovered ? { type: 'mustNotMissCovered', diagnoses } : null;
}

function checkCompleteHistory(state: AttemptState): Strength | null {
  return getMissedKeyItems(state).length === 0 ? { type: 'completeHistory' } : null;
}

function checkTargetedTests(state: AttemptState): Strength | null {
  if (!isTargeted(state, 'investigation')) return null;
  const cost = getInvestigationCost(state.clinicalCase, state.chosenIds);
  return { type: 'targetedTests', cost, budget: state.clinicalCase.costBudget };
}

function checkAcceptedDisposition(state: AttemptState): Strength | null {
  const option = findChosenDisposition(state);
  return option?.isUseful ? { type: 'acceptedDisposition', option } : null;
}

function checkTargetedExam(state: AttemptState): Strength | null {
  return isTargeted(state, 'exam') ? { type: 'targetedExam' } : null;
}

function listUsefulChoices({ clinicalCase, chosenIds }: AttemptState): Strength[] {
  const options = clinicalCase.nodes
    .flatMap((node) => filterChosen(node.options, chosenIds))
    .filter(({ isUseful, isKey }) => isUseful || isKey);
  return options.length > 0 ? [{ type: 'usefulChoices', options }] : [];
}

const RULES_BY_IMPORTANCE = [
  checkHypothesisRevised,
  checkMustNotMissCovered,
  checkCompleteHistory,
  checkTargetedTests,
  checkAcceptedDisposition,
  checkTargetedExam,
];

/** At most `MAX_STRENGTH_COUNT` strengths. When no rule applies, the useful choices. */
export function getStrengths(state: AttemptState): Strength[] {
  const strengths = RULES_BY_IMPORTANCE.flatMap((checkRule) => checkRule(state) ?? []);
  return strengths.length > 0 ? strengths.slice(0, MAX_STRENGTH_COUNT) : listUsefulChoices(state);
}
