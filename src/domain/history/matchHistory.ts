import type { CaseOption } from '../../schemas/api';
import { findMatches, type Match, sharesToken } from './findMatches';
import { addKeyword, createKeywordIndex } from './keywordIndex';
import { locatePhrases } from './locatePhrases';
import { selectMatches } from './selectMatches';
import { splitMessage } from './splitMessage';
import { tokenizeText } from './tokenize';
import { completeIndex, type TopicIndex } from './topicIndex';

const MAX_REPLY_COUNT = 3;

/** One thing that a question asks about. */
interface Subject {
  match: Match;
  /** The matches of the case's own keywords that share a word with `match`. */
  optionMatches: Match[];
}

/** Returns the ids of the history `options` that answer `question`, in question order. */
export function matchHistoryOptions(
  question: string,
  options: readonly CaseOption[],
  topicIndex: TopicIndex,
): string[] {
  const subjects = findSubjects(question, options, topicIndex);
  return limitReplies(subjects.flatMap((subject) => findOptionId(subject, options) ?? []));
}

/** Returns the ids of the topics that `question` asks about, in question order. */
export function matchHistoryTopics(question: string, topicIndex: TopicIndex): string[] {
  const subjects = findSubjects(question, [], topicIndex);
  return limitReplies(subjects.map(({ match }) => match.keyword.ownerId));
}

function findSubjects(
  question: string,
  options: readonly CaseOption[],
  topicIndex: TopicIndex,
): Subject[] {
  const topicKeywords = completeIndex(topicIndex);
  const { lexicon, classNamesByPhrase } = topicKeywords;
  const optionKeywords = createKeywordIndex(lexicon);
  for (const { id, keywords } of options) {
    for (const source of keywords) addKeyword(optionKeywords, id, source);
  }

  const vocabularies = [optionKeywords.vocabulary, topicKeywords.vocabulary];
  const segments = splitMessage(question, lexicon).map((segment) => {
    const spans = locatePhrases(
      tokenizeText(segment.text, vocabularies, lexicon),
      classNamesByPhrase,
    );
    const optionMatches = findMatches(spans, optionKeywords);
    const matches = [...optionMatches, ...findMatches(spans, topicKeywords)];
    return { isPreamble: segment.isPreamble, optionMatches, matches };
  });

  return selectMatches(segments).map((match) => ({
    match,
    optionMatches: segments
      .filter(({ matches }) => matches.includes(match))
      .flatMap(({ optionMatches }) => optionMatches)
      .filter((optionMatch) => sharesToken(match, optionMatch)),
  }));
}

/**
 * An option's own keyword wins over a topic that matches the same words. If it matches only some
 * of them, it answers only when the case has no item for that topic.
 */
function findOptionId(
  { match, optionMatches }: Subject,
  options: readonly CaseOption[],
): string | undefined {
  const fullMatch = optionMatches.find(({ tokenIndexes }) =>
    match.tokenIndexes.every((index) => tokenIndexes.includes(index)),
  );
  const topicOption = options.find(({ topicId }) => topicId === match.keyword.ownerId);
  const [partialMatch] = match.tokenIndexes.flatMap((index) =>
    optionMatches.filter(({ tokenIndexes }) => tokenIndexes.includes(index)),
  );
  return fullMatch?.keyword.ownerId ?? topicOption?.id ?? partialMatch?.keyword.ownerId;
}

function limitReplies(ids: readonly string[]): string[] {
  return [...new Set(ids)].slice(0, MAX_REPLY_COUNT);
}
