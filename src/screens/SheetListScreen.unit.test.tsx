import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSheet, buildSheetNote } from '../../dev/testing/sheetBuilders';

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

it('lets the bookmark of a locked sheet be removed', async () => {
  await renderSheetList({
    library: { sheets: [buildSheet({ premium: true })] },
    records: { notes: [buildSheetNote({ bookmarked: true })] },
  });
  await pressControl('Bookmarked', 'radio');
  await pressControl(/Pulmonary embolism/);

  await pressControl('Remove the bookmark');
  await pressControl('Back');

  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
});

it('returns to the top of the list for a new search', async () => {
  await renderSheetList();
  await findTitles();
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await fillField('Search sheets', 'migraine');

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});
