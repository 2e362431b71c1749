import { compareTimestamps } from '../timestamps';
import type { PracticeAnswer } from './run';

/** The answers to each item, by item id, from earliest to latest. */
export type AnswerHistory = ReadonlyMap<string, readonly PracticeAnswer[]>;

/** A tie puts the wrong answer last, so that the order of the records changes nothing. */
function compareAnswers(first: PracticeAnswer, second: PracticeAnswer): number {
  return (
    compareTimestamps(first.answeredAt, second.answeredAt) ||
    Number(second.correct) - Number(first.correct)
  );
}

export function buildAnswerHistory(answers: readonly PracticeAnswer[]): AnswerHistory {
  const history = new Map<string, PracticeAnswer[]>();
  for (const answer of answers) {
    const itemAnswers = history.get(answer.itemId);
    if (itemAnswers) itemAnswers.push(answer);
    else history.set(answer.itemId, [answer]);
  }
  history.forEach((itemAnswers) => itemAnswers.sort(compareAnswers));
  return history;
}
