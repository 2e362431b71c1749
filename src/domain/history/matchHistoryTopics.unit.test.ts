import * as fc from 'fast-check';

import { buildTopicIndex, indexNextSlice, matchHistoryTopics } from '.';

const KEYWORDS = {
  en: {
    onset: ['how-long -smoke', 'when start'],
    pain: ['~@pain'],
    greeting: ['~hello'],
    fever: ['fever|temperature'],
    cough: ['cough'],
    hemoptysis: ['blood cough'],
    bowels: ['stool|diarrhoea'],
    bloodInStool: ['stool blood'],
    hematuria: ['urine blood'],
    chestPain: ['chest @pain'],
    legPain: ['leg @pain'],
    legSwelling: ['leg swelling'],
    cold: ['cold +caught'],
    syncope: ['pass-out'],
    treatment: ['so-far'],
    smoking: ['smoke'],
    diabetes: ['diabetes'],
    hospital: ['hospitalisation'],
    family: ['!father|family'],
  },
  fr: {
    location: ['où'],
    headache: ['céphalée'],
    swelling: ['œdème'],
    exertion: ['à-l’effort'],
    smoking: ['fumez'],
    cough: ['toux'],
  },
};

function buildIndex(language = 'en', keywordsById = KEYWORDS[language]) {
  const topics = Object.entries(keywordsById).map(([id, keywords]) => ({
    id,
    label: id,
    keywords,
  }));
  return buildTopicIndex(topics, language);
}

function matchQuestion(question, language = 'en') {
  return matchHistoryTopics(question, buildIndex(language));
}

describe('keyword notation', () => {
  it.each([
    ['accepts any alternative', 'Any temperature?', ['fever']],
    ['accepts terms in any order', 'Any pain in your chest?', ['chestPain']],
    ['expands a word class', 'Is your chest sore?', ['chestPain']],
    ['keeps the words of a phrase together', 'Did you pass anything out?', []],
    ['keeps a stop word at the start of a phrase', 'How far can you walk?', []],
    ['applies a keyword whose required word is present', 'Have you caught a cold?', ['cold']],
    ['skips a keyword whose required word is absent', 'Are you cold?', []],
    ['skips a keyword whose excluded word is present', 'How long have you smoked?', ['smoking']],
    ['uses a fallback when nothing else matches', 'Hello', ['greeting']],
    ['drops a fallback when another keyword matches', 'Hello, any fever?', ['fever']],
    ['keeps the fallback of the last sentence', 'Hello. Any pain?', ['pain']],
    ['lets a dominant keyword silence the others', 'Does your father have diabetes?', ['family']],
    [
      'limits dominance to its own question',
      'Do you smoke, and how is your father?',
      ['smoking', 'family'],
    ],
  ])('%s', (_, question, expectedIds) => {
    expect(matchQuestion(question)).toEqual(expectedIds);
  });

  it('ignores a keyword that holds no word', () => {
    const topicIndex = buildIndex('en', { empty: ['', '~', '| -', 'the', '(.*'] });

    expect(matchHistoryTopics('Where is the pain?', topicIndex)).toEqual([]);
  });
});

describe('spelling', () => {
  it.each([
    ['an English inflection', 'en', 'Have you been coughing?', ['cough']],
    ['American spelling', 'en', 'diarrhea or hospitalizations', ['bowels', 'hospital']],
    ['a missing letter', 'en', 'any fevr', ['fever']],
    ['transposed letters', 'en', 'any couhg', ['cough']],
    ['two errors in a long word', 'en', 'any hospitilisaton', ['hospital']],
    ['a French inflection', 'fr', 'Tu fumais ?', ['smoking']],
    ['missing accents', 'fr', 'des cephalees', ['headache']],
    ['a ligature typed as two letters', 'fr', 'un oedeme', ['swelling']],
    ['a straight apostrophe', 'fr', "a l'effort ?", ['exertion']],
    ['"où" without its accent', 'fr', 'vous avez mal ou ?', ['location']],
  ])('understands %s', (_, language, question, expectedIds) => {
    expect(matchQuestion(question, language)).toEqual(expectedIds);
  });

  it('does not take the conjunction "ou" for "où"', () => {
    expect(matchQuestion('Une toux ou un œdème ?', 'fr')).toEqual(['cough', 'swelling']);
  });

  it('does not substitute a letter in a short word', () => {
    expect(matchQuestion('Did you lift the couch?')).toEqual([]);
  });

  it('does not correct a protected word', () => {
    const topicIndex = buildIndex('en', { confusion: ['confusion'] });

    expect(matchHistoryTopics('What was the conclusion?', topicIndex)).toEqual([]);
  });
});

describe('specificity', () => {
  it.each([
    ['prefers the keyword with more words', 'Are you coughing up blood?', ['hemoptysis']],
    [
      'shares a word across a list',
      'Any blood in your urine or stool?',
      ['hematuria', 'bloodInStool'],
    ],
    [
      'does not join adjacent list items',
      'Any chest pain or leg swelling?',
      ['chestPain', 'legSwelling'],
    ],
  ])('%s', (_, question, expectedIds) => {
    expect(matchQuestion(question)).toEqual(expectedIds);
  });
});

describe('messages', () => {
  it.each([
    ['answers in question order', 'Any cough or fever?', ['cough', 'fever']],
    ['answers a repeated topic once', 'Any fever? A temperature?', ['fever']],
    ['stops at three topics', 'smoke fever cough diabetes stool', ['smoking', 'fever', 'cough']],
    ['ignores a preamble', 'You mentioned a cough. Any fever?', ['fever']],
    [
      'uses the preamble of a question with no topic',
      'You mentioned a cough. Is that so?',
      ['cough'],
    ],
    ['ignores a symptom that is only mentioned', 'Apart from the cough, any fever?', ['fever']],
    ['ignores a statement', 'I’ll take your temperature.', []],
    [
      'answers the question after a statement',
      'We will treat the cough, but do you smoke?',
      ['smoking'],
    ],
    ['joins examples to their question', 'Anything in the family? Like diabetes?', ['family']],
    ['matches nothing in an unknown word', 'xyz', []],
    ['matches nothing in an empty message', '', []],
  ])('%s', (_, question, expectedIds) => {
    expect(matchQuestion(question)).toEqual(expectedIds);
  });

  it('accepts any text as a keyword and as a question', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(textArbitrary, textArbitrary, (keyword, question) => {
        const topicIds = matchHistoryTopics(question, buildIndex('fr', { topic: [keyword] }));

        expect([[], ['topic']]).toContainEqual(topicIds);
      }),
    );
  });
});

describe('indexNextSlice', () => {
  it('reports that no slice remains after the last one', () => {
    const topicIndex = buildIndex();

    const results = Array.from({ length: 100 }, () => indexNextSlice(topicIndex));

    expect([results.at(0), results.at(-1)]).toEqual([true, false]);
  });

  it('leaves the remaining keywords to the first match', () => {
    const topicIndex = buildIndex();

    indexNextSlice(topicIndex);

    expect(matchHistoryTopics('How is your father?', topicIndex)).toEqual(['family']);
  });
});
