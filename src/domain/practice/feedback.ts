import { shuffleItems } from '../shuffle';
import type { PracticeItem } from './items';
import type { PracticeAnswer } from './run';

export interface PracticeOption {
  authoredIndex: number;
  label: string;
}

/** `expected` is the correct option of a single-answer item, when it was not chosen. */
export type OptionOutcome = 'correct' | 'wrong' | 'missed' | 'expected' | 'distractor';

export type StoredVerdict = 'correct' | 'wrong' | 'timeout';
export type AnswerOutcome = StoredVerdict | 'incomplete';

/** Returns the options in display order, which is the same whenever the run is reopened. */
export function getShuffledOptions(item: PracticeItem, runId: string): PracticeOption[] {
  const options = item.options.map((label, authoredIndex) => ({ authoredIndex, label }));
  return shuffleItems(options, `${runId}:${item.id}`);
}

export function getOptionOutcome(
  item: PracticeItem,
  chosenIndexes: readonly number[],
  authoredIndex: number,
): OptionOutcome {
  const isCorrect = item.correctIndexes.includes(authoredIndex);
  if (chosenIndexes.includes(authoredIndex)) return isCorrect ? 'correct' : 'wrong';
  if (!isCorrect) return 'distractor';
  return item.multi && chosenIndexes.length > 0 ? 'missed' : 'expected';
}

/** Reads the answer alone, so that editing its item changes no past verdict. */
export function getStoredVerdict({ correct, chosenIndexes }: PracticeAnswer): StoredVerdict {
  if (correct) return 'correct';
  return chosenIndexes.length === 0 ? 'timeout' : 'wrong';
}

export function getSolutionText({ correctIndexes, options }: PracticeItem): string {
  return correctIndexes.map((index) => options[index]).join(', ');
}

/** `incomplete` means that every chosen option is correct and at least one is missing. */
export function getAnswerOutcome(item: PracticeItem, answer: PracticeAnswer): AnswerOutcome {
  const verdict = getStoredVerdict(answer);
  const hasWrongChoice = answer.chosenIndexes.some((index) => !item.correctIndexes.includes(index));
  return verdict === 'wrong' && !hasWrongChoice ? 'incomplete' : verdict;
}
