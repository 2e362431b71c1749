import * as fc from 'fast-check';

import { buildCaseAttempt, buildCaseDetail } from '../../../dev/testing/caseBuilders';
import { playCase } from '../../../dev/testing/playCase';
import { applyCommand, findAttemptInProgress } from './attempt';
import { getAttemptState, getNode } from './flow';
import { MAX_ACTION_COUNT, getQuestionLimit } from './limits';

const clinicalCase = buildCaseDetail();
const now = new Date('2027-01-09T10:00:00.000Z');

function applyCommands(attempt, commands) {
  return commands.reduce(
    (current, command) => applyCommand(clinicalCase, current, command, now),
    attempt,
  );
}

function getAttemptAt(stopAtNodeId) {
  return playCase({ disposition: 'disposition-ward', stopAtNodeId }).attempt;
}

const askQuestion = (text) => ({ type: 'askQuestion', text, optionIds: [] });
const chooseOptions = (...optionIds) => ({ type: 'chooseOptions', optionIds });
const endNode = (nodeId) => ({ type: 'endNode', nodeId });
const addDifferential = (diagnosisId) => ({ type: 'addDifferential', diagnosisId });
const removeDifferential = (diagnosisId) => ({ type: 'removeDifferential', diagnosisId });
const setFinalDiagnosis = (diagnosisId) => ({ type: 'setFinalDiagnosis', diagnosisId });
const setHypothesis = (step, diagnosisId) => ({ type: 'setHypothesis', step, diagnosisId });
const allDiagnosisIds = clinicalCase.diagnoses.map(({ id }) => id);

describe('applyCommand', () => {
  it.each([
    ['a blank question', 'history', askQuestion('  \n')],
    ['the end of the history before any question', 'history', endNode('history')],
    ['a question after the history', 'exam', askQuestion('Do you smoke?')],
    ['a second end of the same node', 'exam', endNode('history')],
    ['an option of another node', 'exam', chooseOptions('ecg')],
    ['a hypothesis after the examination', 'investigation', setHypothesis('exam', 'asthma')],
    ['the end of the diagnosis with no final one', 'diagnosis', endNode('diagnosis')],
    ['a change to a confirmed diagnosis', 'management', setFinalDiagnosis('asthma')],
    ['actions before the disposition', 'management', chooseOptions('heparin')],
    ['two dispositions', 'management', chooseOptions('disposition-home', 'disposition-icu')],
    ['the end of an unanswered event', 'collapse', endNode('collapse')],
    ['two decisions in an event', 'collapse', chooseOptions('thrombolysis', 'furosemide')],
  ])('ignores %s', (_description, nodeId, command) => {
    const attempt = getAttemptAt(nodeId);

    expect(applyCommands(attempt, [command])).toBe(attempt);
  });

  it.each([
    ['examination', 'exam', 'lungs', 'heart'],
    ['disposition', 'management', 'disposition-icu', 'disposition-home'],
    ['event decision', 'collapse', 'furosemide', 'thrombolysis'],
  ])('locks a confirmed %s', (_description, nodeId, firstId, secondId) => {
    const attempt = applyCommands(getAttemptAt(nodeId), [chooseOptions(firstId)]);

    expect(applyCommands(attempt, [chooseOptions(secondId)])).toBe(attempt);
  });

  it('leaves an abandoned attempt unchanged', () => {
    const attempt = buildCaseAttempt({ status: 'abandoned' });

    expect(applyCommands(attempt, [askQuestion('Do you smoke?')])).toBe(attempt);
  });

  it.each([
    ['control characters', 'Any\u0000pain?\n', 'Any pain?'],
    ['the text past 300 characters', 'a'.repeat(301), 'a'.repeat(300)],
  ])('stores a question without %s', (_description, text, expectedText) => {
    const { actions } = applyCommands(buildCaseAttempt(), [askQuestion(text)]);

    expect(actions[0].freeText).toBe(expectedText);
  });

  it('stores accents and emoji as typed', () => {
    const { actions } = applyCommands(buildCaseAttempt(), [askQuestion('Où ça ? 😀')]);

    expect(actions[0].freeText).toBe('Où ça ? 😀');
  });

  it('orders a test only once across rounds', () => {
    const commands = [chooseOptions('ecg'), chooseOptions('ecg', 'angiogram')];

    const { actions } = applyCommands(getAttemptAt('investigation'), commands);

    expect(actions.slice(-2).map(({ optionIds }) => optionIds)).toEqual([['ecg'], ['angiogram']]);
  });

  it('keeps the history hypothesis once the findings are revealed', () => {
    const { hypotheses } = applyCommands(getAttemptAt('exam'), [
      setHypothesis('history', 'asthma'),
      chooseOptions('lungs'),
      setHypothesis('history', 'embolism'),
    ]);

    expect(hypotheses).toEqual([{ step: 'history', diagnosisId: 'asthma' }]);
  });

  it('ranks at most five differentials', () => {
    const attempt = applyCommands(getAttemptAt('diagnosis'), allDiagnosisIds.map(addDifferential));

    expect(attempt.differentials).toEqual(allDiagnosisIds.slice(0, 5));
  });

  it('moves a differential to the given index', () => {
    const { differentials } = applyCommands(getAttemptAt('diagnosis'), [
      ...['asthma', 'panic', 'oedema'].map(addDifferential),
      { type: 'moveDifferential', diagnosisId: 'asthma', index: 1 },
    ]);

    expect(differentials).toEqual(['panic', 'asthma', 'oedema']);
  });

  it('clears the final diagnosis when it leaves the ranking', () => {
    const { finalDiagnosisId } = applyCommands(getAttemptAt('diagnosis'), [
      addDifferential('panic'),
      setFinalDiagnosis('panic'),
      removeDifferential('panic'),
    ]);

    expect(finalDiagnosisId).toBeNull();
  });

  it('completes and scores the attempt when its last node ends', () => {
    const commands = [chooseOptions('thrombolysis'), endNode('collapse')];

    expect(applyCommands(getAttemptAt('collapse'), commands)).toMatchObject({
      status: 'completed',
      completedAt: now.toISOString(),
      totalScore: 95,
    });
  });
});

describe('any sequence of commands', () => {
  /** Takes as many actions as the rules allow: every option, one at a time. */
  function finishAttempt(startAttempt) {
    return clinicalCase.nodes.reduce((attempt) => {
      const { id, options } = getNode(clinicalCase, attempt.currentNodeId);
      return applyCommands(attempt, [
        askQuestion('Anything else?'),
        ...options.map((option) => chooseOptions(option.id)),
        addDifferential('panic'),
        setFinalDiagnosis(attempt.finalDiagnosisId ?? attempt.differentials[0] ?? 'panic'),
        endNode(id),
      ]);
    }, startAttempt);
  }

  const commandLists = fc.array(
    fc.oneof(
      fc.string().map(askQuestion),
      fc.constantFrom(...allDiagnosisIds).map(addDifferential),
      fc.constantFrom(...allDiagnosisIds).map(removeDifferential),
      fc.constantFrom(...allDiagnosisIds).map(setFinalDiagnosis),
      ...clinicalCase.nodes.flatMap(({ id, options }) => [
        fc.constant(endNode(id)),
        fc.subarray(options).map((chosen) => chooseOptions(...chosen.map((option) => option.id))),
      ]),
    ),
    { maxLength: 300, size: 'max' },
  );

  it('can be finished, with a whole total from 0 to 100', () => {
    const canBeFinished = fc.property(commandLists, (commands) => {
      const attempt = finishAttempt(applyCommands(buildCaseAttempt(), commands));

      expect(attempt.status).toBe('completed');
      expect([...Array(101).keys()]).toContain(attempt.totalScore);
    });

    fc.assert(canBeFinished, { seed: 1, numRuns: 300 });
  });

  it('stores the node that a replay of its actions reaches', () => {
    const matchesReplay = fc.property(commandLists, (commands) => {
      const attempt = applyCommands(buildCaseAttempt(), commands);

      const expectedNodeId = attempt.status === 'completed' ? undefined : attempt.currentNodeId;
      expect(getAttemptState(clinicalCase, attempt).currentNode?.id).toBe(expectedNodeId);
    });

    fc.assert(matchesReplay, { seed: 2 });
  });

  it('can be finished within the action limit after endless questions', () => {
    const questions = Array(MAX_ACTION_COUNT).fill(askQuestion('And then?'));
    const attemptAtLimit = applyCommands(buildCaseAttempt(), questions);

    const attempt = finishAttempt(attemptAtLimit);

    expect(attemptAtLimit.actions).toHaveLength(getQuestionLimit(clinicalCase));
    expect(attempt.status).toBe('completed');
    expect(attempt.actions.length).toBeLessThanOrEqual(MAX_ACTION_COUNT);
  });
});

describe('findAttemptInProgress', () => {
  it('prefers the most recently updated attempt of the case', () => {
    const newerAttempt = buildCaseAttempt({ id: 'newer', updatedAt: now.toISOString() });

    const attempt = findAttemptInProgress([buildCaseAttempt(), newerAttempt], clinicalCase.id);

    expect(attempt).toBe(newerAttempt);
  });

  it('skips finished attempts and other cases', () => {
    const attempts = [playCase().attempt, buildCaseAttempt({ caseId: 'other' })];

    expect(findAttemptInProgress(attempts, clinicalCase.id)).toBeUndefined();
  });
});
