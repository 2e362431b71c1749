import { buildCaseDetail } from '../../../dev/testing/caseBuilders';
import { createDiagnosisSearch } from './diagnosisSearch';

function searchIds(query) {
  return createDiagnosisSearch(buildCaseDetail())(query).map(({ id }) => id);
}

it.each([
  ['the start of each word', 'pulm emb', ['embolism']],
  ['accents, ligatures and capitals', 'ŒDÉMA', ['oedema']],
  ['one typing error', 'astma', ['asthma']],
  ['a synonym, which ranks before a prefix', 'PE', ['embolism', 'pericarditis']],
])('finds a diagnosis by %s', (_description, query, expectedIds) => {
  expect(searchIds(query)).toEqual(expectedIds);
});

it('finds nothing for a diagnosis that the case does not list', () => {
  expect(searchIds('gout')).toEqual([]);
});

it('lists every diagnosis by label for a blank query', () => {
  expect(searchIds(' ').join()).toBe(
    'asthma,pericarditis,panic,pneumonia,pneumothorax,embolism,oedema',
  );
});
