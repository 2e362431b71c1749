import { playCase } from '../../../dev/testing/playCase';
import { getStrengths } from './strengths';

const poorPlan = {
  history: ['onset'],
  exam: [],
  investigation: [],
  differentials: ['pneumothorax'],
  disposition: 'disposition-referral',
};

function getStrengthTypes(planChanges) {
  return getStrengths(playCase({ ...poorPlan, ...planChanges })).map(({ type }) => type);
}

it.each([
  ['hypothesisRevised', { hypotheses: { history: 'asthma' }, differentials: ['embolism'] }],
  ['mustNotMissCovered', { differentials: ['pneumothorax', 'embolism'] }],
  ['completeHistory', { history: ['onset', 'travel'] }],
  ['targetedTests', { investigation: ['ecg'] }],
  ['acceptedDisposition', { disposition: 'disposition-icu' }],
  ['targetedExam', { exam: ['lungs', 'calves'] }],
])('recognises %s', (expectedType, planChanges) => {
  expect(getStrengthTypes(planChanges)).toEqual([expectedType]);
});

it.each([
  ['skipped steps, a partial history and a wrong plan', {}],
  ['a change from one wrong diagnosis to another', { hypotheses: { history: 'asthma' } }],
  ['useful tests mixed with a useless one', { investigation: ['ecg', 'angiogram', 'brain-mri'] }],
  ['under half of the useful examinations', { exam: ['lungs'] }],
])('credits only the useful choices of %s', (_description, planChanges) => {
  expect(getStrengthTypes(planChanges)).toEqual(['usefulChoices']);
});

it('finds no strength when nothing useful was chosen', () => {
  expect(getStrengthTypes({ history: [], actions: [] })).toEqual([]);
});

it('lists at most three strengths', () => {
  expect(getStrengths(playCase())).toHaveLength(3);
});
