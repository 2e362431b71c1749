import {
  buildAnswer,
  buildAnswers,
  convertLocalTime,
  PRACTICE_TIME,
} from '../../../dev/testing/practiceBuilders';
import { countAnswersOnDay, findWeakSpecialty, getSpecialtyAccuracies } from './answerStatistics';

function buildSpecialtyAnswers(specialty, correctCount, wrongCount) {
  return [
    ...buildAnswers(correctCount, { specialty, correct: true }),
    ...buildAnswers(wrongCount, { specialty }),
  ];
}

it('lists specialties from most to least accurate', () => {
  const answers = [
    ...buildSpecialtyAnswers('cardiology', 1, 3),
    ...buildSpecialtyAnswers('neurology', 1, 1),
  ];

  expect(getSpecialtyAccuracies(answers)).toEqual([
    { specialty: 'neurology', correctCount: 1, answerCount: 2, ratio: 0.5 },
    { specialty: 'cardiology', correctCount: 1, answerCount: 4, ratio: 0.25 },
  ]);
});

it('names the least accurate specialty that has ten answers', () => {
  const answers = [
    ...buildSpecialtyAnswers('cardiology', 8, 2),
    ...buildSpecialtyAnswers('neurology', 4, 6),
    ...buildSpecialtyAnswers('digestive', 0, 9),
  ];

  expect(findWeakSpecialty(answers).specialty).toBe('neurology');
});

it('names no weak specialty below ten answers', () => {
  expect(findWeakSpecialty(buildAnswers(9))).toBeUndefined();
});

it.each([
  ['2027-01-08T23:59', 0],
  ['2027-01-09T00:00', 1],
  ['2027-01-09T23:59', 1],
  ['2027-01-10T00:00', 0],
])('counts an answer at %s local time as %d on 9 January', (localTime, expectedCount) => {
  const answers = [buildAnswer({ answeredAt: convertLocalTime(localTime) })];

  expect(countAnswersOnDay(answers, PRACTICE_TIME)).toBe(expectedCount);
});
