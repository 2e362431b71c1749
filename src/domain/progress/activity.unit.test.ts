import { buildCaseAttempt } from '../../../dev/testing/caseBuilders';
import { buildCompletedAttempt, buildRun } from '../../../dev/testing/practiceBuilders';
import { listActivity } from './activity';

it('lists finished and unfinished records of every kind, latest first', () => {
  const attempts = [
    buildCompletedAttempt({ id: 'completed', completedAt: '2027-01-01T09:00:00.000Z' }),
    buildCaseAttempt({ id: 'in-progress', updatedAt: '2027-01-03T09:00:00.000Z' }),
  ];
  const runs = [buildRun({ id: 'quiz', finishedAt: '2027-01-02T09:00:00.000Z' })];

  expect(listActivity(attempts, runs).map(({ id }) => id)).toEqual([
    'in-progress',
    'quiz',
    'completed',
  ]);
});
