import type { HistoryTopic, Language } from '../../schemas/api';
import { addKeyword, addWordClass, createKeywordIndex, type KeywordIndex } from './keywordIndex';
import { createLexicon } from './lexicon';

const TASKS_PER_SLICE = 10;

export interface TopicIndex {
  keywordIndex: KeywordIndex;
  /** One task for each word class and keyword that is not yet in `keywordIndex`. */
  pendingTasks: (() => void)[];
}

/**
 * Returns at once, with no keyword parsed. `indexNextSlice` does that work in idle time, and the
 * first match completes whatever remains.
 */
export function buildTopicIndex(topics: readonly HistoryTopic[], language: Language): TopicIndex {
  const keywordIndex = createKeywordIndex(createLexicon(language));
  const wordClassTasks = Object.entries(keywordIndex.lexicon.rules.wordClasses).map(
    ([className, members]) =>
      () =>
        addWordClass(keywordIndex, className, members),
  );
  const keywordTasks = topics.flatMap(({ id, keywords }) =>
    keywords.map((source) => () => addKeyword(keywordIndex, id, source)),
  );
  return { keywordIndex, pendingTasks: [...wordClassTasks, ...keywordTasks] };
}

/** Does less than one frame of indexing. Returns true while another slice remains. */
export function indexNextSlice({ pendingTasks }: TopicIndex): boolean {
  for (const runTask of pendingTasks.splice(0, TASKS_PER_SLICE)) runTask();
  return pendingTasks.length > 0;
}

export function completeIndex({ keywordIndex, pendingTasks }: TopicIndex): KeywordIndex {
  for (const runTask of pendingTasks.splice(0)) runTask();
  return keywordIndex;
}
