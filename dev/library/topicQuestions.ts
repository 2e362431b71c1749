import { readFileSync } from 'node:fs';

import type { Language } from '../../src/schemas/api';

export interface TopicQuestion {
  question: string;
  topicIds: string[];
}

/** Reads the model-written regression set: a question, a tab, then its topic ids in order. */
export function readTopicQuestions(language: Language): TopicQuestion[] {
  return readFileSync(`dev/library/topicQuestions.${language}.tsv`, 'utf8')
    .split('\n')
    .filter((line) => line !== '')
    .map((line) => {
      const [question = '', topicIds = ''] = line.split('\t');
      return { question, topicIds: topicIds.match(/\S+/g) ?? [] };
    });
}
