import {
  buildAnswer,
  buildItemIds,
  buildQuestion,
  buildQuestions,
  buildRun,
} from '../../../dev/testing/practiceBuilders';
import { getLocalDayIndex, getTimeZone } from '../timestamps';
import { buildItemBank } from './items';
import { findDueItemIds, planReviewRun } from './review';
import { updateReviewSchedule } from './reviewSchedule';

/** Returns a local time on the given day of the year 2027. */
function getDate(dayOfYear, hour = 12) {
  return new Date(2027, 0, dayOfYear, hour);
}

function buildAnswerOn(dayOfYear, correct, itemId = 'item-1') {
  return buildAnswer({ itemId, correct, answeredAt: getDate(dayOfYear).toISOString() });
}

function findDueOn(date, answers, questions = buildQuestions(2)) {
  const runs = answers.map((answer, index) => buildRun({ id: `run-${index}`, answers: [answer] }));
  const schedule = updateReviewSchedule(undefined, runs, getTimeZone());
  return findDueItemIds(schedule, buildItemBank(questions), getLocalDayIndex(date));
}

function findDueDayOfYear(answers) {
  return [...Array(365).keys()].find((day) => findDueOn(getDate(day), answers).length > 0);
}

describe('due items', () => {
  it('brings a missed item back at the start of the next calendar day', () => {
    expect(findDueOn(getDate(2, 0), [buildAnswerOn(1, false)])).toEqual(['item-1']);
  });

  it('does not bring it back on the day of the mistake', () => {
    expect(findDueOn(getDate(1, 23), [buildAnswerOn(1, false)])).toEqual([]);
  });

  it('never brings back an item that was always answered correctly', () => {
    expect(findDueOn(getDate(365), [buildAnswerOn(1, true)])).toEqual([]);
  });

  it('lengthens the interval after each correct review', () => {
    const answers = [buildAnswerOn(1, false), buildAnswerOn(2, true)];
    const secondReviewDay = findDueDayOfYear(answers);

    const thirdReviewDay = findDueDayOfYear([...answers, buildAnswerOn(secondReviewDay, true)]);

    expect(thirdReviewDay - secondReviewDay).toBeGreaterThan(secondReviewDay - 2);
  });

  it('brings an item back the day after a failed review', () => {
    const answers = [buildAnswerOn(1, false), buildAnswerOn(2, true), buildAnswerOn(4, false)];

    expect(findDueDayOfYear(answers)).toBe(5);
  });

  it('gives the same schedule whatever the order of the records', () => {
    const answers = [buildAnswerOn(1, false), buildAnswerOn(2, true), buildAnswerOn(9, true)];

    expect(findDueDayOfYear([...answers].reverse())).toBe(findDueDayOfYear(answers));
  });

  it('lists the longest overdue item first', () => {
    const answers = [buildAnswerOn(5, false, 'item-1'), buildAnswerOn(1, false, 'item-2')];

    expect(findDueOn(getDate(9), answers)).toEqual(['item-2', 'item-1']);
  });

  it.each([
    ['withdrawn', []],
    ['locked', [{ ...buildQuestion(), locked: true }]],
  ])('leaves out a %s item', (_, questions) => {
    expect(findDueOn(getDate(9), [buildAnswerOn(1, false)], questions)).toEqual([]);
  });
});

describe('the next review run', () => {
  it('takes up to ten vignettes before any question', () => {
    expect(planReviewRun({ flash: buildItemIds(12), quiz: buildItemIds(1) })).toEqual({
      mode: 'flash',
      itemIds: buildItemIds(10),
    });
  });

  it('takes up to twenty questions when no vignette is due', () => {
    expect(planReviewRun({ flash: [], quiz: buildItemIds(50) })).toEqual({
      mode: 'quiz',
      itemIds: buildItemIds(20),
    });
  });

  it('is null when nothing is due', () => {
    expect(planReviewRun({ flash: [], quiz: [] })).toBeNull();
  });
});
