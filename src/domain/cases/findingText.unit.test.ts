import { parseFinding } from './findingText';

it('marks the text between double asterisks as abnormal', () => {
  expect(parseFinding('Troponin: **48 ng/L** (normal < 14)')).toEqual([
    [
      { text: 'Troponin: ', isAbnormal: false },
      { text: '48 ng/L', isAbnormal: true },
      { text: ' (normal < 14)', isAbnormal: false },
    ],
  ]);
});

it('gives one line per finding and drops blank lines', () => {
  expect(parseFinding('**Pale**\r\n\r\nNo rash')).toEqual([
    [{ text: 'Pale', isAbnormal: true }],
    [{ text: 'No rash', isAbnormal: false }],
  ]);
});

it('keeps an unpaired marker as text', () => {
  expect(parseFinding('Grade **2')).toEqual([[{ text: 'Grade **2', isAbnormal: false }]]);
});
