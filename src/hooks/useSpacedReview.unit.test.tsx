import { screen } from '@testing-library/react-native';

import { pressGuardedControl } from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import {
  buildAnswer,
  buildFlashSession,
  buildQuestions,
  buildQuizAttempt,
  buildVignettes,
  convertLocalTime,
} from '../../dev/testing/practiceBuilders';
import { answerQuestion, renderAppWithClock } from '../../dev/testing/practiceInteractions';

/** Renders Home the day after one vignette and one question were missed. */
async function renderDueReview() {
  const answers = [buildAnswer({ answeredAt: convertLocalTime('2027-01-08T18:00') })];
  await renderAppWithClock({
    library: { vignettes: buildVignettes(3), questions: buildQuestions(3) },
    records: {
      flashSessions: [buildFlashSession({ answers })],
      quizAttempts: [buildQuizAttempt({ answers })],
    },
  });
}

it('reviews the due vignettes, then the due questions, until nothing is due', async () => {
  await renderDueReview();

  await pressControl('To review, 2');
  await pressGuardedControl('Haemorrhage', 'radio');
  await pressGuardedControl('See summary');
  await pressGuardedControl('Review 1 more');
  await answerQuestion('Fever', 'Seizure');
  await pressGuardedControl('See results');
  await pressGuardedControl('Done');

  expect(await screen.findByLabelText('To review, 0')).toBeOnTheScreen();
});

it('takes the mistakes of a deleted session out of the due count', async () => {
  await renderDueReview();
  await pressControl('Progress');

  await pressControl(/^Delete Flash session/);
  await pressControl('Delete');
  await pressControl('Back');

  expect(await screen.findByLabelText('To review, 1')).toBeOnTheScreen();
});

it('explains the review when nothing is due', async () => {
  await renderAppWithClock();

  await pressControl('To review, 0');

  expect(await screen.findByText('Nothing to review today')).toBeOnTheScreen();
});
