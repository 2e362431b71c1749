import { distance } from 'fastest-levenshtein';

import { type Lexicon, stemWord } from './lexicon';
import { appendValue, type Multimap } from './multimap';

const MIN_LENGTH_FOR_CORRECTION = 4;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_ERRORS = 9;
const MIN_LENGTH_BEFORE_SUFFIX = 3;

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

/** Adds a word ending to `vocabulary` and returns the stem of the unknown words that have it. */
export function registerSuffix(suffix: string, vocabulary: Vocabulary): string {
  const stem = `*${suffix}`;
  vocabulary.stems.add(stem);
  return stem;
}

/**
 * Returns the stem of `word`. An unknown word takes the stem of the keyword that it misspells, or
 * of a registered suffix.
 */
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
  const findCorrectedStem = (isClose: typeof hasOneError): string | undefined => {
    const correction = candidates.find((candidate) =>
      spellings.some((spelling) => isClose(spelling, candidate)),
    );
    return correction && stemWord(correction, lexicon);
  };
  return (
    findCorrectedStem(hasOneError) ??
    findSuffixStem(word, vocabularies) ??
    findCorrectedStem(hasTwoErrors) ??
    stem
  );
}

/** Returns the stem of the longest registered suffix of `word` or of its singular. */
function findSuffixStem(word: string, vocabularies: readonly Vocabulary[]): string | undefined {
  return Array.from(word, (_, offset) => `*${word.slice(offset)}`)
    .slice(MIN_LENGTH_BEFORE_SUFFIX)
    .flatMap((stem) => [stem, removePlural(stem)])
    .find((stem) => vocabularies.some(({ stems }) => stems.has(stem)));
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
