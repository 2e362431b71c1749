import { buildCaseWithOptions } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import {
  findWrongDiagnosis,
  getDiscriminatingFindings,
  getHypothesisPath,
  reviewDiagnoses,
} from './evidence';

describe('reviewDiagnoses', () => {
  it('lists the ranking, then the correct diagnosis, then the plausible ones left out', () => {
    const reviews = reviewDiagnoses(playCase({ differentials: ['panic', 'asthma', 'pneumonia'] }));

    expect(reviews.map(({ diagnosis, rank }) => [diagnosis.id, rank])).toEqual([
      ['panic', 1],
      ['asthma', 2],
      ['pneumonia', 3],
      ['embolism', null],
      ['pneumothorax', null],
      ['pericarditis', null],
    ]);
  });

  it('marks the findings that were never obtained', () => {
    const [{ findings }] = reviewDiagnoses(playCase({ history: ['onset'] }));

    expect(findings.map(({ status }) => status)).toEqual(['obtained', 'missed', 'obtained']);
  });

  it('does not count the result of a useless test as missed', () => {
    const clinicalCase = buildCaseWithOptions({ angiogram: { isUseful: false } });

    const [{ findings }] = reviewDiagnoses(playCase({}, clinicalCase));

    expect(findings.at(-1)).toMatchObject({ optionId: 'angiogram', status: 'unneeded' });
  });
});

describe('getDiscriminatingFindings', () => {
  const state = playCase({ differentials: ['pneumothorax'] });

  it('leaves out a finding that supports both diagnoses', () => {
    expect(getDiscriminatingFindings(state, findWrongDiagnosis(state))).toMatchObject({
      forCorrect: [{ optionId: 'travel' }, { optionId: 'angiogram' }],
      againstWrong: [{ optionId: 'lungs' }],
    });
  });

  it('starts with a finding that supports one diagnosis and refutes the other', () => {
    const evidence = [{ optionId: 'angiogram', direction: 'against', text: 'No pleural air' }];
    const wrongDiagnosis = { ...findWrongDiagnosis(state), evidence };

    const { forCorrect } = getDiscriminatingFindings(state, wrongDiagnosis);

    expect(forCorrect[0].optionId).toBe('angiogram');
  });
});

describe('getHypothesisPath', () => {
  it('runs from the first hypothesis to the final diagnosis', () => {
    const path = getHypothesisPath(playCase({ hypotheses: { history: 'panic', exam: 'asthma' } }));

    expect(path.map(({ step, diagnosis }) => [step, diagnosis.id])).toEqual([
      ['history', 'panic'],
      ['exam', 'asthma'],
      ['diagnosis', 'embolism'],
    ]);
  });

  it('is empty when no hypothesis was named', () => {
    expect(getHypothesisPath(playCase())).toEqual([]);
  });
});
