import type { AttemptAction, CaseDetail, CaseOption } from '../../schemas/api';
import { getNode } from './flow';

export interface HistoryExchange {
  /** The 0-based position of the question in the history. */
  index: number;
  question: string;
  /** Empty when the patient did not understand. */
  replies: CaseOption[];
  /** True from the second consecutive question that found no match. */
  needsPhrasingHelp: boolean;
}

function resolveOptions(options: CaseOption[], optionIds: string[]): CaseOption[] {
  return optionIds.flatMap((optionId) => options.find(({ id }) => id === optionId) ?? []);
}

export function getTranscript(
  clinicalCase: CaseDetail,
  actions: AttemptAction[],
): HistoryExchange[] {
  const { options } = getNode(clinicalCase, 'history');
  return actions.flatMap(({ freeText, optionIds }, index) => {
    if (freeText === null) return [];
    const followsMiss = actions[index - 1]?.optionIds.length === 0;
    return {
      index,
      question: freeText,
      replies: resolveOptions(options, optionIds),
      needsPhrasingHelp: optionIds.length === 0 && followsMiss,
    };
  });
}

/** The investigations of each confirmed round, oldest round first. */
export function getInvestigationRounds(
  clinicalCase: CaseDetail,
  actions: AttemptAction[],
): CaseOption[][] {
  const { id, options } = getNode(clinicalCase, 'investigation');
  return actions
    .filter(({ nodeId, optionIds }) => nodeId === id && optionIds.length > 0)
    .map(({ optionIds }) => resolveOptions(options, optionIds));
}
