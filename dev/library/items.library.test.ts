import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

interface Option {
  en: string;
  fr: string;
  correct?: boolean;
}

function readOptionLists(kind: string, field: string): Option[][] {
  const directory = path.join(__dirname, '../../server/seed_content', kind);
  return readdirSync(directory)
    .flatMap((fileName) => parse(readFileSync(path.join(directory, fileName), 'utf8')))
    .map((item) => item[field]);
}

const hasOneAnswer = (options: Option[]) => options.filter(({ correct }) => correct).length === 1;
const getShare = (lists: Option[][], predicate: (options: Option[]) => unknown) =>
  lists.filter(predicate).length / lists.length;

const questions = readOptionLists('questions', 'options');

it('gives at least a third of the questions several answers', () => {
  expect(getShare(questions, hasOneAnswer)).toBeLessThanOrEqual(2 / 3);
});

describe.each([
  ['vignettes', readOptionLists('vignettes', 'choices')],
  ['single-answer questions', questions.filter(hasOneAnswer)],
])('among %s', (_, optionLists) => {
  it.each(['en', 'fr'] as const)(
    'the longest option in %s is correct under 35%% of the time',
    (language) => {
      const isLongestCorrect = (options: Option[]) => {
        const answerLength = options.find(({ correct }) => correct)![language].length;
        return options.every((option) => option[language].length <= answerLength);
      };

      expect(getShare(optionLists, isLongestCorrect)).toBeLessThan(0.35);
    },
  );

  it.each([0, 1, 2, 3])('the option at index %i is correct under 35%% of the time', (index) => {
    expect(getShare(optionLists, (options) => options[index]?.correct)).toBeLessThan(0.35);
  });
});
