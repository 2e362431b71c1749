import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  buildCaseAttempt,
  buildCaseDetail,
  buildCaseWithOptions,
} from '../../../dev/testing/caseBuilders';
import {
  askQuestion,
  dropRequest,
  expectStoredAttempts,
  interceptPath,
  openCaseFromLibrary,
  renderPlayer,
} from '../../../dev/testing/caseInteractions';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { getQuestionLimit } from '../../domain/cases/limits';

const NO_MATCH_MESSAGE = 'The patient doesn’t understand, rephrase.';

it('opens with the banner, the vital signs and the patient’s first words', async () => {
  await renderPlayer();

  expect(await screen.findByText('I can’t catch my breath.')).toBeOnTheScreen();
  expect(screen.getByText(/Not for real patient decisions/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Heart rate 112, high')).toBeOnTheScreen();
});

it('cannot be finished before the first question', async () => {
  await renderPlayer();

  expect(await screen.findByRole('button', { name: 'Go to examination' })).toBeDisabled();
});

it('shows the reply to a matched question and marks its topic as asked', async () => {
  const app = await renderPlayer();

  await askQuestion('Do you smoke?');

  expect(await screen.findByText('About ten a day.')).toBeOnTheScreen();
  expect(screen.getByText('Smoking')).toBeOnTheScreen();
  await expectStoredAttempts(app, [{ actions: [{ optionIds: ['smoking'] }] }]);
});

it('announces the reply to a screen reader', async () => {
  await renderPlayer();

  await askQuestion('Did you travel?');

  await screen.findByText(/Lima/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Lima'),
  );
});

it('asks to rephrase an unmatched question and marks nothing', async () => {
  await renderPlayer();

  await askQuestion('xyz');

  expect(await screen.findByText(NO_MATCH_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('No topics asked')).toBeOnTheScreen();
});

it('explains how to phrase a question after two misses in a row', async () => {
  await renderPlayer();

  await askQuestion('xyz');
  await askQuestion('abc');

  expect(await screen.findByText(/Use a short question/)).toBeOnTheScreen();
});

it('answers a repeated question again and counts its topic once', async () => {
  await renderPlayer();

  await askQuestion('Do you smoke?');
  await askQuestion('Do you smoke?');

  await waitFor(() => expect(screen.getAllByText('About ten a day.')).toHaveLength(2));
  expect(screen.getByText('1 topic asked')).toBeOnTheScreen();
});

it('keeps typed text when the player is closed and reopened', async () => {
  await renderPlayer();
  await fillField('Your question', 'Do you sm');

  await pressControl('Close');
  await openCaseFromLibrary();

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Do you sm');
});

it('asks before ending the history with an unsent question', async () => {
  await renderPlayer();
  await askQuestion('Do you smoke?');
  await fillField('Your question', 'Did you tra');

  await pressControl('Go to examination');

  expect(screen.getByText('Leave your question unasked?')).toBeOnTheScreen();
});

it('replaces the input with an explanation at the question limit', async () => {
  const questionLimit = getQuestionLimit(buildCaseDetail());
  const action = {
    at: buildCaseAttempt().startedAt,
    nodeId: 'history',
    optionIds: [],
    freeText: '?',
  };
  const attempt = buildCaseAttempt({ actions: Array(questionLimit).fill(action) });

  await renderPlayer({ records: { attempts: [attempt] } });

  expect(
    await screen.findByText(`limit of ${questionLimit} questions`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your question')).toBeNull();
});

describe('a question sent before the topics are available', () => {
  const library = {
    cases: [buildCaseWithOptions({ smoking: { topicId: 'smoking', keywords: [] } })],
    historyTopics: [{ id: 'smoking', label: 'Smoking', keywords: ['cigarette'] }],
  };

  it('is answered once they arrive', async () => {
    let releaseTopics;
    const topicsReleased = new Promise((resolve) => (releaseTopics = resolve));
    const delayRequest = (_request, forward) => topicsReleased.then(forward);
    await renderPlayer({ library, ...interceptPath('/history-topics', delayRequest) });
    await askQuestion('Any cigarettes?');

    await act(async () => releaseTopics());

    expect(await screen.findByText('About ten a day.')).toBeOnTheScreen();
  });

  it('waits through a failed download instead of becoming a miss', async () => {
    const app = await renderPlayer({ library, ...interceptPath('/history-topics', dropRequest) });
    await askQuestion('Any cigarettes?');
    await screen.findByText(/Your questions are kept/);

    app.network.interceptor = undefined;
    await pressControl('Retry');

    expect(screen.queryByText(/Your questions are kept/)).toBeNull();
    await expectStoredAttempts(app, [{ actions: [{ optionIds: ['smoking'] }] }]);
  });

  it('shows no typing indicator after a failed download', async () => {
    await renderPlayer({ library, ...interceptPath('/history-topics', dropRequest) });

    await askQuestion('Any cigarettes?');
    await screen.findByText(/Your questions are kept/);

    expect(screen.queryByLabelText('The patient is answering')).toBeNull();
  });
});

describe('on a small phone with the keyboard open', () => {
  const defaultWindow = Dimensions.get('window');
  const getDefaultKeyboardState = useKeyboardState.getMockImplementation();

  afterAll(() => {
    Dimensions.set({ window: defaultWindow });
    useKeyboardState.mockImplementation(getDefaultKeyboardState);
  });

  it('gives the header’s room to the reply and the input', async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
    await renderPlayer();
    useKeyboardState.mockImplementation((selectValue) => selectValue({ isVisible: true }));

    await askQuestion('Do you smoke?');

    expect(await screen.findByText('About ten a day.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
    expect(screen.queryByLabelText('History, step 1 of 5')).toBeNull();
  });
});
