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
    surgery: ['surgery|*ectomy'],
    contraception: ['vasectomy'],
    allergies: ['allergy'],
    aggravation: ['worse'],
    relief: ['better'],
    sleep: ['sleep'],
    palpitations: ['heart racing'],
    heartDisease: ['heart trouble'],
    concerns: ['~anything-else|tell-me-more'],
  },
  fr: {
    location: ['où'],
    headache: ['céphalée'],
    swelling: ['œdème'],
    exertion: ['à-l’effort'],
    smoking: ['fumez'],
    cough: ['toux|toussez'],
    surgery: ['opéré|*ectomie'],
    allergies: ['allergie'],
    aggravation: ['aggrave'],
    legPain: ['jambe @douleur'],
    family: ['!famille'],
    concerns: ['~autre-chose'],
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
    ['matches an unknown word by its suffix', 'Any nephrectomy?', ['surgery']],
    ['prefers a listed word to a suffix', 'Any vasectomy?', ['contraception']],
    ['joins terms that are five words apart', 'chest one two three four five pain', ['chestPain']],
    [
      'does not join terms that are six words apart',
      'leg one two three four five six swelling',
      [],
    ],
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
    [
      'does not join list items that each have a subject',
      'Any trouble sleeping or a racing heart?',
      ['sleep', 'palpitations'],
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
    [
      'prefers a fallback question to a preamble',
      'You mentioned a cough. Anything else?',
      ['concerns'],
    ],
    [
      'applies "tell me more" to its preamble',
      'You mentioned a cough, can you tell me more?',
      ['cough'],
    ],
    ['ignores a recap in the same sentence', 'So you have a cough, do you smoke?', ['smoking']],
    ['ignores a prohibition', 'Do not smoke tonight.', []],
    ['ignores reassurance', 'The fever should settle soon.', []],
    ['ignores a running commentary', 'I’m checking your temperature.', []],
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

describe('French messages', () => {
  it.each([
    ['prefers a fallback question to a recap', 'Donc vous toussez. Autre chose ?', ['concerns']],
    ['ignores reassurance', 'La toux va disparaître.', []],
    ['does not take "du mal à" for pain', 'Avez-vous du mal à plier la jambe ?', []],
    [
      'splits two unpunctuated questions',
      'est-ce que vous fumez est-ce que vous avez de la famille',
      ['smoking', 'family'],
    ],
  ])('%s', (_, question, expectedIds) => {
    expect(matchQuestion(question, 'fr')).toEqual(expectedIds);
  });
});

describe('incidental passages', () => {
  it.each([
    ['a circumstance', 'en', 'Do you cough when you smoke or sleep?', ['cough']],
    ['a leading circumstance', 'en', 'When you smoke, do you cough?', ['cough']],
    ['an object', 'en', 'Any surgery for the cough?', ['surgery']],
    ['a time frame', 'en', 'Any fever since the surgery?', ['fever']],
    [
      'triggers after a verb',
      'en',
      'Is it worse with coughing, smoking or sleep?',
      ['aggravation'],
    ],
    ['triggers before a verb', 'en', 'Does smoking or coughing make it worse?', ['aggravation']],
    ['suggested answers', 'en', 'What makes it worse? Smoking? Coughing?', ['aggravation']],
    ['examples of an answer', 'en', 'Any allergies, such as to smoke?', ['allergies']],
    ['a gloss in parentheses', 'en', 'Any surgery (even for diabetes)?', ['surgery']],
    ['a circumstance', 'fr', 'Toussez-vous quand vous fumez ?', ['cough']],
    ['a reason', 'fr', 'Opéré à cause de la toux ?', ['surgery']],
    ['triggers after a verb', 'fr', 'Est-ce aggravé par la toux ou à l’effort ?', ['aggravation']],
    ['triggers before a verb', 'fr', 'Est-ce que la toux aggrave la douleur ?', ['aggravation']],
    ['suggested answers', 'fr', 'Qu’est-ce qui l’aggrave ? La toux ?', ['aggravation']],
    ['examples of an answer', 'fr', 'Une allergie, par exemple un œdème ?', ['allergies']],
    ['a gloss in parentheses', 'fr', 'Une allergie (toux, œdème) ?', ['allergies']],
  ])('ignores %s in %s', (_, language, question, expectedIds) => {
    expect(matchQuestion(question, language)).toEqual(expectedIds);
  });

  it.each([
    ['a passage that holds the only topic', 'Any problem when you sleep?', ['sleep']],
    ['a keyword that reaches into a passage', 'Any blood when you cough?', ['hemoptysis']],
    ['the list item after a passage', 'Any fever after surgery or a cough?', ['fever', 'cough']],
    ['examples of a symptom', 'Any fever or other symptoms, such as a cough?', ['fever', 'cough']],
    ['symptoms in parentheses', 'Any fever or other symptoms (cough)?', ['fever', 'cough']],
    ['an indirect question', 'Describe the cough and when it started', ['cough', 'onset']],
  ])('answers %s', (_, question, expectedIds) => {
    expect(matchQuestion(question)).toEqual(expectedIds);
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
