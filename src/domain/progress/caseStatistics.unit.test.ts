import { buildCaseAttempt } from '../../../dev/testing/caseBuilders';
import { buildCompletedAttempt } from '../../../dev/testing/practiceBuilders';
import { getCaseStatistics } from './caseStatistics';

function getWeakestStep(stepScores) {
  const scoreByStep = { ...buildCompletedAttempt().scoreByStep, ...stepScores };
  return getCaseStatistics([buildCompletedAttempt({ scoreByStep })]).weakestStep;
}

it('has no statistics without a completed attempt', () => {
  expect(
    getCaseStatistics([buildCaseAttempt(), buildCaseAttempt({ status: 'abandoned' })]),
  ).toBeNull();
});

describe('scores', () => {
  const attempts = [
    buildCompletedAttempt({ totalScore: 75, completedAt: '2027-01-02T09:00:00.000Z' }),
    buildCompletedAttempt({ totalScore: 50, completedAt: '2027-01-01T09:00:00.000Z' }),
    buildCaseAttempt({ status: 'abandoned' }),
  ];

  it('are ordered by completion time', () => {
    expect(getCaseStatistics(attempts).scores).toEqual([50, 75]);
  });

  it('are averaged over completed attempts only', () => {
    expect(getCaseStatistics(attempts).averageScore).toBe(63);
  });
});

describe('the weakest step', () => {
  it('has the lowest share of its points, not the fewest points', () => {
    expect(getWeakestStep({ exam: 9, diagnosis: 12 })).toEqual({ step: 'diagnosis', ratio: 0.4 });
  });

  it('has a share of 0 when penalties make it negative', () => {
    expect(getWeakestStep({ investigation: -8 })).toEqual({ step: 'investigation', ratio: 0 });
  });

  it('is absent when every step earned all its points', () => {
    expect(getWeakestStep({})).toBeUndefined();
  });
});
