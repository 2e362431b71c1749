import { applyCommand, createAttempt } from '../../src/domain/cases/attempt';
import type { AttemptCommand } from '../../src/domain/cases/attempt';
import { getAttemptState } from '../../src/domain/cases/flow';
import type { AttemptState } from '../../src/domain/cases/flow';
import type { CaseDetail, CaseNode, CaseOption, Hypothesis } from '../../src/schemas/api';
import { buildCaseAttempt, buildCaseDetail } from './caseBuilders';

/** Option and diagnosis ids. Whatever is left out is played in the best way. */
export interface PlayPlan {
  history?: string[];
  exam?: string[];
  investigation?: string[];
  hypotheses?: Partial<Record<Hypothesis['step'], string>>;
  differentials?: string[];
  /** Defaults to the first differential. */
  finalDiagnosis?: string;
  disposition?: string;
  actions?: string[];
  decisionByEventId?: Record<string, string>;
  /** Leaves the attempt in progress on arrival at this node. */
  stopAtNodeId?: string;
}

function getBestIds(options: CaseOption[]): string[] {
  return options.filter(({ isUseful, isKey }) => isUseful || isKey).map(({ id }) => id);
}

function createChoice(optionIds: string[]): AttemptCommand {
  return { type: 'chooseOptions', optionIds };
}

function getCommands(clinicalCase: CaseDetail, node: CaseNode, plan: PlayPlan): AttemptCommand[] {
  const bestIds = getBestIds(node.options.filter(({ disposition }) => !disposition));
  switch (node.step) {
    case 'history':
      return [{ type: 'askQuestion', text: 'Tell me more.', optionIds: plan.history ?? bestIds }];
    case 'exam':
      return [
        { type: 'setHypothesis', step: 'history', diagnosisId: plan.hypotheses?.history ?? null },
        createChoice(plan.exam ?? bestIds),
        { type: 'setHypothesis', step: 'exam', diagnosisId: plan.hypotheses?.exam ?? null },
      ];
    case 'investigation':
      return [createChoice(plan.investigation ?? bestIds)];
    case 'diagnosis': {
      const plausibleIds = clinicalCase.diagnoses
        .filter(({ plausibility }) => plausibility === 'high')
        .sort((first, second) => Number(second.isCorrect) - Number(first.isCorrect))
        .map(({ id }) => id);
      const diagnosisIds = plan.differentials ?? plausibleIds;
      return [
        ...diagnosisIds.map((diagnosisId) => ({ type: 'addDifferential' as const, diagnosisId })),
        { type: 'setFinalDiagnosis', diagnosisId: plan.finalDiagnosis ?? diagnosisIds[0]! },
      ];
    }
    case 'management': {
      const [acceptedId] = getBestIds(node.options.filter(({ disposition }) => disposition));
      return [
        createChoice([plan.disposition ?? acceptedId!]),
        createChoice(plan.actions ?? bestIds),
      ];
    }
    case 'event':
      return [createChoice([plan.decisionByEventId?.[node.id] ?? bestIds[0]!])];
  }
}

/** Plays `clinicalCase` through the real rules. The result's `attempt` can be stored as a record. */
export function playCase(plan: PlayPlan = {}, clinicalCase = buildCaseDetail()): AttemptState {
  const { id, startedAt } = buildCaseAttempt();
  const now = new Date(startedAt);
  let state = getAttemptState(clinicalCase, createAttempt(clinicalCase, id, now));

  while (state.currentNode && state.currentNode.id !== plan.stopAtNodeId) {
    const node = state.currentNode;
    const commands = getCommands(clinicalCase, node, plan);
    commands.push({ type: 'endNode', nodeId: node.id });
    const attempt = commands.reduce(
      (current, command) => applyCommand(clinicalCase, current, command, now),
      state.attempt,
    );
    state = getAttemptState(clinicalCase, attempt);
    if (state.currentNode === node) throw new Error(`The plan cannot end node "${node.id}".`);
  }
  return state;
}
