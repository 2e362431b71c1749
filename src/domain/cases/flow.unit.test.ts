import { buildCaseAttempt, buildCaseWithOptions } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import { getAttemptStep } from './flow';

function getVisitedNodeIds({ attempt }) {
  return attempt.actions
    .filter(({ optionIds, freeText }) => optionIds.length === 0 && freeText === null)
    .map(({ nodeId }) => nodeId);
}

function getEventIds({ events }) {
  return events.map(({ id }) => id);
}

describe('branching', () => {
  it('passes through the five steps and no event on the best path', () => {
    const state = playCase();

    expect(getVisitedNodeIds(state).join()).toBe('history,exam,investigation,diagnosis,management');
  });

  it('inserts an event after its step, then resumes at the next step', () => {
    const state = playCase({ investigation: ['stress-test'] });

    expect(getVisitedNodeIds(state).slice(2, 5)).toEqual(['investigation', 'syncope', 'diagnosis']);
  });

  it('keeps the attempt in progress until a management event is answered', () => {
    const { attempt } = playCase({ disposition: 'disposition-ward', stopAtNodeId: 'collapse' });

    expect(attempt).toMatchObject({ status: 'in_progress', currentNodeId: 'collapse' });
  });

  it('follows the chosen option with the highest priority', () => {
    const clinicalCase = buildCaseWithOptions({ sedative: { nextNodeId: 'syncope', priority: 1 } });

    const state = playCase(
      { disposition: 'disposition-ward', actions: ['sedative'] },
      clinicalCase,
    );

    expect(getEventIds(state)).toEqual(['syncope']);
  });

  it('follows the first authored option on a tie', () => {
    const clinicalCase = buildCaseWithOptions({ ecg: { nextNodeId: 'collapse' } });

    const state = playCase({ investigation: ['stress-test', 'ecg'] }, clinicalCase);

    expect(getEventIds(state)).toEqual(['collapse']);
  });

  it('ignores the priority of an option that has no event', () => {
    const clinicalCase = buildCaseWithOptions({ ecg: { priority: 9 } });

    const state = playCase({ investigation: ['ecg', 'stress-test'] }, clinicalCase);

    expect(getEventIds(state)).toEqual(['syncope']);
  });

  it('lets an event lead to another', () => {
    const clinicalCase = buildCaseWithOptions({ 'sit-up': { nextNodeId: 'collapse' } });
    const plan = { investigation: ['stress-test'], decisionByEventId: { syncope: 'sit-up' } };

    expect(getEventIds(playCase(plan, clinicalCase))).toEqual(['syncope', 'collapse']);
  });

  it('shows an event once when two steps trigger it', () => {
    const clinicalCase = buildCaseWithOptions({ ears: { nextNodeId: 'collapse' } });

    const state = playCase({ exam: ['ears'], disposition: 'disposition-ward' }, clinicalCase);

    expect(getEventIds(state)).toEqual(['collapse']);
  });
});

describe('getAttemptStep', () => {
  it('starts at the history', () => {
    expect(getAttemptStep(buildCaseAttempt())).toEqual({ step: 'history', stepNumber: 1 });
  });

  it('gives a step that has no action yet', () => {
    const { attempt } = playCase({ stopAtNodeId: 'diagnosis' });

    expect(getAttemptStep(attempt)).toEqual({ step: 'diagnosis', stepNumber: 4 });
  });

  it('gives the triggering step during an event', () => {
    const { attempt } = playCase({ investigation: ['stress-test'], stopAtNodeId: 'syncope' });

    expect(getAttemptStep(attempt)).toEqual({ step: 'investigation', stepNumber: 3 });
  });
});
