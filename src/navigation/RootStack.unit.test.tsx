import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  openCaseFromLibrary,
  pressGuardedControl,
  renderPlayerAt,
} from '../../dev/testing/caseInteractions';
import { openDeepLink, openSettings, pressControl } from '../../dev/testing/interactions';
import { buildQuestions } from '../../dev/testing/practiceBuilders';
import { renderApp } from '../../dev/testing/renderApp';

describe('the Android back button', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

  async function pressBackButton() {
    const [, listener] = addBackListener.mock.lastCall;
    await act(async () => listener());
  }

  it('leaves a case with its unconfirmed choices kept', async () => {
    await renderPlayerAt('exam');
    await pressGuardedControl(/Calf palpation/, 'checkbox');

    await pressBackButton();
    await openCaseFromLibrary();

    expect(await screen.findByRole('checkbox', { name: /Calf palpation/ })).toBeChecked();
  });

  it('leaves a quiz ready to resume', async () => {
    await renderApp({ library: { questions: buildQuestions(10) } });
    await pressControl('MCQ', 'tab');
    await pressControl('Start quiz');
    await pressGuardedControl(/Fever/, 'checkbox');
    await pressControl('Check answer');

    await pressBackButton();

    expect(await screen.findByText('1 of 10 answered')).toBeOnTheScreen();
  });
});

it('hides an open bottom sheet when a mail link covers its screen', async () => {
  await renderApp();
  await openSettings();
  await pressControl(/Sign out/);
  await screen.findByText('Sign out?');

  await openDeepLink('ausculta://verify');

  await screen.findByText('This link is incomplete');
  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});
