import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildCaseAttempt, buildCaseDetail } from '../../dev/testing/caseBuilders';
import { pressControl } from '../../dev/testing/interactions';
import { playCase } from '../../dev/testing/playCase';
import { renderApp } from '../../dev/testing/renderApp';

const respiratoryCase = buildCaseDetail();
const cardiologyCase = buildCaseDetail({
  id: 'cardiology-case',
  title: 'Chest pain',
  specialty: 'cardiology',
  difficulty: 1,
  premium: true,
});

async function renderLibrary(options?) {
  const app = await renderApp({
    library: { cases: [cardiologyCase, respiratoryCase] },
    ...options,
  });
  await pressControl('Cases', 'tab');
  return app;
}

async function findTitles() {
  const titles = await screen.findAllByText(/^(Chest pain|Sudden breathlessness)$/);
  return titles.map((title) => title.props.children);
}

it('lists unlocked cases before locked ones', async () => {
  await renderLibrary();

  expect(await findTitles()).toEqual(['Sudden breathlessness', 'Chest pain']);
});

it('gives the lock a spoken label', async () => {
  await renderLibrary();

  expect(await screen.findAllByLabelText('Locked, needs Premium')).toHaveLength(1);
});

it('opens the paywall for a locked case', async () => {
  await renderLibrary();

  await pressControl(/Chest pain/);

  expect(await screen.findByText('See every patient')).toBeOnTheScreen();
});

it.each([
  ['Specialty', 'Cardiology', 'Chest pain'],
  ['Difficulty', 'Medium', 'Sudden breathlessness'],
  ['Status', 'In progress', 'Sudden breathlessness'],
])('filters by %s', async (filter, option, expectedTitle) => {
  await renderLibrary({ records: { attempts: [buildCaseAttempt()] } });

  await pressControl(filter);
  await pressControl(option, 'radio');

  expect(await findTitles()).toEqual([expectedTitle]);
});

it('clears the filters from the empty state', async () => {
  await renderLibrary();
  await pressControl('Status');
  await pressControl('Done', 'radio');

  await pressControl('Show all cases');

  expect(await findTitles()).toHaveLength(2);
});

it('shows the score of the latest completed attempt', async () => {
  const attempts = [
    buildCaseAttempt({
      id: 'later',
      status: 'completed',
      totalScore: 61,
      completedAt: '2027-01-09T10:00:00.000Z',
    }),
    buildCaseAttempt({
      id: 'earlier',
      status: 'completed',
      totalScore: 86,
      completedAt: '2027-01-08T10:00:00.000Z',
    }),
  ];

  await renderLibrary({ records: { attempts } });

  expect(await screen.findByLabelText('Done, 61 of 100')).toBeOnTheScreen();
});

it('shows a replayed case as in progress', async () => {
  const attempts = [playCase().attempt, buildCaseAttempt({ id: 'replay' })];

  await renderLibrary({ records: { attempts } });

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

it('opens the debrief of a finished case', async () => {
  await renderLibrary({ records: { attempts: [playCase().attempt] } });

  await pressControl(/Sudden breathlessness/);
  await pressControl('See the debrief');

  expect(await screen.findByRole('heading', { name: 'Debrief' })).toBeOnTheScreen();
});

it('shows a skeleton while the first list loads', async () => {
  await renderLibrary({
    prepareDevice: ({ network }) => (network.interceptor = () => new Promise(() => {})),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('explains that an uncached list needs a connection', async () => {
  await renderLibrary({ isOnline: false });

  expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
});

it('loads the list on Retry after a server error', async () => {
  const { network } = await renderLibrary({
    prepareDevice: (device) =>
      (device.network.interceptor = async () => new Response(null, { status: 404 })),
  });
  await screen.findByText('That didn’t load');

  network.interceptor = undefined;
  await pressControl('Retry');

  // The automatic retry would also load the list, but not at once.
  expect(screen.queryByText('That didn’t load')).toBeNull();
  expect(await findTitles()).toHaveLength(2);
});

it('shows a newly published case after a pull to refresh', async () => {
  const { server } = await renderLibrary({ library: { cases: [] } });
  await screen.findByText('No cases yet');

  server.library.cases.push(respiratoryCase);
  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await findTitles()).toEqual(['Sudden breathlessness']);
});
