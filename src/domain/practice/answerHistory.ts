import { compareTimestamps } from '../timestamps';
import type { PracticeAnswer } from './run';

/** A tie puts the wrong answer last, so that the order of the records changes nothing. */
function compareAnswers(first: PracticeAnswer, second: PracticeAnswer): number {
  return (
    compareTimestamps(first.answeredAt, second.answeredAt) ||
    Number(second.correct) - Number(first.correct)
  );
}

export function groupAnswers<Field extends 'itemId' | 'specialty'>(
  answers: readonly PracticeAnswer[],
  field: Field,
): Map<PracticeAnswer[Field], PracticeAnswer[]> {
  const groups = new Map<PracticeAnswer[Field], PracticeAnswer[]>();
  for (const answer of answers) {
    const group = groups.get(answer[field]);
    if (group) group.push(answer);
    else groups.set(answer[field], [answer]);
  }
  return groups;
}

/** Returns a copy of `answers`, from earliest to latest. */
export function sortAnswers(answers: readonly PracticeAnswer[]): PracticeAnswer[] {
  return [...answers].sort(compareAnswers);
}
