import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { buildCaseAttempt, buildCaseDetail } from '../../dev/testing/caseBuilders';
import { askQuestion, interceptPath, renderPlayer } from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import { playCase } from '../../dev/testing/playCase';
import {
  buildAnswer,
  buildAnswers,
  buildCompletedAttempt,
  buildFlashSession,
  buildItemIds,
  buildQuizAttempt,
} from '../../dev/testing/practiceBuilders';
import { renderAppWithClock } from '../../dev/testing/practiceInteractions';
import { buildSheetNote } from '../../dev/testing/sheetBuilders';

const flashSessions = [buildFlashSession({ answers: buildAnswers(3, { durationMs: 21_000 }) })];

async function renderProgress(records = {}) {
  const app = await renderAppWithClock({ library: { cases: [buildCaseDetail()] }, records });
  await pressControl('Progress');
  return app;
}

function buildFirstAttempts(count, overrides) {
  return buildItemIds(count).map((id) => buildCompletedAttempt({ id, caseId: id, ...overrides }));
}

function getCountLabels() {
  const cards = screen.getAllByLabelText(/^(Cases|Flash|Bookmarks|MCQ), \d+$/);
  return cards.map((card) => card.props['aria-label']);
}

describe('with no records', () => {
  it('shows every count at 0', async () => {
    await renderProgress();

    expect(getCountLabels()).toEqual(['Cases, 0', 'Flash, 0', 'Bookmarks, 0', 'MCQ, 0']);
  });

  it('leads to the cases', async () => {
    await renderProgress();

    await pressControl('Browse cases');

    expect(await screen.findByText('1 patient is waiting for you')).toBeOnTheScreen();
  });
});

describe('figures', () => {
  it('counts completed cases, answers and bookmarks', async () => {
    await renderProgress({
      attempts: buildFirstAttempts(2),
      flashSessions,
      quizAttempts: [buildQuizAttempt({ answers: buildAnswers(4) })],
      notes: [buildSheetNote({ bookmarked: true }), buildSheetNote({ id: 'other', note: 'Text' })],
    });

    expect(getCountLabels()).toEqual(['Cases, 2', 'Flash, 3', 'Bookmarks, 1', 'MCQ, 4']);
  });

  it('draws and speaks the score trend', async () => {
    await renderProgress({ attempts: buildFirstAttempts(2, { totalScore: 74 }) });

    await fireEventAsync(screen.getByLabelText(/oldest first: 74, 74$/), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });

    expect(screen.UNSAFE_getByType(LineChart).props.data).toMatchObject([
      { score: 74 },
      { score: 74 },
    ]);
  });

  it('shows the accuracy of a specialty whose questions are all withdrawn', async () => {
    const answers = [buildAnswer(), buildAnswer({ itemId: 'item-2', correct: true })];
    await renderProgress({ quizAttempts: [buildQuizAttempt({ answers })] });

    expect(screen.getByLabelText('Neurology, 1 correct of 2')).toBeOnTheScreen();
  });

  it('names the weakest step', async () => {
    const scoreByStep = { ...buildCompletedAttempt().scoreByStep, exam: 6 };
    await renderProgress({ attempts: buildFirstAttempts(1, { scoreByStep }) });

    expect(screen.getByText('Weakest step: Examination')).toBeOnTheScreen();
  });

  it.each([
    [4, /in 1 more new case/],
    [5, 'Your confidence matches your results.'],
  ])('shows the calibration of %d first attempts', async (count, expectedText) => {
    await renderProgress({ attempts: buildFirstAttempts(count, { confidence: 'certain' }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('reopens the debrief of a case', async () => {
    await renderProgress({ attempts: [playCase().attempt] });

    await pressControl('Sudden breathlessness');

    expect(await screen.findByText('Debrief')).toBeOnTheScreen();
  });

  it('reopens the summary of a flash session', async () => {
    await renderProgress({ flashSessions });

    await pressControl('Today, 12:00 · 0 of 3 · 21 s each');

    expect(await screen.findByText('Flash summary')).toBeOnTheScreen();
  });

  it('offers nothing to reopen for an abandoned attempt', async () => {
    await renderProgress({ attempts: [buildCaseAttempt({ status: 'abandoned' })] });
    await screen.findByText('Sudden breathlessness');

    expect(screen.queryByRole('button', { name: /Abandoned/ })).toBeNull();
  });

  it('marks an entry that the server refused', async () => {
    const { network, restartApp } = await renderPlayer(
      interceptPath('/attempts/', async () => new Response(null, { status: 400 })),
    );
    await askQuestion('Do you smoke?');
    await waitFor(() => expect(network.requestLog.join()).toContain('PUT /attempts/'));
    await restartApp();

    await pressControl('Progress');

    expect(await screen.findByText('Only on this device')).toBeOnTheScreen();
  });

  it('deletes an entry from the figures and the server after confirmation', async () => {
    const { server } = await renderProgress({ flashSessions });
    await pressControl('Delete Flash session, Today, 12:00');

    await pressControl('Delete');

    expect(screen.getByLabelText('Flash, 0')).toBeOnTheScreen();
    await waitFor(() => expect(server.getRecords('flashSessions')).toEqual([]));
  });

  it('keeps an entry when the deletion is cancelled', async () => {
    await renderProgress({ flashSessions });
    await pressControl('Delete Flash session, Today, 12:00');

    await pressControl('Cancel');

    expect(screen.getByText('Flash session')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a long history', async () => {
    await renderProgress({ attempts: buildFirstAttempts(200) });

    expect(screen.getAllByText('Clinical case').length).toBeLessThan(30);
  });
});
