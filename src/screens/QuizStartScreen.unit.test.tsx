import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { storeRow } from '../../dev/fakeApi/state';
import { pressGuardedControl } from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import {
  buildAnswers,
  buildItemIds,
  buildQuestion,
  buildQuestions,
  buildQuizAttempt,
} from '../../dev/testing/practiceBuilders';
import { answerQuestion, renderAppWithClock } from '../../dev/testing/practiceInteractions';
import { buildSheet } from '../../dev/testing/sheetBuilders';

const EXPLANATION = buildQuestion().explanation;
const sheet = buildSheet();
const interruptedQuiz = buildQuizAttempt({ itemIds: buildItemIds(3), answers: buildAnswers(1) });

async function renderQuizTab(questions = buildQuestions(3), quizAttempts = []) {
  const app = await renderAppWithClock({
    library: { questions, sheets: [sheet] },
    records: { quizAttempts },
  });
  await pressControl('MCQ', 'tab');
  return app;
}

async function startQuiz(questions?) {
  const app = await renderQuizTab(questions);
  await pressControl('Start quiz');
  return app;
}

function getOption(name) {
  return within(screen.getByRole('checkbox', { name }));
}

describe('starting', () => {
  it('draws the chosen number of questions', async () => {
    await renderQuizTab(buildQuestions(25));
    await pressControl('20', 'radio');

    await pressControl('Start quiz');

    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  it('draws from the chosen specialty only', async () => {
    const cardiologyQuestion = buildQuestion({ id: 'heart', specialty: 'cardiology' });
    await renderQuizTab([...buildQuestions(3), cardiologyQuestion]);
    await pressControl('Cardiology', 'radio');

    await pressControl('Start quiz');

    expect(await screen.findByText(cardiologyQuestion.stem)).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('offers the paywall when every question is locked', async () => {
    await renderQuizTab(buildQuestions(3, { premium: true }));

    await pressControl('See Premium');

    expect(await screen.findByText('Practise every question')).toBeOnTheScreen();
  });
});

describe('answering', () => {
  it('needs a selection before validating', async () => {
    await startQuiz();

    expect(await screen.findByRole('button', { name: 'Check answer' })).toBeDisabled();
  });

  it('tells a wrong choice from a missed one in words', async () => {
    await startQuiz();

    await answerQuestion('Fever', 'Yawning');

    expect(getOption('Yawning').getByText('Wrong')).toBeOnTheScreen();
    expect(getOption('Seizure').getByText('Missed')).toBeOnTheScreen();
  });

  it('keeps the explanation on screen when Check answer is tapped twice', async () => {
    await startQuiz();
    await pressGuardedControl('Fever', 'checkbox');

    // The second tap lands on the button that replaces "Check answer".
    fireEvent.press(screen.getByText('Check answer'));
    fireEvent.press(screen.getByText('Next question'));

    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
  });

  it('opens the next question with nothing selected', async () => {
    await startQuiz();
    await answerQuestion('Fever');

    await pressGuardedControl('Next question');

    expect(screen.getByRole('checkbox', { name: 'Fever' })).not.toBeChecked();
  });

  it('returns from the related sheet to the same explanation', async () => {
    await startQuiz(buildQuestions(2, { relatedSheetId: sheet.id }));
    await answerQuestion('Fever');
    await pressGuardedControl('Sheet: Pulmonary embolism');

    await pressControl('Back');

    expect(await screen.findByText('One answer missing')).toBeOnTheScreen();
  });

  it('sends an answer given offline after reconnecting', async () => {
    const { network, server } = await startQuiz();
    await act(async () => network.setOnline(false));
    await answerQuestion('Seizure', 'Fever');

    await act(async () => network.setOnline(true));

    await waitFor(() =>
      expect(server.getRecords('quizAttempts')).toMatchObject([
        { answers: [[0, 2]], correctCount: 1 },
      ]),
    );
  });
});

describe('an interrupted quiz', () => {
  it('resumes with seven answers after the app is killed at question 7 of 20', async () => {
    const attempt = buildQuizAttempt({ itemIds: buildItemIds(20), answers: buildAnswers(6) });
    const { network, restartApp } = await renderQuizTab(buildQuestions(20), [attempt]);
    await pressControl('Resume');
    await act(async () => network.setOnline(false));
    await answerQuestion('Fever');

    await restartApp();
    await pressControl('MCQ', 'tab');
    await pressControl('Resume');

    expect(await screen.findByText('Stem of item-8')).toBeOnTheScreen();
    expect(screen.getByLabelText('7 of 20 answered')).toBeOnTheScreen();
  });

  it('skips a question that has been withdrawn', async () => {
    await renderQuizTab(buildQuestions(3).slice(2), [interruptedQuiz]);

    await pressControl('Resume');

    expect(await screen.findByText('Stem of item-3')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('can be ended on the answers given so far', async () => {
    await renderQuizTab(undefined, [interruptedQuiz]);

    await pressControl('End now');

    expect(await screen.findByLabelText('0 correct of 1')).toBeOnTheScreen();
    expect(screen.queryByText('Resume')).not.toBeOnTheScreen();
  });

  it('says that another phone has deleted it', async () => {
    const { server, suspendApp } = await renderQuizTab(undefined, [interruptedQuiz]);
    await pressControl('Resume');

    storeRow(server.account, { kind: 'quizAttempts', id: interruptedQuiz.id, record: null });
    await suspendApp();

    expect(await screen.findByText('No longer in your history')).toBeOnTheScreen();
  });
});
