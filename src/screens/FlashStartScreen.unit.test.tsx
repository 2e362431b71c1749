import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { pressGuardedControl } from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import {
  buildAnswers,
  buildFlashSession,
  buildItemIds,
  buildVignette,
  buildVignettes,
} from '../../dev/testing/practiceBuilders';
import { renderAppWithClock } from '../../dev/testing/practiceInteractions';

jest.mock('expo-haptics');

beforeEach(() => jest.clearAllMocks());

async function renderFlashTab(vignettes = buildVignettes(2), options = {}) {
  const app = await renderAppWithClock({ library: { vignettes }, ...options });
  await pressControl('Flash', 'tab');
  return app;
}

async function startSession(vignettes?) {
  const app = await renderFlashTab(vignettes);
  await pressControl('Start session');
  await screen.findByText(/^Vignette 1 of/);
  return app;
}

async function findStoredAnswers(server) {
  await waitFor(() => expect(server.getRecords('flashSessions')).toHaveLength(1));
  return server.getRecords('flashSessions')[0].answers;
}

function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

describe('starting', () => {
  it('says first that fewer than ten vignettes are available', async () => {
    await renderFlashTab();

    expect(await screen.findByText('Only 2 vignettes are available.')).toBeOnTheScreen();
  });

  it('draws ten vignettes from a larger library', async () => {
    await startSession(buildVignettes(12));

    expect(screen.getByText('Vignette 1 of 10')).toBeOnTheScreen();
  });

  it('opens the paywall from the locked count', async () => {
    await renderFlashTab(buildVignettes(3, { premium: true }));

    await pressControl('3 more vignettes');

    expect(await screen.findByText('Train on every vignette')).toBeOnTheScreen();
  });

  it('says that the library has no vignette', async () => {
    await renderFlashTab([]);

    expect(await screen.findByText('No vignettes yet')).toBeOnTheScreen();
  });

  it('says offline that the vignettes were never downloaded', async () => {
    await renderFlashTab(undefined, { isOnline: false });

    expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  });

  it('resumes an interrupted session with a full countdown', async () => {
    const session = buildFlashSession({ itemIds: buildItemIds(2), answers: buildAnswers(1) });
    const { advanceClock } = await renderFlashTab(undefined, {
      records: { flashSessions: [session] },
    });
    advanceClock(3_600_000);

    await pressControl('Resume');

    expect(await screen.findByText('Vignette 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('60')).toBeOnTheScreen();
  });

  it('leaves no record of a session that is closed without an answer', async () => {
    const { suspendApp } = await startSession();

    await pressControl('Close');
    await suspendApp(300_000);

    await pressControl('Home', 'tab');
    await pressControl('Progress');
    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });
});

describe('answering', () => {
  it('reveals the must-not-miss tag and the explanation', async () => {
    await startSession();

    await pressGuardedControl('Migraine', 'radio');

    expect(screen.getByText('Must not miss')).toBeOnTheScreen();
    expect(screen.getByText('A thunderclap headache is a bleed.')).toBeOnTheScreen();
  });

  it('stores the authored index and the time taken', async () => {
    const { server, advanceClock } = await startSession();
    advanceClock(12_500);

    await pressGuardedControl('Haemorrhage', 'radio');

    expect(await findStoredAnswers(server)).toMatchObject([
      { chosenIndex: 1, correct: true, ms: 12_500 },
    ]);
  });

  it('keeps the first of two taps that arrive together', async () => {
    const { server } = await startSession();

    await act(async () => {
      for (const name of ['Migraine', 'Haemorrhage']) {
        fireEvent(screen.getByRole('radio', { name }), 'click');
      }
    });

    expect(await findStoredAnswers(server)).toMatchObject([{ chosenIndex: 0 }]);
  });

  it.each([
    ['Haemorrhage', 'Correct', 'success'],
    ['Migraine', 'Incorrect. Answer: Haemorrhage', 'error'],
  ])('speaks and plays the verdict on %s', async (choice, expectedText, expectedHaptic) => {
    await startSession();

    await pressGuardedControl(choice, 'radio');

    expect(getAnnouncements().at(-1)).toBe(expectedText);
    expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([[expectedHaptic]]);
  });
});

describe('the countdown', () => {
  it('times out once after five minutes in the background', async () => {
    const { server, suspendApp } = await startSession();

    await suspendApp(300_000);

    expect(screen.getByText('Time is up')).toBeOnTheScreen();
    expect(await findStoredAnswers(server)).toMatchObject([
      { chosenIndex: null, correct: false, ms: 60_000 },
    ]);
  });

  it('does not run while the explanation is read', async () => {
    const { suspendApp } = await startSession();
    await pressGuardedControl('Migraine', 'radio');

    await suspendApp(300_000);
    await pressGuardedControl('Next vignette');

    expect(screen.getByLabelText('Under 60 seconds left')).toBeOnTheScreen();
  });

  it('speaks once, at ten seconds', async () => {
    const { suspendApp } = await startSession();

    for (const durationMs of [20_000, 30_000, 1000, 1000]) await suspendApp(durationMs);

    expect(getAnnouncements().filter((text) => text.includes('seconds'))).toEqual([
      'Under 10 seconds left',
    ]);
  });

  it('ticks without rendering the vignette again', async () => {
    const { advanceClock } = await startSession();
    const propsBeforeTick = screen.getByText(/^Text of/).props;

    advanceClock(1000);
    await screen.findByText('59');

    expect(screen.getByText(/^Text of/).props).toBe(propsBeforeTick);
  });
});

describe('the summary', () => {
  async function finishSession() {
    const { advanceClock } = await startSession([buildVignette()]);
    advanceClock(21_000);
    await pressGuardedControl('Haemorrhage', 'radio');
    await pressGuardedControl('See summary');
  }

  it('shows the correct count and the mean time', async () => {
    await finishSession();

    expect(await screen.findByLabelText('1 correct of 1')).toBeOnTheScreen();
    expect(screen.getByText('Mean time 21 s')).toBeOnTheScreen();
  });

  it('lets a vignette be reread', async () => {
    await finishSession();

    await pressControl('Haemorrhage');

    expect(screen.getByText('A headache peaks within seconds.')).toBeOnTheScreen();
  });
});
