import { findBaseText } from './noteEdits';

const texts = { previousText: 'Wells', storedText: 'PERC rule' };

it('attributes a late keystroke to the previous text', () => {
  expect(findBaseText({ ...texts, editedText: 'Wells s' })).toBe('Wells');
});

it('attributes a change inside the pulled text to that text', () => {
  expect(findBaseText({ ...texts, editedText: 'PERC score' })).toBe('PERC rule');
});

it('attributes the removal of a pulled addition to the pulled text', () => {
  const edit = { previousText: 'Wells', storedText: 'Wells score', editedText: 'Wells' };

  expect(findBaseText(edit)).toBe('Wells score');
});
