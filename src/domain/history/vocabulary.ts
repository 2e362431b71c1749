import { distance } from 'fastest-levenshtein';

import { type Lexicon, stemWord } from './lexicon';
import { appendValue, type Multimap } from './multimap';

const MIN_LENGTH_FOR_CORRECTION = 4;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_ERRORS = 9;

/** The words that keywords use: the targets of typo correction. */
export interface Vocabulary {
  stemsByWord: Map<string, string>;
  stems: Set<string>;
  wordsByBucket: Multimap<string>;
}

export function createVocabulary(): Vocabulary {
  return { stemsByWord: new Map(), stems: new Set(), wordsByBucket: new Map() };
}

/** Adds `word` to `vocabulary` and returns its stem. */
export function registerWord(word: string, vocabulary: Vocabulary, lexicon: Lexicon): string {
  const knownStem = vocabulary.stemsByWord.get(word);
  if (knownStem !== undefined) return knownStem;

  const stem = stemWord(word, lexicon);
  vocabulary.stemsByWord.set(word, stem);
  vocabulary.stems.add(stem);
  for (const bucket of getBuckets(word)) appendValue(vocabulary.wordsByBucket, bucket, word);
  return stem;
}

/** Returns the stem of `word` or, if `word` is a misspelled keyword, the stem of that keyword. */
export function resolveStem(
  word: string,
  vocabularies: readonly Vocabulary[],
  lexicon: Lexicon,
): string {
  const stem = stemWord(word, lexicon);
  const isKnown =
    lexicon.protectedWords.has(word) ||
    lexicon.protectedWords.has(removePlural(word)) ||
    vocabularies.some(({ stems }) => stems.has(stem));
  if (isKnown || word.length < MIN_LENGTH_FOR_CORRECTION) return stem;

  const spellings = [...new Set([word, removePlural(word), stem])].filter(
    (spelling) => spelling === word || spelling.length >= MIN_LENGTH_FOR_SUBSTITUTION,
  );
  const buckets = [...new Set(spellings.flatMap(getBuckets))];
  const candidates = vocabularies.flatMap(({ wordsByBucket }) =>
    buckets.flatMap((bucket) => wordsByBucket.get(bucket) ?? []),
  );
  const findCandidate = (isClose: typeof hasOneError): string | undefined =>
    candidates.find((candidate) => spellings.some((spelling) => isClose(spelling, candidate)));
  const correction = findCandidate(hasOneError) ?? findCandidate(hasTwoErrors);
  return correction === undefined ? stem : stemWord(correction, lexicon);
}

/** A typo leaves the start or the end of a word intact, so only those words are compared. */
function getBuckets(word: string): string[] {
  return [word.slice(0, 3), `${word.charAt(0)}-${removePlural(word).slice(-2)}`];
}

function hasOneError(word: string, candidate: string): boolean {
  if (Math.abs(word.length - candidate.length) > 1) return false;
  if (candidate.length < MIN_LENGTH_FOR_CORRECTION) return false;

  const editCount = distance(word, candidate);
  if (word.length !== candidate.length) return editCount === 1;
  if (editCount === 1) return word.length >= MIN_LENGTH_FOR_SUBSTITUTION;
  // A transposition is two Levenshtein edits that keep the same letters.
  return editCount === 2 && sortLetters(word) === sortLetters(candidate);
}

function hasTwoErrors(word: string, candidate: string): boolean {
  return (
    Math.max(word.length, candidate.length) >= MIN_LENGTH_FOR_TWO_ERRORS &&
    Math.abs(word.length - candidate.length) <= 2 &&
    distance(word, candidate) <= 2
  );
}

function removePlural(word: string): string {
  return word.endsWith('s') ? word.slice(0, -1) : word;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}
