import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';

import type { HistoryTopic, Language } from '../../src/schemas/api';

const TOPICS_DIRECTORY = 'server/seed_content/history_topics';

interface LibraryTopic {
  id: string;
  label: Record<Language, string>;
  keywords: Record<Language, string[]>;
}

/** Reads the starter library's topics from their YAML files, in the shape that the API serves. */
export function readHistoryTopics(language: Language): HistoryTopic[] {
  return readdirSync(TOPICS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .flatMap((fileName): LibraryTopic[] =>
      parse(readFileSync(path.join(TOPICS_DIRECTORY, fileName), 'utf8')),
    )
    .map(({ id, label, keywords }) => ({
      id,
      label: label[language],
      keywords: keywords[language],
    }));
}
