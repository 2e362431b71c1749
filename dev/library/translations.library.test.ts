import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDocument, visit } from 'yaml';

const LIBRARY_DIRECTORY = path.join(__dirname, '../../server/seed_content');

const fileNames = readdirSync(LIBRARY_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (fileName) => fileName.endsWith('.yaml'),
);

it.each(fileNames)('%s has every text in both languages', (fileName) => {
  const untranslatedTexts: unknown[] = [];

  visit(parseDocument(readFileSync(path.join(LIBRARY_DIRECTORY, fileName), 'utf8')), {
    Map(_, mapping) {
      const texts = [mapping.get('en'), mapping.get('fr')].filter(
        (text) => typeof text === 'string',
      );
      if (texts.length === 1) untranslatedTexts.push(...texts);
    },
  });

  expect(untranslatedTexts).toEqual([]);
});
