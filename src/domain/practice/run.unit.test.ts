import {
  buildAnswer,
  buildAnswers,
  buildItemIds,
  buildPracticeItem,
  buildQuestions,
  buildRun,
  PRACTICE_TIME,
} from '../../../dev/testing/practiceBuilders';
import { buildItemBank } from './items';
import {
  applySubmission,
  findResumableRun,
  finishRun,
  getMeanDurationSeconds,
  getRemainingItems,
  getRemainingSeconds,
} from './run';

const questions = buildQuestions(3);
const fullBank = buildItemBank(questions);
const newQuiz = buildRun({ itemIds: buildItemIds(3) });
const newFlashRun = { ...newQuiz, mode: 'flash' };

function submitAnswer(
  run,
  { itemId = 'item-1', chosenIndexes = [0, 2], elapsedMs = 0, bank = fullBank } = {},
) {
  const item = buildPracticeItem({ id: itemId });
  return applySubmission(run, { item, chosenIndexes, elapsedMs }, bank, PRACTICE_TIME);
}

describe('grading', () => {
  it.each([
    ['the exact set, in any order', [2, 0], true],
    ['a subset', [0], false],
    ['a superset', [0, 1, 2], false],
    ['another set of the same size', [0, 1], false],
  ])('grades %s', (_, chosenIndexes, expectedVerdict) => {
    expect(submitAnswer(newQuiz, { chosenIndexes }).answers[0].correct).toBe(expectedVerdict);
  });

  it('stores the specialty and the version of the item with the answer', () => {
    expect(submitAnswer(newQuiz).answers[0]).toMatchObject({
      specialty: 'neurology',
      itemUpdatedAt: questions[0].updatedAt,
      answeredAt: PRACTICE_TIME.toISOString(),
    });
  });

  it('ignores a second answer to the same item', () => {
    const run = submitAnswer(newQuiz);

    expect(submitAnswer(run, { chosenIndexes: [1] })).toBe(run);
  });

  it('ignores an answer to a finished run', () => {
    const run = buildRun({ answers: [buildAnswer()] });

    expect(submitAnswer(run, { itemId: 'item-2' })).toBe(run);
  });
});

describe('the flash deadline', () => {
  it('accepts a choice just before it', () => {
    expect(submitAnswer(newFlashRun, { elapsedMs: 59_999 }).answers[0].correct).toBe(true);
  });

  it.each([60_000, 300_000])('turns a choice after %d ms into a timeout', (elapsedMs) => {
    expect(submitAnswer(newFlashRun, { elapsedMs }).answers[0]).toMatchObject({
      chosenIndexes: [],
      correct: false,
      durationMs: 60_000,
    });
  });

  it('does not apply to a quiz', () => {
    expect(submitAnswer(newQuiz, { elapsedMs: 300_000 }).answers[0].correct).toBe(true);
  });

  it('stores no negative duration after the clock was set back', () => {
    expect(submitAnswer(newFlashRun, { elapsedMs: -5000 }).answers[0].durationMs).toBe(0);
  });

  it.each([
    [-5000, 60],
    [1, 60],
    [59_999, 1],
    [60_000, 0],
    [90_000, 0],
  ])('after %d ms leaves %d s', (elapsedMs, expectedSeconds) => {
    expect(getRemainingSeconds(elapsedMs)).toBe(expectedSeconds);
  });
});

describe('finishing', () => {
  it('stays open while an item remains', () => {
    expect(submitAnswer(newQuiz).finishedAt).toBeNull();
  });

  it('finishes with the last answer', () => {
    const run = submitAnswer({ ...newQuiz, answers: buildAnswers(2) }, { itemId: 'item-3' });

    expect(run.finishedAt).toBe(PRACTICE_TIME.toISOString());
  });

  it('drops the unanswered items of a run that is ended early', () => {
    expect(finishRun(submitAnswer(newQuiz), PRACTICE_TIME).itemIds).toEqual(['item-1']);
  });

  it('leaves a finished run unchanged when it is ended again', () => {
    const finishedRun = finishRun(submitAnswer(newQuiz), PRACTICE_TIME);

    expect(finishRun(finishedRun, PRACTICE_TIME)).toBe(finishedRun);
  });

  it('rounds the mean duration to whole seconds', () => {
    const answers = [buildAnswer({ durationMs: 60_000 }), buildAnswer({ durationMs: 3400 })];

    expect(getMeanDurationSeconds(answers)).toBe(32);
  });
});

describe('resuming', () => {
  const interruptedRun = { ...newQuiz, answers: buildAnswers(1) };

  it('skips withdrawn and locked items', () => {
    const bank = buildItemBank([{ ...questions[1], locked: true }, questions[2]]);

    expect(getRemainingItems(newQuiz, bank).map(({ id }) => id)).toEqual(['item-3']);
  });

  it('keeps item ids aligned with answers after a skipped item', () => {
    const bank = buildItemBank([questions[2]]);

    const run = submitAnswer(interruptedRun, { itemId: 'item-3', bank });

    expect(run.itemIds).toEqual(['item-1', 'item-3']);
  });

  it('offers the most recently updated unfinished run', () => {
    const laterRun = { ...interruptedRun, id: 'run-2', updatedAt: '2027-02-01T09:00:00.000Z' };

    expect(findResumableRun([interruptedRun, laterRun], fullBank)).toBe(laterRun);
  });

  it('offers no run whose remaining items are all withdrawn', () => {
    expect(findResumableRun([interruptedRun], buildItemBank([questions[0]]))).toBeUndefined();
  });
});
