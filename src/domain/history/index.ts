export { matchHistoryOptions, matchHistoryTopics } from './matchHistory';
export { buildTopicIndex, indexNextSlice, type TopicIndex } from './topicIndex';
