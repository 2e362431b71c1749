import type { CaseAttempt, CaseDetail, CaseOption, ScoreByStep } from '../../schemas/api';
import { filterChosen, getManagementOptions, getNode, getAttemptState } from './flow';
import type { MainStep } from './flow';

export const MAX_TOTAL_SCORE = 100;
export const CORRECT_FINAL_POINTS = 25;
export const MAX_STEP_SCORES: Record<MainStep, number> = {
  history: 20,
  exam: 15,
  investigation: 20,
  diagnosis: 30,
  management: 20,
};

const USELESS_OPTION_WEIGHT = 0.5;
const CORRECT_DIFFERENTIAL_POINTS = 10;
const DISPOSITION_POINTS = 10;
const ACTION_POINTS = 10;

/** The points that are subtracted from a step, as non-negative numbers. */
export interface Penalties {
  overBudget: number;
  wrongActions: number;
}

/** Multiplies before dividing, so that an exact half stays exact and is rounded up. */
function scoreShare(count: number, totalCount: number, maxScore: number): number {
  return totalCount === 0 ? maxScore : Math.round((count * maxScore) / totalCount);
}

function scoreCoverage(
  expectedOptions: CaseOption[],
  chosenIds: ReadonlySet<string>,
  maxScore: number,
): number {
  const chosenCount = filterChosen(expectedOptions, chosenIds).length;
  return scoreShare(chosenCount, expectedOptions.length, maxScore);
}

function scoreSelection(
  clinicalCase: CaseDetail,
  step: 'exam' | 'investigation',
  chosenIds: ReadonlySet<string>,
): number {
  const { options } = getNode(clinicalCase, step);
  const usefulOptions = options.filter(({ isUseful }) => isUseful);
  const usefulCount = filterChosen(usefulOptions, chosenIds).length;
  const uselessCount = filterChosen(options, chosenIds).length - usefulCount;
  const netCount = Math.max(0, usefulCount - USELESS_OPTION_WEIGHT * uselessCount);
  return scoreShare(netCount, usefulOptions.length, MAX_STEP_SCORES[step]);
}

function scoreDiagnosis(clinicalCase: CaseDetail, attempt: CaseAttempt): number {
  const ranked = clinicalCase.diagnoses.filter(({ id }) => attempt.differentials.includes(id));
  const plausibleCount = ranked.filter(({ plausibility }) => plausibility === 'high').length;
  const correctDiagnosis = ranked.find(({ isCorrect }) => isCorrect);
  if (!correctDiagnosis) return plausibleCount;
  const isFinal = correctDiagnosis.id === attempt.finalDiagnosisId;
  return plausibleCount + (isFinal ? CORRECT_FINAL_POINTS : CORRECT_DIFFERENTIAL_POINTS);
}

function scoreManagement(clinicalCase: CaseDetail, chosenIds: ReadonlySet<string>): number {
  const { dispositions, actions } = getManagementOptions(clinicalCase);
  const isAccepted = filterChosen(dispositions, chosenIds).some(({ isUseful }) => isUseful);
  const usefulActions = actions.filter(({ isUseful }) => isUseful);
  const actionScore = scoreCoverage(usefulActions, chosenIds, ACTION_POINTS);
  return (isAccepted ? DISPOSITION_POINTS : 0) + actionScore;
}

export function getInvestigationCost(
  clinicalCase: CaseDetail,
  chosenIds: ReadonlySet<string>,
): number {
  const tests = filterChosen(getNode(clinicalCase, 'investigation').options, chosenIds);
  return tests.reduce((cost, { costWeight }) => cost + costWeight, 0);
}

export function getPenalties(clinicalCase: CaseDetail, chosenIds: ReadonlySet<string>): Penalties {
  const cost = getInvestigationCost(clinicalCase, chosenIds);
  const chosenActions = filterChosen(getManagementOptions(clinicalCase).actions, chosenIds);
  return {
    overBudget: Math.max(0, cost - clinicalCase.costBudget),
    wrongActions: chosenActions.filter(({ isUseful }) => !isUseful).length,
  };
}

/** The `event` entry is present only when an event occurred. */
export function scoreSteps(clinicalCase: CaseDetail, attempt: CaseAttempt): ScoreByStep {
  const { chosenIds, events } = getAttemptState(clinicalCase, attempt);
  const penalties = getPenalties(clinicalCase, chosenIds);
  const keyItems = getNode(clinicalCase, 'history').options.filter(({ isKey }) => isKey);
  const scoreByStep: ScoreByStep = {
    history: scoreCoverage(keyItems, chosenIds, MAX_STEP_SCORES.history),
    exam: scoreSelection(clinicalCase, 'exam', chosenIds),
    investigation: scoreSelection(clinicalCase, 'investigation', chosenIds) - penalties.overBudget,
    diagnosis: scoreDiagnosis(clinicalCase, attempt),
    management: scoreManagement(clinicalCase, chosenIds) - penalties.wrongActions,
  };
  if (events.length > 0) {
    const decisions = events.flatMap(({ options }) => filterChosen(options, chosenIds));
    scoreByStep.event = decisions.reduce((sum, { points }) => sum + points, 0);
  }
  return scoreByStep;
}

export function sumStepScores(scoreByStep: ScoreByStep): number {
  return Object.values(scoreByStep).reduce((sum, score) => sum + score, 0);
}

export function getTotalScore(scoreByStep: ScoreByStep): number {
  return Math.min(MAX_TOTAL_SCORE, Math.max(0, sumStepScores(scoreByStep)));
}
