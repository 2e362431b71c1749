import { buildTopicIndex, matchHistoryOptions } from '.';
import { buildCaseOption } from '../../../dev/testing/caseBuilders';

const TOPICS = [
  { id: 'onset', label: 'Début', keywords: ['depuis-quand -fumez'] },
  { id: 'smoking', label: 'Tabac', keywords: ['fumez', 'fumez depuis-quand'] },
  { id: 'travel', label: 'Voyages', keywords: ['voyage|avion'] },
  { id: 'hemoptysis', label: 'Hémoptysie', keywords: ['sang crachats'] },
  { id: 'diabetes', label: 'Diabète', keywords: ['diabète'] },
  { id: 'family', label: 'Famille', keywords: ['!père'] },
];

function buildTopicOption(topicId) {
  return buildCaseOption({ id: `${topicId}-item`, topicId, keywords: [] });
}

function buildKeywordOption(keyword) {
  return buildCaseOption({ id: keyword, topicId: null, keywords: [keyword] });
}

function matchOptions(question, options, topics = TOPICS) {
  return matchHistoryOptions(question, options, buildTopicIndex(topics, 'fr'));
}

describe('matchHistoryOptions', () => {
  it('returns the option of the matched topic', () => {
    const options = [buildTopicOption('onset'), buildTopicOption('smoking')];

    expect(matchOptions('Depuis quand fumez-vous ?', options)).toEqual(['smoking-item']);
  });

  it('returns nothing when the best topic has no option', () => {
    const options = [buildTopicOption('diabetes'), buildKeywordOption('diabète')];

    expect(matchOptions('Votre père a-t-il du diabète ?', options)).toEqual([]);
  });

  it('matches a case keyword when there are no topics', () => {
    const options = [buildKeywordOption('depuis')];

    expect(matchOptions('Depuis quand avez-vous mal ?', options, [])).toEqual(['depuis']);
  });

  it('matches a case keyword inside a topic keyword that has no option', () => {
    const options = [buildKeywordOption('depuis')];

    expect(matchOptions('Depuis quand avez-vous mal ?', options)).toEqual(['depuis']);
  });

  it('chooses between case keywords by the first term of the topic keyword', () => {
    const options = [buildKeywordOption('depuis'), buildKeywordOption('fumez')];

    expect(matchOptions('Depuis quand fumez-vous ?', options)).toEqual(['fumez']);
  });

  it('prefers a case keyword to a topic that matches the same word', () => {
    const options = [buildTopicOption('travel'), buildKeywordOption('avion')];

    expect(matchOptions('Avez-vous pris l’avion ?', options)).toEqual(['avion']);
  });

  it('prefers a topic that matches more words than a case keyword', () => {
    const options = [buildKeywordOption('crachats'), buildTopicOption('hemoptysis')];

    expect(matchOptions('Du sang dans les crachats ?', options)).toEqual(['hemoptysis-item']);
  });

  it('corrects a typo in a case keyword', () => {
    const options = [buildKeywordOption('sildénafil')];

    expect(matchOptions('du sildenafyl ?', options)).toEqual(['sildénafil']);
  });

  it('returns the first three options in question order', () => {
    const options = [
      ...['diabetes', 'smoking', 'travel'].map(buildTopicOption),
      buildKeywordOption('plâtre'),
    ];

    expect(matchOptions('voyage plâtre fumez diabète', options)).toEqual([
      'travel-item',
      'plâtre',
      'smoking-item',
    ]);
  });
});
