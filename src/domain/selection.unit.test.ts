import { toggleSelection } from './selection';

it('replaces a single choice', () => {
  expect(toggleSelection([0], 1, { isSingle: true })).toEqual([1]);
});

it('adds to a multiple choice', () => {
  expect(toggleSelection([0], 1, { isSingle: false })).toEqual([0, 1]);
});

it('removes a choice that is tapped again', () => {
  expect(toggleSelection([0, 1], 0, { isSingle: false })).toEqual([1]);
});
