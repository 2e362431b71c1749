import { useEffect, useMemo } from 'react';

import { buildTopicIndex, indexNextSlice } from '../domain/history';
import type { TopicIndex } from '../domain/history';
import type { Language } from '../schemas/api';
import { useContentList } from './useContentList';

export interface TopicIndexResult {
  /** Null until the topics are read from the cache or downloaded. */
  topicIndex: TopicIndex | null;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Indexes the history topics in short slices, so that rendering and input stay responsive. */
export function useTopicIndex(language: Language): TopicIndexResult {
  const { items, status, refreshContent } = useContentList('historyTopics', language);
  const topicIndex = useMemo(
    () => (status === 'ready' ? buildTopicIndex(items, language) : null),
    [items, language, status],
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleSlice(): void {
      timer = setTimeout(() => {
        if (topicIndex && indexNextSlice(topicIndex)) scheduleSlice();
      });
    }
    scheduleSlice();
    return () => clearTimeout(timer);
  }, [topicIndex]);

  return {
    topicIndex,
    hasFailed: status === 'offline' || status === 'error',
    retryLoading: refreshContent,
  };
}
