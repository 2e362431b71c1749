import { buildCaseWithOptions } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import { reviewChoices } from './choiceReview';

function getVerdicts(state, kind) {
  return reviewChoices(state)
    .filter((group) => group.kind === kind)
    .flatMap(({ choices }) => choices.map(({ option, verdict }) => `${option.id}: ${verdict}`));
}

it('reviews only the key items of the history', () => {
  const state = playCase({ history: ['onset', 'smoking'] });

  expect(getVerdicts(state, 'history')).toEqual(['travel: missed', 'onset: appropriate']);
});

it('lists the mistakes of a step before its good choices', () => {
  const state = playCase({ investigation: ['ecg', 'brain-mri', 'stress-test'] });

  expect(getVerdicts(state, 'investigation')).toEqual([
    'stress-test: harmful',
    'brain-mri: unnecessary',
    'angiogram: missed',
    'ecg: appropriate',
  ]);
});

it('leaves out useless options that were not chosen', () => {
  expect(getVerdicts(playCase(), 'actions')).toEqual([
    'heparin: appropriate',
    'oxygen: appropriate',
  ]);
});

it('shows a second accepted disposition as an alternative', () => {
  const clinicalCase = buildCaseWithOptions({ 'disposition-referral': { isUseful: true } });

  expect(getVerdicts(playCase({}, clinicalCase), 'disposition')).toEqual([
    'disposition-icu: appropriate',
    'disposition-referral: alternative',
  ]);
});

it('reviews only the events that occurred', () => {
  const plan = { investigation: ['stress-test'], decisionByEventId: { syncope: 'sit-up' } };

  expect(getVerdicts(playCase(plan), 'event')).toEqual(['sit-up: unnecessary', 'lay-flat: missed']);
});
