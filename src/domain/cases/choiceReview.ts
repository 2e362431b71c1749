import type { CaseNode, CaseOption } from '../../schemas/api';
import { filterChosen, getManagementOptions, getNode } from './flow';
import type { AttemptState } from './flow';

/** In display order. `alternative`: not chosen, in a single choice that was answered well. */
export const VERDICTS = ['harmful', 'unnecessary', 'missed', 'appropriate', 'alternative'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface ReviewedChoice {
  option: CaseOption;
  verdict: Verdict;
}

export interface ChoiceGroup {
  kind: 'history' | 'exam' | 'investigation' | 'disposition' | 'actions' | 'event';
  node: CaseNode;
  choices: ReviewedChoice[];
}

export function isMistake({ verdict }: ReviewedChoice): boolean {
  return verdict !== 'appropriate' && verdict !== 'alternative';
}

function judgeChosenOption({ isHarmful, isUseful, isKey }: CaseOption): Verdict {
  if (isHarmful) return 'harmful';
  return isUseful || isKey ? 'appropriate' : 'unnecessary';
}

/** Every option that was chosen or should have been, grouped by decision, mistakes first. */
export function reviewChoices({ clinicalCase, chosenIds, events }: AttemptState): ChoiceGroup[] {
  function reviewGroup(
    kind: ChoiceGroup['kind'],
    node: CaseNode,
    options = node.options,
  ): ChoiceGroup {
    const chosen = filterChosen(options, chosenIds);
    const omitted = options.filter(
      ({ id, isUseful, isKey }) => (isUseful || isKey) && !chosenIds.has(id),
    );
    const isSingleChoice = kind === 'disposition' || kind === 'event';
    const omissionVerdict: Verdict =
      isSingleChoice && chosen.some(({ isUseful }) => isUseful) ? 'alternative' : 'missed';
    const choices = [
      ...chosen.map((option) => ({ option, verdict: judgeChosenOption(option) })),
      ...omitted.map((option) => ({ option, verdict: omissionVerdict })),
    ].sort((first, second) => VERDICTS.indexOf(first.verdict) - VERDICTS.indexOf(second.verdict));
    return { kind, node, choices };
  }

  const history = getNode(clinicalCase, 'history');
  const keyItems = history.options.filter(({ isKey }) => isKey);
  const management = getNode(clinicalCase, 'management');
  const { dispositions, actions } = getManagementOptions(clinicalCase);
  return [
    reviewGroup('history', history, keyItems),
    reviewGroup('exam', getNode(clinicalCase, 'exam')),
    reviewGroup('investigation', getNode(clinicalCase, 'investigation')),
    reviewGroup('disposition', management, dispositions),
    reviewGroup('actions', management, actions),
    ...events.map((event) => reviewGroup('event', event)),
  ].filter(({ choices }) => choices.length > 0);
}
