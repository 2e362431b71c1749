import { buildAnswer, buildRun } from '../../../dev/testing/practiceBuilders';
import { convertToFlashSession, convertToQuizAttempt, readRun } from './runRecords';

const answers = [
  buildAnswer({ chosenIndexes: [] }),
  buildAnswer({ itemId: 'item-2', chosenIndexes: [0], correct: true }),
];

it.each([
  ['flash', convertToFlashSession],
  ['quiz', convertToQuizAttempt],
])('reads back the %s run that it stored', (mode, convertToRecord) => {
  const run = buildRun({ mode, answers });

  expect(readRun(convertToRecord(run))).toEqual(run);
});

it('stores a null chosenIndex for a timeout only', () => {
  const session = convertToFlashSession(buildRun({ answers }));

  expect(session.answers.map(({ chosenIndex }) => chosenIndex)).toEqual([null, 0]);
});

it('stores the number of correct answers of a quiz', () => {
  expect(convertToQuizAttempt(buildRun({ answers })).correctCount).toBe(1);
});
