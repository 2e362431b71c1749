import { buildCompletedAttempt } from '../../../dev/testing/practiceBuilders';
import { getCalibration } from './calibration';

/** Builds attempts on distinct cases. A wrong final diagnosis earns 15 points at most. */
function buildAttempts(confidence, correctCount, wrongCount) {
  return Array.from({ length: correctCount + wrongCount }, (_, index) =>
    buildCompletedAttempt({
      caseId: `${confidence}-${index}`,
      confidence,
      scoreByStep: { diagnosis: index < correctCount ? 25 : 15 },
    }),
  );
}

it('gives no verdict on four attempts', () => {
  expect(getCalibration(buildAttempts('certain', 4, 0)).verdict).toBeNull();
});

it.each([
  ['calibrated', buildAttempts('certain', 5, 0)],
  ['overconfident', buildAttempts('certain', 2, 3)],
  ['underconfident', buildAttempts('unsure', 5, 0)],
])('finds a learner %s on five attempts', (expectedVerdict, attempts) => {
  expect(getCalibration(attempts).verdict).toBe(expectedVerdict);
});

it('does not let unsure successes hide confident errors', () => {
  const attempts = [...buildAttempts('certain', 0, 3), ...buildAttempts('unsure', 4, 0)];

  expect(getCalibration(attempts).verdict).toBe('overconfident');
});

it('reports the accuracy at each level that was used', () => {
  const attempts = [...buildAttempts('unsure', 1, 1), ...buildAttempts('certain', 3, 0)];

  expect(getCalibration(attempts).levels).toMatchObject([
    { confidence: 'certain', ratio: 1 },
    { confidence: 'unsure', ratio: 0.5 },
  ]);
});

it('ignores a replay, even if the first attempt had no confidence', () => {
  const attempts = [buildCompletedAttempt(), buildCompletedAttempt({ confidence: 'certain' })];

  expect(getCalibration(attempts).attemptCount).toBe(0);
});
