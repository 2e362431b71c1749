import { act, screen, waitFor } from '@testing-library/react-native';

import { storeRow } from '../../dev/fakeApi/state';
import { buildCaseDetail } from '../../dev/testing/caseBuilders';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { playCase } from '../../dev/testing/playCase';
import {
  buildAnswers,
  buildCompletedAttempt,
  buildFlashSession,
  buildQuestions,
  buildQuizAttempt,
} from '../../dev/testing/practiceBuilders';
import { renderAppWithClock } from '../../dev/testing/practiceInteractions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGIN } from '../../dev/testing/testDevice';

const clinicalCase = buildCaseDetail();
const library = { cases: [clinicalCase] };
const { attempt } = playCase({ stopAtNodeId: 'exam' });
const records = { attempts: [attempt] };

describe('the featured case', () => {
  it('opens the first case of a new learner', async () => {
    await renderAppWithClock({ library });
    await screen.findByText(clinicalCase.title);

    await pressControl('Start your first case');

    expect(await screen.findByLabelText('Your question')).toBeOnTheScreen();
  });

  it('suggests an unplayed case after a completed one', async () => {
    await renderAppWithClock({
      library: { cases: [clinicalCase, buildCaseDetail({ id: 'other', title: 'Chest pain' })] },
      records: { attempts: [buildCompletedAttempt()] },
    });

    expect(await screen.findByText('Chest pain')).toBeOnTheScreen();
    expect(screen.getByText('Start this case')).toBeOnTheScreen();
  });

  it('opens the library when every case is done', async () => {
    await renderAppWithClock({ library, records: { attempts: [buildCompletedAttempt()] } });
    await screen.findByText('No patient is waiting');

    await pressControl('Browse cases');

    expect(await screen.findByText('You have seen every patient')).toBeOnTheScreen();
  });

  it('shows the step of the most recently updated attempt', async () => {
    const earlierAttempt = {
      ...playCase({ stopAtNodeId: 'diagnosis' }).attempt,
      id: 'earlier',
      caseId: 'other',
      updatedAt: '2020-01-01T09:00:00.000Z',
    };
    await renderAppWithClock({ library, records: { attempts: [earlierAttempt, attempt] } });

    expect(await screen.findByLabelText('Examination, step 2 of 5')).toBeOnTheScreen();
  });

  it('resumes an attempt whose case has been unpublished', async () => {
    await renderAppWithClock({
      library,
      records,
      prepareDevice({ network }) {
        network.interceptor = async (request, forward) =>
          new URL(request.url).pathname === '/cases'
            ? Response.json({ results: [], next: null })
            : forward();
      },
    });
    await screen.findByText(clinicalCase.title);

    await pressControl('Continue');

    expect(await screen.findAllByRole('checkbox')).not.toHaveLength(0);
  });

  it('drops an attempt that another phone has deleted', async () => {
    const { server, suspendApp } = await renderAppWithClock({ library, records });
    await screen.findByText('Continue');

    storeRow(server.account, { kind: 'attempts', id: attempt.id, record: null });
    await suspendApp();

    await waitFor(() => expect(screen.queryByText('Continue')).not.toBeOnTheScreen());
  });

  it('continues a locked case on the paywall', async () => {
    await renderAppWithClock({ library: { cases: [buildCaseDetail({ premium: true })] }, records });
    await screen.findByLabelText('Locked, needs Premium');

    await pressControl('Continue');

    expect(await screen.findByText('See every patient')).toBeOnTheScreen();
  });
});

describe('on a new phone', () => {
  async function signInWithoutRecords() {
    const app = await renderAppWithClock({ library, records, isSignedIn: false });
    app.network.interceptor = async (request, forward) =>
      new URL(request.url).pathname === '/changes' ? new Response('', { status: 503 }) : forward();
    await pressControl('Password', 'radio');
    await fillField('E-mail', TEST_LOGIN.email);
    await fillField('Password', TEST_LOGIN.password);
    await pressControl('Sign in');
    await screen.findByText('Train');
    return app;
  }

  it('offers no first case while the records are arriving', async () => {
    await signInWithoutRecords();

    expect(screen.queryByText('Start your first case')).not.toBeOnTheScreen();
  });

  it('explains the missing records when it goes offline', async () => {
    const { network } = await signInWithoutRecords();

    await act(async () => network.setOnline(false));

    expect(await screen.findByText(/will appear on this device/)).toBeOnTheScreen();
  });
});

it('resets the flash count at local midnight', async () => {
  const { suspendApp } = await renderAppWithClock({
    records: { flashSessions: [buildFlashSession({ answers: buildAnswers(7) })] },
  });
  await screen.findByLabelText('Flash today, 7');

  await suspendApp(12 * 3_600_000);

  expect(screen.getByLabelText('Flash today, 0')).toBeOnTheScreen();
});

describe('the weak specialty', () => {
  const quizAttempts = [
    buildQuizAttempt({ answers: buildAnswers(10, { answeredAt: '2027-01-01T09:00:00.000Z' }) }),
  ];

  async function pressWeakSpecialty(questionCount) {
    await renderAppWithClock({
      library: { questions: buildQuestions(questionCount) },
      records: { quizAttempts },
    });
    await screen.findByLabelText(`To review, ${questionCount}`);
    await pressControl('Work on neurology');
  }

  it('starts a quiz', async () => {
    await pressWeakSpecialty(10);

    expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
  });

  it('says first that fewer questions are available', async () => {
    await pressWeakSpecialty(3);

    expect(await screen.findByText('Only 3 questions are available.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Neurology' })).toBeChecked();
  });
});

it('asks for the mailed code while the address is unconfirmed', async () => {
  await renderAppWithClock({ user: { emailConfirmed: false } });

  await pressControl('Confirm your e-mail');

  expect(await screen.findByText(/learner@example.org/)).toBeOnTheScreen();
});

it('greets the learner by name', async () => {
  await renderApp({ user: { displayName: 'Inès' } });

  expect(await screen.findByRole('heading', { name: /^Good \w+, Inès$/ })).toBeOnTheScreen();
});
