import { screen } from '@testing-library/react-native';

import { buildCaseDetail } from '../../dev/testing/caseBuilders';
import {
  changeAttemptRemotely,
  dropRequest,
  interceptPath,
  openCaseFromLibrary,
  pressGuardedControl,
} from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import { playCase } from '../../dev/testing/playCase';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSheet } from '../../dev/testing/sheetBuilders';

async function renderScores(plan, options) {
  const app = await renderApp({
    library: { cases: [buildCaseDetail()] },
    records: { attempts: [playCase(plan).attempt] },
    ...options,
  });
  await openCaseFromLibrary();
  await pressControl('See the debrief');
  await screen.findByRole('heading', { name: 'Debrief' });
  return app;
}

async function renderDebrief(plan, options) {
  const app = await renderScores(plan, options);
  await screen.findByText('For and against');
  return app;
}

describe('scores', () => {
  it('says when the total was capped', async () => {
    await renderDebrief();

    expect(screen.getByText(/add up to 105\. The total is capped at 100/)).toBeOnTheScreen();
  });

  it.each([
    ['Includes going over budget', '−3', { investigation: ['angiogram', 'brain-mri'] }],
    ['Includes 2 wrong actions', '−2', { actions: ['antibiotics', 'sedative'] }],
    [
      'Wrong decisions in events',
      '−4',
      { disposition: 'disposition-ward', decisionByEventId: { collapse: 'furosemide' } },
    ],
  ])('shows the line "%s"', async (expectedLabel, expectedPoints, plan) => {
    await renderDebrief(plan);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByText(expectedPoints)).toBeOnTheScreen();
  });

  it('shows no event line after a right decision', async () => {
    await renderDebrief({ disposition: 'disposition-ward' });

    expect(screen.getByText(/^Event: /)).toBeOnTheScreen();
    expect(screen.queryByText('Wrong decisions in events')).toBeNull();
  });

  it('flags a harmful action beside a full score', async () => {
    await renderDebrief({ actions: ['heparin', 'oxygen', 'sedative'] });

    expect(screen.getByLabelText('Total: 100 of 100')).toBeOnTheScreen();
    expect(screen.getByText('1 harmful action')).toBeOnTheScreen();
  });

  it.each([
    ['not downloaded', interceptPath('/cases/', dropRequest), /Connect once/],
    ['withdrawn', { library: { cases: [buildCaseDetail({ version: 2 })] } }, /was withdrawn/],
    [
      'locked',
      interceptPath('/cases/', async () => Response.json(buildCaseDetail({ locked: true }))),
      /need Premium/,
    ],
  ])('stay readable when the case is %s', async (_description, options, expectedMessage) => {
    await renderScores({ history: ['onset'] }, options);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('History: 10 of 20')).toBeOnTheScreen();
  });
});

describe('reasoning', () => {
  it('praises the best path without a remark', async () => {
    await renderDebrief();

    expect(screen.getByText('You spent 5 of your budget of 6.')).toBeOnTheScreen();
    expect(screen.queryByText('Your reasoning')).toBeNull();
  });

  it('opens with what separates a wrong diagnosis from the correct one', async () => {
    await renderDebrief({ differentials: ['pneumothorax'] });

    const [firstSection] = screen.getAllByText(/^(What separates the two|Your reasoning)$/);

    expect(firstSection).toHaveTextContent('What separates the two');
    expect(screen.getByText('Against: Pneumothorax')).toBeOnTheScreen();
  });

  it('names the finding that spoke against a retained hypothesis', async () => {
    await renderDebrief({ hypotheses: { exam: 'pneumothorax' }, differentials: ['pneumothorax'] });

    expect(screen.getByText(/against it: “Equal breath sounds”/)).toBeOnTheScreen();
  });

  it('shows an earlier hypothesis on the path to the final diagnosis', async () => {
    await renderDebrief({ hypotheses: { history: 'panic' } });

    expect(screen.getByText('After the history')).toBeOnTheScreen();
    expect(screen.getByText('Panic attack')).toBeOnTheScreen();
  });

  it('gives the rationale of every ranked differential', async () => {
    await renderDebrief();

    expect(screen.getAllByText(/^Rationale: /)).toHaveLength(5);
  });

  it('marks evidence that was never obtained', async () => {
    await renderDebrief({ history: ['onset'] });

    expect(screen.getAllByText('Missed')).toHaveLength(1);
  });
});

describe('choices', () => {
  it('explains missed key items and unnecessary tests at once', async () => {
    await renderDebrief({ history: ['onset'], investigation: ['ecg', 'brain-mri'] });

    expect(screen.getByText('Missed. About: Travel.')).toBeOnTheScreen();
    expect(screen.getByText('Not indicated. About: Brain MRI.')).toBeOnTheScreen();
  });

  it('explains the good choices of a step when it is expanded', async () => {
    await renderDebrief();

    await pressControl(/^Management actions/);

    expect(screen.getByText('Well chosen. About: Start heparin.')).toBeOnTheScreen();
  });
});

describe('next steps', () => {
  it('starts the case again with Retry', async () => {
    await renderDebrief();

    await pressGuardedControl('Retry');

    expect(await screen.findByLabelText('History, step 1 of 5')).toBeOnTheScreen();
  });

  it('opens an unplayed case with Next case', async () => {
    const nextCase = buildCaseDetail({ id: 'next', title: 'A restless night' });
    await renderDebrief({}, { library: { cases: [buildCaseDetail(), nextCase] } });

    await pressGuardedControl('Next case');

    expect(await screen.findByRole('heading', { name: nextCase.title })).toBeOnTheScreen();
  });

  it('leads to the library when every case is played', async () => {
    await renderDebrief();

    await pressGuardedControl('All cases');

    expect(await screen.findByRole('tab', { name: 'Cases' })).toBeSelected();
  });

  it('opens a related sheet', async () => {
    const sheet = buildSheet();
    const cases = [buildCaseDetail({ relatedSheetIds: [sheet.id] })];
    await renderDebrief({}, { library: { cases, sheets: [sheet] } });

    await pressControl(/Revision sheet/);

    expect(await screen.findByRole('heading', { name: 'Red flags' })).toBeOnTheScreen();
  });

  it('says so when another device deletes the attempt', async () => {
    const app = await renderDebrief();

    await changeAttemptRemotely(app, null);

    expect(await screen.findByText('No debrief to show')).toBeOnTheScreen();
  });
});
