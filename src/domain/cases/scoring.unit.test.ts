import { buildCaseWithOptions } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import { getPenalties, sumStepScores } from './scoring';

const worstPlan = {
  history: [],
  exam: ['ears'],
  investigation: ['brain-mri', 'stress-test'],
  differentials: ['panic'],
  disposition: 'disposition-home',
  actions: ['antibiotics', 'sedative'],
  decisionByEventId: { syncope: 'sit-up', collapse: 'furosemide' },
};

it.each([
  ['history', 10, 'one key item of two', { history: ['onset', 'smoking'] }],
  ['history', 10, 'a key item asked twice', { history: ['onset', 'onset'] }],
  ['exam', 6, 'two useful of four and one useless', { exam: ['lungs', 'heart', 'ears'] }],
  ['exam', 8, 'exactly 7.5', { exam: ['lungs', 'heart'] }],
  ['exam', 0, 'only a useless examination', worstPlan],
  ['exam', 0, 'no examination', { exam: [] }],
  ['investigation', 5, 'a cost equal to the budget', { investigation: ['ecg', 'brain-mri'] }],
  ['investigation', 11, 'four over budget', { investigation: ['ecg', 'angiogram', 'brain-mri'] }],
  ['investigation', -1, 'only useless tests, one over budget', worstPlan],
  ['diagnosis', 30, 'the correct final and five plausible differentials', {}],
  ['diagnosis', 26, 'the correct final alone', { differentials: ['embolism'] }],
  ['diagnosis', 12, 'the correct one not final', { differentials: ['asthma', 'embolism'] }],
  ['diagnosis', 1, 'one plausible of three', { differentials: ['asthma', 'oedema', 'panic'] }],
  ['management', 15, 'half of the useful actions', { actions: ['heparin'] }],
  ['management', 10, 'a wrong disposition', { disposition: 'disposition-referral' }],
  ['management', -2, 'a wrong disposition and two wrong actions', worstPlan],
  ['event', 0, 'the best decision', { disposition: 'disposition-ward' }],
  ['event', -6, 'two poor decisions', worstPlan],
])('gives %s %i for %s', (step, expectedScore, _description, plan) => {
  expect(playCase(plan).attempt.scoreByStep[step]).toBe(expectedScore);
});

it('accepts any of several defensible dispositions', () => {
  const clinicalCase = buildCaseWithOptions({ 'disposition-referral': { isUseful: true } });

  const { attempt } = playCase({ disposition: 'disposition-referral' }, clinicalCase);

  expect(attempt.scoreByStep.management).toBe(20);
});

it('has no event score when no event occurred', () => {
  expect(playCase().attempt.scoreByStep).not.toHaveProperty('event');
});

it('caps a perfect 105 at 100', () => {
  const { scoreByStep, totalScore } = playCase().attempt;

  expect([sumStepScores(scoreByStep), totalScore]).toEqual([105, 100]);
});

it('raises a negative sum to 0', () => {
  const { scoreByStep, totalScore } = playCase(worstPlan).attempt;

  expect([sumStepScores(scoreByStep), totalScore]).toEqual([-9, 0]);
});

it('reports the cost penalty and the wrong actions separately', () => {
  const { clinicalCase, chosenIds } = playCase(worstPlan);

  expect(getPenalties(clinicalCase, chosenIds)).toEqual({ overBudget: 1, wrongActions: 2 });
});
