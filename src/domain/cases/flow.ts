import type {
  AttemptAction,
  CaseAttempt,
  CaseDetail,
  CaseNode,
  CaseOption,
} from '../../schemas/api';

export const MAIN_STEPS = ['history', 'exam', 'investigation', 'diagnosis', 'management'] as const;
export type MainStep = (typeof MAIN_STEPS)[number];

/** An attempt, its case version and what follows from them. */
export interface AttemptState {
  clinicalCase: CaseDetail;
  attempt: CaseAttempt;
  /** The node that awaits the learner, or null once the case is finished. */
  currentNode: CaseNode | null;
  /** The current step or, during an event, the step that triggered it. */
  step: MainStep;
  /** The events reached so far, in order, including the current one. */
  events: CaseNode[];
  /** The ids of all chosen options, in the order of their first choice. */
  chosenIds: ReadonlySet<string>;
}

function isMainStep(nodeId: string): nodeId is MainStep {
  return MAIN_STEPS.some((step) => step === nodeId);
}

function isEndOfNode(action: AttemptAction): boolean {
  return action.optionIds.length === 0 && action.freeText === null;
}

export function getNode(clinicalCase: CaseDetail, nodeId: string): CaseNode {
  const node = clinicalCase.nodes.find(({ id }) => id === nodeId);
  if (!node) {
    throw new Error(`Case ${clinicalCase.id} has no node with nodeId "${nodeId}".`);
  }
  return node;
}

export function filterChosen(options: CaseOption[], chosenIds: ReadonlySet<string>): CaseOption[] {
  return options.filter(({ id }) => chosenIds.has(id));
}

export function getManagementOptions(clinicalCase: CaseDetail): {
  dispositions: CaseOption[];
  actions: CaseOption[];
} {
  const { options } = getNode(clinicalCase, 'management');
  return {
    dispositions: options.filter(({ disposition }) => disposition !== null),
    actions: options.filter(({ disposition }) => disposition === null),
  };
}

export function findChosenDisposition(state: AttemptState): CaseOption | undefined {
  return filterChosen(getManagementOptions(state.clinicalCase).dispositions, state.chosenIds)[0];
}

/** The chosen option with the highest `priority` decides; a tie goes to the first authored. */
function findTriggeredEventId(node: CaseNode, chosenIds: ReadonlySet<string>): string | null {
  const triggers = filterChosen(node.options, chosenIds).filter(({ nextNodeId }) => nextNodeId);
  const highestPriority = Math.max(...triggers.map(({ priority }) => priority));
  return triggers.find(({ priority }) => priority === highestPriority)?.nextNodeId ?? null;
}

/** Replays the actions. An action with no `optionIds` and no `freeText` ends its node. */
export function getAttemptState(clinicalCase: CaseDetail, attempt: CaseAttempt): AttemptState {
  const chosenIds = new Set<string>();
  const events: CaseNode[] = [];
  let currentNode = getNode(clinicalCase, clinicalCase.startNodeId);
  let step: MainStep = 'history';

  for (const action of attempt.actions) {
    action.optionIds.forEach((optionId) => chosenIds.add(optionId));
    if (!isEndOfNode(action)) continue;

    const eventId = findTriggeredEventId(currentNode, chosenIds);
    if (eventId !== null && !events.some(({ id }) => id === eventId)) {
      currentNode = getNode(clinicalCase, eventId);
      events.push(currentNode);
      continue;
    }

    const nextStep: MainStep | undefined = MAIN_STEPS[MAIN_STEPS.indexOf(step) + 1];
    if (!nextStep) return { clinicalCase, attempt, currentNode: null, step, events, chosenIds };
    step = nextStep;
    currentNode = getNode(clinicalCase, step);
  }
  return { clinicalCase, attempt, currentNode, step, events, chosenIds };
}

/** The step of an attempt in progress and its 1-based number. Needs no downloaded case. */
export function getAttemptStep(attempt: CaseAttempt): { step: MainStep; stepNumber: number } {
  const nodeIds = [...attempt.actions.map(({ nodeId }) => nodeId), attempt.currentNodeId];
  const step = nodeIds.findLast(isMainStep) ?? 'history';
  return { step, stepNumber: MAIN_STEPS.indexOf(step) + 1 };
}
