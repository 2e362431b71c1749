import { screen } from '@testing-library/react-native';

import { pressGuardedControl } from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import {
  buildAnswer,
  buildAnswers,
  buildItemIds,
  buildQuestion,
  buildQuestions,
  buildQuizAttempt,
} from '../../dev/testing/practiceBuilders';
import { renderAppWithClock } from '../../dev/testing/practiceInteractions';

async function reopenQuiz(questions, runFields = { answers: [buildAnswer()] }, options = {}) {
  await renderAppWithClock({
    library: { questions },
    records: { quizAttempts: [buildQuizAttempt(runFields)] },
    ...options,
  });
  await pressControl('Progress');
  await pressControl('MCQ · Neurology');
}

describe('a quiz with one mistake', () => {
  const answers = [
    buildAnswer(),
    buildAnswer({ itemId: 'item-2', chosenIndexes: [0, 2], correct: true }),
  ];

  it('lists the wrong answer with its explanation', async () => {
    await reopenQuiz(buildQuestions(2), { answers });

    expect(await screen.findByText('Both suggest a secondary headache.')).toBeOnTheScreen();
    expect(screen.queryByText('Question 2')).not.toBeOnTheScreen();
  });

  it('lists the correct answer on request', async () => {
    await reopenQuiz(buildQuestions(2), { answers });

    await pressControl('All (2)', 'radio');

    expect(await screen.findByText('Question 2')).toBeOnTheScreen();
  });
});

it('marks the choice on a question that has not changed', async () => {
  await reopenQuiz([buildQuestion()]);

  expect(await screen.findByRole('checkbox', { name: 'Hunger' })).toBeChecked();
  expect(screen.queryByText(/^Changed since/)).not.toBeOnTheScreen();
});

describe('a question that was edited after the answer', () => {
  const editedQuestion = buildQuestion({
    correctIndexes: [3],
    updatedAt: '2027-02-01T09:00:00.000Z',
  });

  it('keeps its stored verdict and says that it changed', async () => {
    await reopenQuiz([editedQuestion]);

    expect(await screen.findByText(/^Changed since/)).toBeOnTheScreen();
    expect(screen.getByText('Incorrect · Neurology')).toBeOnTheScreen();
  });

  it('attributes no option to the learner', async () => {
    await reopenQuiz([editedQuestion]);

    expect(await screen.findByRole('checkbox', { name: 'Hunger' })).not.toBeChecked();
  });
});

it.each([
  ['withdrawn', [], 'No longer in the library'],
  ['locked', [buildQuestion({ premium: true })], 'Part of Premium'],
])('keeps the verdict on a %s question', async (_, questions, expectedTitle) => {
  await reopenQuiz(questions);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText('Incorrect · Neurology')).toBeOnTheScreen();
});

it('shows the score offline when the questions were never downloaded', async () => {
  await reopenQuiz([buildQuestion()], undefined, { isOnline: false });

  expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 correct of 1')).toBeOnTheScreen();
});

it('resumes an unfinished quiz', async () => {
  await reopenQuiz(buildQuestions(2), { itemIds: buildItemIds(2), answers: buildAnswers(1) });

  await pressGuardedControl('Resume');

  expect(await screen.findByText('Stem of item-2')).toBeOnTheScreen();
});
