import { buildAnswer, buildRun } from '../../../dev/testing/practiceBuilders';
import { updateReviewSchedule } from './reviewSchedule';
import type { ReviewSchedule } from './reviewSchedule';
import type { PracticeRun } from './run';

const TIME_ZONE = 'Europe/Paris';

function buildAnswerOn(day: number, itemId: string, correct: boolean) {
  return buildAnswer({ itemId, correct, answeredAt: new Date(2027, 0, day, 12).toISOString() });
}

const firstRun = buildRun({ id: 'first', answers: [buildAnswerOn(1, 'item-1', false)] });
const secondRun = buildRun({ id: 'second', answers: [buildAnswerOn(5, 'item-1', true)] });
const otherItemRun = buildRun({ id: 'other', answers: [buildAnswerOn(6, 'item-2', false)] });
const resumedRun = { ...otherItemRun, answers: [...otherItemRun.answers, ...secondRun.answers] };

function buildSchedule(runs: PracticeRun[]) {
  return updateReviewSchedule(undefined, runs, TIME_ZONE);
}

describe('updating a schedule', () => {
  it.each([
    ['a run is added', [firstRun], [firstRun, secondRun]],
    ['an earlier run arrives', [secondRun], [secondRun, firstRun]],
    ['a run is resumed', [firstRun, otherItemRun], [firstRun, resumedRun]],
    ['a run is replaced by a shorter version', [firstRun, resumedRun], [firstRun, otherItemRun]],
    ['a run is deleted', [firstRun, secondRun], [secondRun]],
    ['a run is deleted and another added', [firstRun], [secondRun]],
    ['every run is deleted', [firstRun], []],
  ])('equals a full replay after %s', (_, previousRuns, runs) => {
    const schedule = updateReviewSchedule(buildSchedule(previousRuns), runs, TIME_ZONE);

    expect(schedule).toEqual(buildSchedule(runs));
  });

  it('returns the same schedule for the same runs in another order', () => {
    const previous = buildSchedule([firstRun, secondRun]);

    expect(updateReviewSchedule(previous, [secondRun, firstRun], TIME_ZONE)).toBe(previous);
  });

  it('does not replay an item that a new run leaves out', () => {
    const previous = buildSchedule([firstRun]);

    const schedule = updateReviewSchedule(previous, [firstRun, otherItemRun], TIME_ZONE);

    expect(schedule.items[0]).toBe(previous.items[0]);
  });

  it.each<[string, Partial<ReviewSchedule>]>([
    ['time zone', { timeZone: 'Asia/Tokyo' }],
    ['algorithm version', { algorithmVersion: '0' }],
  ])('discards a schedule of another %s', (_, fields) => {
    const previous = { ...buildSchedule([firstRun]), items: [], ...fields };

    const schedule = updateReviewSchedule(previous, [firstRun], TIME_ZONE);

    expect(schedule).toEqual(buildSchedule([firstRun]));
  });
});
