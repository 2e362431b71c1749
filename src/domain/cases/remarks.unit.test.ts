import { playCase } from '../../../dev/testing/playCase';
import { getRemarks } from './remarks';

const wrongFinal = { differentials: ['pneumothorax', 'embolism'] };
const retainedHypothesis = { ...wrongFinal, hypotheses: { history: 'pneumothorax' } };

it('has no remark on the best path', () => {
  expect(getRemarks(playCase())).toEqual([]);
});

it.each([
  ['harmfulAction', 'a harmful action', { actions: ['sedative'] }, { option: { id: 'sedative' } }],
  [
    'unsafeDisposition',
    'an unsafe disposition',
    { disposition: 'disposition-home' },
    { option: { id: 'disposition-home' } },
  ],
  [
    'mustNotMissOmitted',
    'a must-not-miss diagnosis left out',
    { differentials: ['embolism'] },
    { diagnosis: { id: 'pneumothorax' }, finding: { text: 'Abrupt breathlessness' } },
  ],
  [
    'findingNotSought',
    'a wrong diagnosis with a discriminating finding never sought',
    { ...wrongFinal, exam: ['heart'] },
    { finding: { text: 'Equal breath sounds' } },
  ],
  [
    'hypothesisRetained',
    'a hypothesis retained despite a finding against it',
    retainedHypothesis,
    { diagnosis: { id: 'pneumothorax' }, finding: { text: 'Equal breath sounds' } },
  ],
  [
    'overBudget',
    'tests over budget',
    { investigation: ['angiogram', 'brain-mri'] },
    { cost: 9, budget: 6, uselessTests: [{ id: 'brain-mri' }] },
  ],
  [
    'betterDisposition',
    'a safe disposition that is not accepted',
    { disposition: 'disposition-referral' },
    { option: { id: 'disposition-icu' } },
  ],
  ['keyItemsMissed', 'a missed key item', { history: ['onset'] }, { options: [{ id: 'travel' }] }],
])('gives only %s for %s', (type, _description, plan, expectedFields) => {
  expect(getRemarks(playCase(plan))).toMatchObject([{ type, ...expectedFields }]);
});

it.each([
  ['harmfulAction', 'a useless but harmless action', { actions: ['antibiotics'] }],
  ['unsafeDisposition', 'a wrong but safe disposition', { disposition: 'disposition-referral' }],
  ['mustNotMissOmitted', 'must-not-miss diagnoses ranked but not final', wrongFinal],
  ['findingNotSought', 'a correct diagnosis', { exam: [] }],
  ['findingNotSought', 'a finding that supports both', { ...wrongFinal, history: ['travel'] }],
  ['hypothesisRetained', 'a finding never obtained', { ...retainedHypothesis, exam: ['heart'] }],
  ['hypothesisRetained', 'a changed hypothesis', { ...wrongFinal, hypotheses: { exam: 'asthma' } }],
  ['overBudget', 'a cost equal to the budget', { investigation: ['ecg', 'brain-mri'] }],
  ['betterDisposition', 'an unsafe disposition', { disposition: 'disposition-home' }],
  ['keyItemsMissed', 'an unasked item that is not key', { history: ['onset', 'travel'] }],
])('gives no %s for %s', (type, _description, plan) => {
  expect(getRemarks(playCase(plan)).map((remark) => remark.type)).not.toContain(type);
});

it('gathers harmful tests, actions and event decisions in one remark', () => {
  const state = playCase({
    investigation: ['stress-test'],
    disposition: 'disposition-ward',
    actions: ['sedative'],
    decisionByEventId: { collapse: 'furosemide' },
  });

  expect(getRemarks(state)[0]).toMatchObject({
    option: { id: 'stress-test' },
    otherOptions: [{ id: 'sedative' }, { id: 'furosemide' }],
  });
});

it('keeps the three most serious remarks', () => {
  const state = playCase({
    history: [],
    investigation: ['brain-mri', 'stress-test'],
    differentials: ['panic'],
    disposition: 'disposition-home',
  });

  const types = getRemarks(state).map(({ type }) => type);

  expect(types).toEqual(['harmfulAction', 'unsafeDisposition', 'mustNotMissOmitted']);
});
