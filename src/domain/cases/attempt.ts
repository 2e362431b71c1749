import type {
  AttemptAction,
  CaseAttempt,
  CaseDetail,
  CaseNode,
  CaseOption,
  Confidence,
  Hypothesis,
} from '../../schemas/api';
import { compareTimestamps } from '../timestamps';
import { filterChosen, getManagementOptions, getAttemptState } from './flow';
import { MAX_DIFFERENTIAL_COUNT, getQuestionLimit, sanitizeQuestion } from './limits';
import { getTotalScore, scoreSteps } from './scoring';

/** What a learner can do. `nodeId` makes a repeated `endNode` harmless. */
export type AttemptCommand =
  | { type: 'askQuestion'; text: string; optionIds: string[] }
  | { type: 'chooseOptions'; optionIds: string[] }
  | { type: 'endNode'; nodeId: string }
  | { type: 'setHypothesis'; step: Hypothesis['step']; diagnosisId: string | null }
  | { type: 'addDifferential' | 'removeDifferential' | 'setFinalDiagnosis'; diagnosisId: string }
  | { type: 'moveDifferential'; diagnosisId: string; index: number }
  | { type: 'setConfidence'; confidence: Confidence | null };

interface CommandContext {
  clinicalCase: CaseDetail;
  attempt: CaseAttempt;
  node: CaseNode;
  chosenIds: ReadonlySet<string>;
  timestamp: string;
}

export function createAttempt(clinicalCase: CaseDetail, id: string, now: Date): CaseAttempt {
  return {
    id,
    caseId: clinicalCase.id,
    caseVersion: clinicalCase.version,
    language: clinicalCase.language,
    startedAt: now.toISOString(),
    updatedAt: now.toISOString(),
    completedAt: null,
    status: 'in_progress',
    currentNodeId: clinicalCase.startNodeId,
    actions: [],
    hypotheses: [],
    differentials: [],
    finalDiagnosisId: null,
    confidence: null,
    scoreByStep: {},
    totalScore: null,
  };
}

export function findLatestAttemptInProgress(
  attempts: readonly CaseAttempt[],
): CaseAttempt | undefined {
  return attempts
    .filter(({ status }) => status === 'in_progress')
    .sort((first, second) => compareTimestamps(second.updatedAt, first.updatedAt))[0];
}

/** Until a sync settles two attempts from two phones, the most recently updated one counts. */
export function findAttemptInProgress(
  attempts: readonly CaseAttempt[],
  caseId: string,
): CaseAttempt | undefined {
  return findLatestAttemptInProgress(attempts.filter((attempt) => attempt.caseId === caseId));
}

function appendAction(
  { attempt, node, timestamp }: CommandContext,
  content: Pick<AttemptAction, 'optionIds' | 'freeText'>,
): CaseAttempt {
  const action = { at: timestamp, nodeId: node.id, ...content };
  return { ...attempt, actions: [...attempt.actions, action] };
}

function hasChoice({ node, chosenIds }: CommandContext): boolean {
  return filterChosen(node.options, chosenIds).length > 0;
}

function askQuestion(context: CommandContext, text: string, optionIds: string[]): CaseAttempt {
  const { clinicalCase, attempt, node } = context;
  const freeText = sanitizeQuestion(text);
  const isAtLimit = attempt.actions.length >= getQuestionLimit(clinicalCase);
  if (node.step !== 'history' || freeText === '' || isAtLimit) return attempt;
  return appendAction(context, { optionIds, freeText });
}

/** The options that the next choice may hold, and whether it holds exactly one. */
function getOpenChoice(context: CommandContext): { options: CaseOption[]; isSingle: boolean } {
  const { clinicalCase, node, chosenIds } = context;
  switch (node.step) {
    case 'exam':
    case 'event':
      return { options: hasChoice(context) ? [] : node.options, isSingle: node.step === 'event' };
    case 'investigation':
      return { options: node.options.filter(({ id }) => !chosenIds.has(id)), isSingle: false };
    case 'management': {
      const { dispositions, actions } = getManagementOptions(clinicalCase);
      if (!hasChoice(context)) return { options: dispositions, isSingle: true };
      const isLocked = filterChosen(actions, chosenIds).length > 0;
      return { options: isLocked ? [] : actions, isSingle: false };
    }
    case 'history':
    case 'diagnosis':
      return { options: [], isSingle: false };
  }
}

function chooseOptions(context: CommandContext, requestedIds: string[]): CaseAttempt {
  const { options, isSingle } = getOpenChoice(context);
  const optionIds = filterChosen(options, new Set(requestedIds)).map(({ id }) => id);
  if (optionIds.length === 0 || (isSingle && optionIds.length > 1)) return context.attempt;
  return appendAction(context, { optionIds, freeText: null });
}

function canEndNode(context: CommandContext): boolean {
  switch (context.node.step) {
    case 'history':
      return context.attempt.actions.length > 0;
    case 'exam':
    case 'investigation':
      return true;
    case 'diagnosis':
      return context.attempt.finalDiagnosisId !== null;
    case 'management':
    case 'event':
      return hasChoice(context);
  }
}

function endNode(context: CommandContext, nodeId: string): CaseAttempt {
  const { clinicalCase, node, timestamp } = context;
  if (node.id !== nodeId || !canEndNode(context)) return context.attempt;

  const attempt = appendAction(context, { optionIds: [], freeText: null });
  const { currentNode } = getAttemptState(clinicalCase, attempt);
  if (currentNode) return { ...attempt, currentNodeId: currentNode.id };

  const scoreByStep = scoreSteps(clinicalCase, attempt);
  const totalScore = getTotalScore(scoreByStep);
  return { ...attempt, status: 'completed', completedAt: timestamp, scoreByStep, totalScore };
}

/** The `history` hypothesis is open until the findings are revealed, and the `exam` one after. */
function setHypothesis(
  context: CommandContext,
  step: Hypothesis['step'],
  diagnosisId: string | null,
): CaseAttempt {
  const { attempt, node } = context;
  const openStep = hasChoice(context) ? 'exam' : 'history';
  if (node.step !== 'exam' || step !== openStep) return attempt;
  const hypotheses = attempt.hypotheses.filter((hypothesis) => hypothesis.step !== step);
  if (diagnosisId !== null) hypotheses.push({ step, diagnosisId });
  return { ...attempt, hypotheses };
}

function updateDiagnosis(
  { attempt, node }: CommandContext,
  changes: Partial<Pick<CaseAttempt, 'differentials' | 'finalDiagnosisId' | 'confidence'>>,
): CaseAttempt {
  const updatedAttempt = { ...attempt, ...changes };
  const { differentials, finalDiagnosisId } = updatedAttempt;
  if (node.step !== 'diagnosis' || differentials.length > MAX_DIFFERENTIAL_COUNT) return attempt;
  const rankedFinalId = differentials.find((diagnosisId) => diagnosisId === finalDiagnosisId);
  return { ...updatedAttempt, finalDiagnosisId: rankedFinalId ?? null };
}

/** Puts `diagnosisId` at `index` of the differentials, or removes it when `index` is null. */
function rankDifferential(
  context: CommandContext,
  diagnosisId: string,
  index: number | null,
): CaseAttempt {
  const differentials = context.attempt.differentials.filter((id) => id !== diagnosisId);
  if (index !== null) differentials.splice(index, 0, diagnosisId);
  return updateDiagnosis(context, { differentials });
}

/** Returns the next attempt, or `attempt` itself when the rules do not allow `command` now. */
export function applyCommand(
  clinicalCase: CaseDetail,
  attempt: CaseAttempt,
  command: AttemptCommand,
  now: Date,
): CaseAttempt {
  const { currentNode: node, chosenIds } = getAttemptState(clinicalCase, attempt);
  if (attempt.status !== 'in_progress' || !node) return attempt;
  const context = { clinicalCase, attempt, node, chosenIds, timestamp: now.toISOString() };

  switch (command.type) {
    case 'askQuestion':
      return askQuestion(context, command.text, command.optionIds);
    case 'chooseOptions':
      return chooseOptions(context, command.optionIds);
    case 'endNode':
      return endNode(context, command.nodeId);
    case 'setHypothesis':
      return setHypothesis(context, command.step, command.diagnosisId);
    case 'addDifferential':
      return rankDifferential(context, command.diagnosisId, attempt.differentials.length);
    case 'moveDifferential':
      return rankDifferential(context, command.diagnosisId, command.index);
    case 'removeDifferential':
      return rankDifferential(context, command.diagnosisId, null);
    case 'setFinalDiagnosis':
      return updateDiagnosis(context, { finalDiagnosisId: command.diagnosisId });
    case 'setConfidence':
      return updateDiagnosis(context, { confidence: command.confidence });
  }
}
