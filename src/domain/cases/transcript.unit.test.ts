import { buildCaseDetail } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import { getTranscript } from './transcript';

function getTranscriptOf(...matches) {
  const actions = matches.map((optionIds) => ({ nodeId: 'history', optionIds, freeText: '?' }));
  return getTranscript(buildCaseDetail(), actions);
}

it('answers a compound question in the order it was asked', () => {
  const [{ replies }] = getTranscriptOf(['smoking', 'onset']);

  expect(replies.map(({ id }) => id)).toEqual(['smoking', 'onset']);
});

it('offers phrasing help only after two consecutive misses', () => {
  const transcript = getTranscriptOf([], ['onset'], [], []);

  expect(transcript.map((entry) => entry.needsPhrasingHelp)).toEqual([false, false, false, true]);
});

it('holds no action of a later step', () => {
  const { clinicalCase, attempt } = playCase();

  expect(getTranscript(clinicalCase, attempt.actions)).toHaveLength(1);
});
