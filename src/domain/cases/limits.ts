import type { CaseDetail } from '../../schemas/api';
import { getNode } from './flow';

export const MAX_ACTION_COUNT = 500;
export const MAX_QUESTION_LENGTH = 300;
export const MAX_DIFFERENTIAL_COUNT = 5;

/** Management takes the most: the disposition, the actions and the end of the node. */
const RESERVED_ACTIONS_PER_NODE = 3;

/** The number of questions that leaves room for every event and one round per investigation. */
export function getQuestionLimit(clinicalCase: CaseDetail): number {
  const roundCount = getNode(clinicalCase, 'investigation').options.length;
  return MAX_ACTION_COUNT - clinicalCase.nodes.length * RESERVED_ACTIONS_PER_NODE - roundCount;
}

/** Returns `text` as one trimmed line of at most `MAX_QUESTION_LENGTH` characters. */
export function sanitizeQuestion(text: string): string {
  return text
    .slice(0, MAX_QUESTION_LENGTH)
    .replace(/\p{Cc}+/gu, ' ')
    .trim();
}
