import { buildSheet } from '../../dev/testing/sheetBuilders';
import { buildSheetIndex, searchSheets } from './sheets';

const sheets = [
  buildSheet({ id: 'angina', title: 'Angor', keyPoints: "Douleur à l'effort, sans œdème. SCA." }),
  buildSheet({ id: 'headache', title: 'Céphalée' }),
  buildSheet({ id: 'oedema', title: 'Œdème' }),
  { id: 'locked', title: 'Méningite', redFlags: 'Purpura', locked: true },
];

async function searchIds(query) {
  const index = await buildSheetIndex(sheets);
  return searchSheets(index, sheets, query).map(({ id }) => id);
}

it.each([
  ['without accents', 'cephalee', ['headache']],
  ['with a curly apostrophe', 'à l’effort', ['angina']],
  ['that is an unfinished word', 'ceph', ['headache']],
  ['with two letters swapped', 'cepahlee', ['headache']],
  ['for the title of a locked sheet', 'meningite', ['locked']],
])('matches a query %s', async (_description, query, expectedIds) => {
  expect(await searchIds(query)).toEqual(expectedIds);
});

it('ranks a title match above a text match', async () => {
  expect(await searchIds('oedeme')).toEqual(['oedema', 'angina']);
});

it('requires every term', async () => {
  expect(await searchIds('oedeme douleur')).toEqual(['angina']);
});

it('does not match a different abbreviation', async () => {
  expect(await searchIds('SPA')).toEqual([]);
});

it('does not match the cached text of a locked sheet', async () => {
  expect(await searchIds('purpura')).toEqual([]);
});
