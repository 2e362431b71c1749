import { normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['letter case and accents', 'Céphalée', 'cephalee'],
    ['decomposed accents', 'fie\u0300vre', 'fievre'],
    ['ligatures', 'Œdème, mélæna', 'oedeme, melaena'],
    ['curly apostrophes', 'à l’effort', "a l'effort"],
    ['no-break spaces', 'mal\u202f?', 'mal ?'],
  ])('folds %s', (_, text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });
});
