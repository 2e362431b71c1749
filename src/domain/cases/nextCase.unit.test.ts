import { buildCaseAttempt, buildCaseDetail } from '../../../dev/testing/caseBuilders';
import { findNextCase } from './nextCase';

const finishedCase = buildCaseDetail({ similarCaseIds: ['similar'] });
const unrelatedCase = buildCaseDetail({ id: 'unrelated', specialty: 'neurology' });
const sameSpecialtyCase = buildCaseDetail({ id: 'same-specialty' });
const similarCase = buildCaseDetail({ id: 'similar', specialty: 'cardiology' });
const lockedSimilarCase = { ...similarCase, locked: true };
const cases = [finishedCase, unrelatedCase, sameSpecialtyCase, similarCase];

it('suggests a look-alike first', () => {
  expect(findNextCase(finishedCase, cases, [])).toBe(similarCase);
});

it('falls back to the same specialty once the look-alike is played', () => {
  const attempts = [buildCaseAttempt({ caseId: 'similar', status: 'completed' })];

  expect(findNextCase(finishedCase, cases, attempts)).toBe(sameSpecialtyCase);
});

it('treats an abandoned case as unplayed', () => {
  const attempts = [buildCaseAttempt({ caseId: 'similar', status: 'abandoned' })];

  expect(findNextCase(finishedCase, cases, attempts)).toBe(similarCase);
});

it('prefers an open case to a locked look-alike', () => {
  expect(findNextCase(finishedCase, [lockedSimilarCase, unrelatedCase], [])).toBe(unrelatedCase);
});

it('suggests a locked case when no open one is left', () => {
  expect(findNextCase(finishedCase, [finishedCase, lockedSimilarCase], [])).toBe(lockedSimilarCase);
});

it('suggests nothing when every case is played', () => {
  expect(findNextCase(finishedCase, [finishedCase], [])).toBeUndefined();
});
