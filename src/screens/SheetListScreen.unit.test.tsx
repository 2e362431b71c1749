import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSheet } from '../../dev/testing/sheetBuilders';

const migraineSheet = buildSheet({ id: 'migraine', title: 'Migraine', specialty: 'neurology' });

async function renderSheetList(options?) {
  await renderApp({ library: { sheets: [migraineSheet, buildSheet()] }, ...options });
  await pressControl('Sheets', 'tab');
}

async function findTitles() {
  const titles = await screen.findAllByText(/^(Migraine|Pulmonary embolism)$/);
  return titles.map((title) => title.props.children);
}

it('orders the sheets by specialty', async () => {
  await renderSheetList();

  expect(await findTitles()).toEqual(['Pulmonary embolism', 'Migraine']);
});

it('filters by specialty', async () => {
  await renderSheetList();

  await pressControl('Neurology', 'radio');

  expect(await findTitles()).toEqual(['Migraine']);
});

it('finds a sheet despite a typing error', async () => {
  await renderSheetList();

  await fillField('Search sheets', 'embolsm');

  expect(await findTitles()).toEqual(['Pulmonary embolism']);
});

it('clears a search without results from the empty state', async () => {
  await renderSheetList();
  await fillField('Search sheets', 'zzzz');
  await screen.findByText('No sheet matches');

  await pressControl('Browse sheets');

  expect(await findTitles()).toHaveLength(2);
});

it('explains an empty Bookmarked filter', async () => {
  await renderSheetList();

  await pressControl('Bookmarked', 'radio');

  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
});

it('lists a new bookmark after going back', async () => {
  await renderSheetList();
  await pressControl(/Migraine/);
  await pressControl('Bookmark this sheet');
  await pressControl('Back');

  await pressControl('Bookmarked', 'radio');

  expect(await findTitles()).toEqual(['Migraine']);
});

it('shows the lock of a premium sheet', async () => {
  await renderSheetList({ library: { sheets: [buildSheet({ premium: true })] } });

  expect(await screen.findByLabelText('Locked, needs Premium')).toBeOnTheScreen();
});

it('opens the paywall for a locked sheet', async () => {
  await renderSheetList({ library: { sheets: [buildSheet({ premium: true })] } });

  await pressControl(/Pulmonary embolism/);

  expect(await screen.findByText('Read every sheet')).toBeOnTheScreen();
});
