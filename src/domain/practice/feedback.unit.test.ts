import {
  buildAnswer,
  buildItemIds,
  buildPracticeItem,
} from '../../../dev/testing/practiceBuilders';
import { getAnswerOutcome, getOptionOutcome, getShuffledOptions } from './feedback';

const multiItem = buildPracticeItem({ correctIndexes: [0, 2] });
const singleItem = buildPracticeItem({ correctIndexes: [0], multi: false });

describe('option order', () => {
  it('keeps each label with its authored index', () => {
    const options = getShuffledOptions(multiItem, 'run-1');

    expect(options.map(({ label }) => label)).toEqual(
      options.map(({ authoredIndex }) => multiItem.options[authoredIndex]),
    );
  });

  it('is the same when the run is reopened', () => {
    expect(getShuffledOptions(multiItem, 'run-1')).toEqual(getShuffledOptions(multiItem, 'run-1'));
  });

  it('puts every option first in some run', () => {
    const firstLabels = buildItemIds(40).map(
      (runId) => getShuffledOptions(multiItem, runId)[0].label,
    );

    expect(new Set(firstLabels)).toEqual(new Set(multiItem.options));
  });
});

describe('outcomes', () => {
  it('tells a wrong choice from a missed one', () => {
    const outcomes = [0, 1, 2, 3].map((index) => getOptionOutcome(multiItem, [0, 1], index));

    expect(outcomes).toEqual(['correct', 'wrong', 'missed', 'distractor']);
  });

  it('marks the solution of a single-answer item as expected, not missed', () => {
    expect(getOptionOutcome(singleItem, [1], 0)).toBe('expected');
  });

  it.each([
    ['correct', { chosenIndexes: [0, 2], correct: true }],
    ['incomplete', { chosenIndexes: [0] }],
    ['wrong', { chosenIndexes: [0, 1] }],
    ['timeout', { chosenIndexes: [] }],
  ])('recognises the outcome %s', (expectedOutcome, answerFields) => {
    expect(getAnswerOutcome(multiItem, buildAnswer(answerFields))).toBe(expectedOutcome);
  });
});
