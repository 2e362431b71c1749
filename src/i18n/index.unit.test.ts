import { createI18n } from '.';
import { en } from './en';
import { translateError } from './errorMessages';
import { createFormatters } from './formatters';
import { fr } from './fr';

function flattenStrings(area, prefix = '') {
  return Object.entries(area).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(area) {
  return Object.fromEntries(
    flattenStrings(area).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

describe('translations', () => {
  it('uses the same placeholders in both languages', () => {
    expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no breaking space before punctuation and no straight apostrophe in French', () => {
    expect(flattenStrings(fr).filter(([, text]) => / [:;?!»]|« |'/.test(text))).toEqual([]);
  });

  it('never shows the text of an unexpected exception', () => {
    const message = translateError(createI18n('en').t, new TypeError('x is undefined'));

    expect(message).toBe('Something went wrong. Please try again.');
  });
});

describe('French formatters', () => {
  const formatters = createFormatters(createI18n('fr'));

  it('writes a decimal comma', () => {
    expect(formatters.formatNumber(37.6, 1)).toBe('37,6');
  });

  it.each([
    ['2027-01-09T00:05', 'Aujourd’hui, 00:05'],
    ['2027-01-08T23:55', 'Hier, 23:55'],
    ['2027-01-07T23:55', '7 janv. 2027'],
  ])('names the local calendar day of %s', (timestamp, expectedText) => {
    expect(formatters.formatRelativeTime(timestamp, new Date('2027-01-09T00:10'))).toBe(
      expectedText,
    );
  });
});
