import { normalizeText } from '../text';
import { canonicalizeText, extractWords, type Lexicon, splitOnWhitespace } from './lexicon';
import { appendValue, type Multimap } from './multimap';
import { createVocabulary, registerSuffix, registerWord, type Vocabulary } from './vocabulary';

/** Alternatives, each a class (`@pain`), a suffix (`*ectomy`) or stems joined by spaces. */
export type Term = readonly string[];

/** A parsed keyword. docs/history-matching.md describes the notation. */
export interface Keyword {
  /** The id of the topic or case option that lists the keyword. */
  ownerId: string;
  isFallback: boolean;
  isDominant: boolean;
  terms: readonly Term[];
  requiredContext: readonly Term[];
  excludedContext: readonly Term[];
}

export interface KeywordIndex {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  /** Each keyword is listed under every alternative of its first term. */
  keywordsByAlternative: Multimap<Keyword>;
  classNamesByPhrase: Multimap<string>;
  keywordSources: Set<string>;
}

export function createKeywordIndex(lexicon: Lexicon): KeywordIndex {
  return {
    lexicon,
    vocabulary: createVocabulary(),
    keywordsByAlternative: new Map(),
    classNamesByPhrase: new Map(),
    keywordSources: new Set(),
  };
}

export function addWordClass(index: KeywordIndex, className: string, members: string): void {
  for (const phrase of parseAlternatives(splitOnWhitespace(members), index)) {
    appendValue(index.classNamesByPhrase, phrase, `@${className}`);
  }
}

/** Parses and indexes `source`. A keyword that several owners list belongs to the first. */
export function addKeyword(index: KeywordIndex, ownerId: string, source: string): void {
  if (index.keywordSources.has(source)) return;
  index.keywordSources.add(source);

  const termSources = splitOnWhitespace(source.replace(/^[~!]/, ''));
  const parseTerms = (pattern: RegExp): Term[] =>
    termSources
      .filter((termSource) => pattern.test(termSource))
      .map((termSource) => parseAlternatives(termSource.replace(/^[+-]/, '').split('|'), index))
      .filter((term) => term.length > 0);
  const keyword: Keyword = {
    ownerId,
    isFallback: source.startsWith('~'),
    isDominant: source.startsWith('!'),
    terms: parseTerms(/^[^+-]/),
    requiredContext: parseTerms(/^\+/),
    excludedContext: parseTerms(/^-/),
  };
  for (const alternative of keyword.terms[0] ?? []) {
    appendValue(index.keywordsByAlternative, alternative, keyword);
  }
}

function parseAlternatives(sources: readonly string[], index: KeywordIndex): Term {
  const alternatives = sources.map((source) => {
    if (source.startsWith('@')) return source;
    if (source.startsWith('*'))
      return registerSuffix(normalizeText(source.slice(1)), index.vocabulary);
    return parsePhrase(source, index);
  });
  return [...new Set(alternatives)].filter((alternative) => alternative !== '');
}

/** Drops stop words, except from a phrase that starts or ends with one: "so-far" is not "far". */
function parsePhrase(source: string, { lexicon, vocabulary }: KeywordIndex): string {
  const words = extractWords(canonicalizeText(source, lexicon));
  const contentWords = words.filter((word) => !lexicon.stopWords.has(word));
  if (contentWords.length === 0) return '';

  const isLiteral = words[0] !== contentWords[0] || words.at(-1) !== contentWords.at(-1);
  return (isLiteral ? words : contentWords)
    .map((word) => registerWord(word, vocabulary, lexicon))
    .join(' ');
}
