import { buildTopicIndex, matchHistoryTopics } from '../../src/domain/history';
import { createLexicon } from '../../src/domain/history/lexicon';
import { readHistoryTopics } from './historyTopics';
import { readTopicQuestions } from './topicQuestions';

describe.each(['en', 'fr'])('history topics in %s', (language) => {
  const topics = readHistoryTopics(language);
  const keywords = topics.flatMap((topic) => topic.keywords);
  const questions = readTopicQuestions(language);
  const topicIndex = buildTopicIndex(topics, language);

  it('lists no keyword twice', () => {
    expect(keywords.filter((keyword, index) => keywords.indexOf(keyword) !== index)).toEqual([]);
  });

  it('uses only word classes that exist', () => {
    const { wordClasses } = createLexicon(language).rules;

    const classNames = keywords.join(' ').match(/(?<=@)[^\s|]+/g);

    expect(classNames.filter((className) => !(className in wordClasses))).toEqual([]);
  });

  it('has a regression question for every topic', () => {
    const askedIds = new Set(questions.flatMap(({ topicIds }) => topicIds));

    expect(topics.map(({ id }) => id).filter((id) => !askedIds.has(id))).toEqual([]);
  });

  it.each(questions)('matches $question to $topicIds', ({ question, topicIds }) => {
    expect(matchHistoryTopics(question, topicIndex)).toEqual(topicIds);
  });
});
