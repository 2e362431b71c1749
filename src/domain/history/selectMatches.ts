import type { Match } from './findMatches';

export interface SegmentMatches {
  matches: readonly Match[];
  isPreamble: boolean;
}

/**
 * Returns the matches that the message asks about, in message order: those of its questions,
 * else those of its preamble, else the single most specific fallback.
 */
export function selectMatches(segments: readonly SegmentMatches[]): Match[] {
  const questionMatches = segments.filter(({ isPreamble }) => !isPreamble).flatMap(selectInSegment);
  if (questionMatches.length > 0) return questionMatches;

  const preambleMatches = segments.filter(({ isPreamble }) => isPreamble).flatMap(selectInSegment);
  if (preambleMatches.length > 0) return preambleMatches;

  return segments.flatMap(({ matches }) => sortBySpecificity(matches).slice(0, 1)).slice(-1);
}

/** Keeps each match that explains a word which no more specific match explains. */
function selectInSegment({ matches }: SegmentMatches): Match[] {
  const explainedIndexes = new Set<number>();
  const selected: Match[] = [];
  for (const match of sortBySpecificity(matches.filter(({ keyword }) => !keyword.isFallback))) {
    if (match.tokenIndexes.every((index) => explainedIndexes.has(index))) continue;
    match.tokenIndexes.forEach((index) => explainedIndexes.add(index));
    selected.push(match);
  }
  const dominant = selected.filter(({ keyword }) => keyword.isDominant);
  return (dominant.length > 0 ? dominant : selected).sort(compareByPosition);
}

function sortBySpecificity(matches: readonly Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      second.tokenIndexes.length - first.tokenIndexes.length ||
      Number(first.crossesClauses) - Number(second.crossesClauses) ||
      second.keyword.requiredContext.length - first.keyword.requiredContext.length ||
      first.gapLength - second.gapLength ||
      compareByPosition(first, second) ||
      compareByOwner(first, second),
  );
}

function compareByPosition(first: Match, second: Match): number {
  return (
    Math.min(...first.tokenIndexes) - Math.min(...second.tokenIndexes) ||
    Math.max(...first.tokenIndexes) - Math.max(...second.tokenIndexes)
  );
}

/** Makes the result independent of the order in which topics were indexed. */
function compareByOwner({ keyword: first }: Match, { keyword: second }: Match): number {
  return Number(first.ownerId > second.ownerId) - Number(first.ownerId < second.ownerId);
}
