import { screen } from '@testing-library/react-native';

import { buildCaseDetail, buildCaseWithOptions } from '../../dev/testing/caseBuilders';
import {
  askQuestion,
  changeAttemptRemotely,
  dropRequest,
  expectStoredAttempts,
  interceptPath,
  openCaseFromLibrary,
  pressGuardedControl,
  renderPlayer,
  renderPlayerAt,
} from '../../dev/testing/caseInteractions';
import { pressControl } from '../../dev/testing/interactions';
import { playCase } from '../../dev/testing/playCase';
import { renderApp } from '../../dev/testing/renderApp';

const OPENING_WORDS = 'I can’t catch my breath.';

function answerCaseWith(body, status = 200) {
  return interceptPath('/cases/', async () => Response.json(body, { status }));
}

describe('resuming', () => {
  it('shows the same findings after the app is killed offline', async () => {
    const { network, restartApp } = await renderPlayerAt('exam');
    await pressGuardedControl('Lung auscultation', 'checkbox');
    network.setOnline(false);
    await pressGuardedControl('Examine (1)');

    await restartApp();
    await openCaseFromLibrary();

    expect(await screen.findByText('Clear lungs.')).toBeOnTheScreen();
  });

  it('stays on the version that the attempt started with', async () => {
    const newVersion = { ...buildCaseWithOptions({ lungs: { label: 'Chest' } }), version: 2 };

    await renderPlayerAt('exam', {}, { library: { cases: [buildCaseDetail(), newVersion] } });

    expect(await screen.findByText('Lung auscultation')).toBeOnTheScreen();
  });

  it('stays in the language that the attempt started in', async () => {
    const frenchCase = { ...buildCaseWithOptions({ lungs: { label: 'Poumons' } }), language: 'fr' };
    const attempts = [playCase({ stopAtNodeId: 'exam' }, frenchCase).attempt];
    const { server } = await renderApp({
      library: { cases: [buildCaseDetail()] },
      records: { attempts },
    });
    server.state.libraries.fr = { ...server.library, cases: [frenchCase] };

    await openCaseFromLibrary();

    expect(await screen.findByText('Poumons')).toBeOnTheScreen();
  });
});

describe('restarting', () => {
  async function restartCase() {
    const app = await renderPlayerAt('diagnosis');
    await pressControl('Restart');
    await pressControl('Restart the case');
    return app;
  }

  it('abandons the attempt and creates no other yet', async () => {
    const app = await restartCase();

    expect(await screen.findByText(OPENING_WORDS)).toBeOnTheScreen();
    await expectStoredAttempts(app, [{ status: 'abandoned' }]);
  });

  it('creates the new attempt with its first question', async () => {
    const app = await restartCase();

    await askQuestion('Do you smoke?');

    await expectStoredAttempts(app, [{ status: 'abandoned' }, { status: 'in_progress' }]);
  });

  it('changes nothing when it is cancelled', async () => {
    await renderPlayerAt('diagnosis');

    await pressControl('Restart');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Diagnosis, step 4 of 5')).toBeOnTheScreen();
  });
});

describe('when another device changes the open attempt', () => {
  const { attempt } = playCase({ stopAtNodeId: 'diagnosis' });

  it('follows it to a later step', async () => {
    const app = await renderPlayerAt('exam');

    await changeAttemptRemotely(app, attempt);

    expect(await screen.findByLabelText('Diagnosis, step 4 of 5')).toBeOnTheScreen();
  });

  it('opens the debrief of a completed attempt', async () => {
    const app = await renderPlayerAt('exam');

    await changeAttemptRemotely(app, playCase().attempt);

    expect(await screen.findByLabelText('Total: 100 of 100')).toBeOnTheScreen();
  });

  it.each([
    ['abandoned', { ...attempt, status: 'abandoned' }],
    ['deleted', null],
  ])('offers to reopen the case when the attempt is %s', async (_description, record) => {
    const app = await renderPlayerAt('exam');

    await changeAttemptRemotely(app, record);
    await pressControl('Reopen the case');

    expect(await screen.findByText(OPENING_WORDS)).toBeOnTheScreen();
  });
});

describe('when the case is unavailable', () => {
  it('shows a skeleton while it downloads', async () => {
    await renderPlayer(interceptPath('/cases/', () => new Promise(() => {})));

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each([
    ['a lost connection', interceptPath('/cases/', dropRequest), 'Not on this device yet'],
    ['a server error', answerCaseWith({ code: 'server_error' }, 500), 'That didn’t load'],
  ])('recovers from %s with Retry', async (_description, options, expectedTitle) => {
    const { network } = await renderPlayer(options);
    await screen.findByText(expectedTitle);

    network.interceptor = undefined;
    await pressControl('Retry');

    expect(screen.queryByText(expectedTitle)).toBeNull();
    expect(await screen.findByText(OPENING_WORDS)).toBeOnTheScreen();
  });

  it('leads to the paywall when the server locks it', async () => {
    await renderPlayer(answerCaseWith(buildCaseDetail({ premium: true, locked: true })));

    await pressControl('See Premium');

    expect(await screen.findByRole('button', { name: /^Subscribe for/ })).toBeOnTheScreen();
  });

  it('leads back to the library when it was withdrawn', async () => {
    await renderPlayer(answerCaseWith({ code: 'not_found', message: '' }, 404));

    await pressControl('Browse cases');

    expect(await screen.findByRole('tab', { name: 'Cases' })).toBeSelected();
  });

  it('offers the current version when that of the attempt is no longer served', async () => {
    await renderPlayerAt('exam', {}, { library: { cases: [buildCaseDetail({ version: 2 })] } });

    await pressControl('Start again');

    expect(await screen.findByText(OPENING_WORDS)).toBeOnTheScreen();
  });
});
