import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildCaseWithOptions } from '../../../dev/testing/caseBuilders';
import {
  askQuestion,
  expectStoredAttempts,
  pressGuardedControl,
  renderPlayer,
  renderPlayerAt,
} from '../../../dev/testing/caseInteractions';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import { themes } from '../../constants/theme';

async function tickOptions(...labels) {
  for (const label of labels) await pressGuardedControl(new RegExp(`^${label}`), 'checkbox');
}

describe('examination', () => {
  it('reveals only the chosen findings, with abnormal ones highlighted', async () => {
    await renderPlayerAt('exam');
    await tickOptions('Calf palpation');

    await pressGuardedControl('Examine (1)');

    expect(screen.getByText('Tender calf')).toHaveStyle({ color: themes.dark.colors.warning });
    expect(screen.queryByText('Clear lungs.')).toBeNull();
  });

  it('keeps the findings on screen when the button is tapped twice', async () => {
    await renderPlayerAt('exam');
    await tickOptions('Lung auscultation');

    fireEvent.press(screen.getByRole('button', { name: 'Examine (1)' }));
    fireEvent.press(screen.getByRole('button', { name: 'Go to investigations' }));

    expect(screen.getByText('Clear lungs.')).toBeOnTheScreen();
  });

  it('can be skipped after a confirmation', async () => {
    await renderPlayerAt('exam');

    await pressGuardedControl('Skip the examination');
    await pressControl('Continue');

    expect(screen.getByLabelText('Investigations, step 3 of 5')).toBeOnTheScreen();
  });

  it('saves a working hypothesis', async () => {
    const app = await renderPlayerAt('exam');

    await pressGuardedControl(/Your hypothesis after the history/);
    await pressControl('Pneumonia', 'radio');

    await expectStoredAttempts(app, [
      { hypotheses: [{ step: 'history', diagnosisId: 'pneumonia' }] },
    ]);
  });
});

describe('investigations', () => {
  it('warns of the cost before tests over budget are ordered', async () => {
    await renderPlayerAt('investigation');

    await tickOptions('Brain MRI', 'CT angiogram');

    expect(screen.getByText('Over budget')).toBeOnTheScreen();
    expect(screen.getByText('9 of 6')).toBeOnTheScreen();
  });

  it('shows the results of a second round above the first', async () => {
    await renderPlayerAt('investigation');
    await tickOptions('Brain MRI');
    await pressGuardedControl('Order (1)');

    await pressGuardedControl('More tests');
    await tickOptions('ECG');
    await pressGuardedControl('Order (1)');

    const [firstResult, secondResult] = screen.getAllByText(/Sinus rhythm|Normal brain/);
    expect(firstResult).toHaveTextContent('Sinus rhythm.');
    expect(secondResult).toHaveTextContent('Normal brain.');
  });

  it('opens the image of a result full screen', async () => {
    const image = { id: 'tracing', altText: 'A simulated tracing', width: 200, height: 100 };
    const library = {
      cases: [buildCaseWithOptions({ ecg: { image } })],
      images: { tracing: 'AAAA' },
    };
    await renderPlayerAt('investigation', {}, { library });
    await tickOptions('ECG');
    await pressGuardedControl('Order (1)');

    await pressGuardedControl('Enlarge: A simulated tracing');

    expect(screen.getByLabelText(image.altText)).toHaveProp('source', {
      uri: 'data:image/png;base64,AAAA',
    });
  });
});

describe('diagnosis', () => {
  async function renderRanking() {
    const app = await renderPlayerAt('diagnosis');
    await tickOptions('Pneumonia', 'Pulmonary embolism');
    await pressGuardedControl('Rank (2 of 5)');
    return app;
  }

  it('narrows the list to the search', async () => {
    await renderPlayerAt('diagnosis');

    await fillField('Search diagnoses', 'œdéma');

    expect(screen.getByRole('checkbox')).toHaveTextContent('Pulmonary oedema');
  });

  it('says when the search finds nothing', async () => {
    await renderPlayerAt('diagnosis');

    await fillField('Search diagnoses', 'gout');

    expect(screen.getByText(/No diagnosis in this case matches/)).toBeOnTheScreen();
  });

  it('announces a search without results to a screen reader', async () => {
    await renderPlayerAt('diagnosis');

    await fillField('Search diagnoses', 'gout');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('No diagnosis in this case matches'),
    );
  });

  it('disables the other diagnoses once five are picked', async () => {
    await renderPlayerAt('diagnosis');

    await tickOptions(
      'Pneumonia',
      'Pneumothorax',
      'Acute asthma',
      'Panic attack',
      'Pulmonary oedema',
    );

    expect(screen.getByRole('checkbox', { name: 'Pulmonary embolism' })).toBeDisabled();
  });

  it('changes a rank without a drag', async () => {
    const app = await renderRanking();

    await pressGuardedControl('Change the rank of Pulmonary embolism');
    await pressControl('Rank 1', 'radio');

    await expectStoredAttempts(app, [{ differentials: ['embolism', 'pneumonia'] }]);
  });

  it('returns to the search when the last differential is removed', async () => {
    await renderRanking();

    await pressGuardedControl('Remove Pneumonia');
    await pressGuardedControl('Remove Pulmonary embolism');

    expect(screen.getByRole('button', { name: 'Rank (0 of 5)' })).toBeDisabled();
  });

  it('saves the final diagnosis and the confidence before they are confirmed', async () => {
    const app = await renderRanking();

    await pressGuardedControl('Rank 2: Pulmonary embolism', 'radio');
    await pressGuardedControl('Fairly sure', 'radio');

    await expectStoredAttempts(app, [{ finalDiagnosisId: 'embolism', confidence: 'fairly_sure' }]);
  });
});

describe('management', () => {
  async function confirmPlan(dispositionLabel) {
    await renderPlayerAt('management');
    await pressGuardedControl(dispositionLabel, 'radio');
    await pressGuardedControl('Confirm disposition');
    await tickOptions('Start heparin');
    await pressGuardedControl('Confirm plan (1)');
  }

  it('leads to the debrief when the plan triggers no event', async () => {
    await confirmPlan('Intensive care');

    expect(await screen.findByLabelText('Management: 15 of 20')).toBeOnTheScreen();
  });

  it('shows a triggered event with its own vital signs', async () => {
    await confirmPlan('Medical ward');

    expect(screen.getByRole('heading', { name: 'She is getting worse' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Blood pressure 78/46, low')).toBeOnTheScreen();
  });

  it('shows the outcome of a decision in an event', async () => {
    await renderPlayerAt('collapse', { disposition: 'disposition-ward' });

    await pressGuardedControl(/Give furosemide/, 'radio');
    await pressGuardedControl('Confirm decision');

    expect(screen.getByText('Her pressure falls further.')).toBeOnTheScreen();
  });
});

it('collects what was found, and nothing else, in the patient record', async () => {
  await renderPlayerAt('diagnosis', {
    history: ['travel'],
    exam: ['lungs'],
    investigation: ['ecg'],
  });

  await pressControl('Patient record');

  expect(screen.getAllByText(/Lima|Clear lungs|Sinus rhythm/)).toHaveLength(3);
  expect(screen.queryByText(/on the stairs|Tender calf|filling defects/)).toBeNull();
});

it('keeps the order of the history in the patient record', async () => {
  await renderPlayer();
  await askQuestion('Do you smoke?');
  await askQuestion('When did it start?');
  await screen.findByText(/on the stairs/);
  await pressControl('Go to examination');

  await pressControl('Patient record');

  const [firstReply] = screen.getAllByText(/About ten a day|on the stairs/);
  expect(firstReply).toHaveTextContent('About ten a day.');
});
