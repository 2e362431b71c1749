import { type Match, sharesToken } from './findMatches';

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

/** Keeps each match that does not conflict with a more specific one. */
function selectInSegment({ matches }: SegmentMatches): Match[] {
  const selected: Match[] = [];
  for (const match of sortBySpecificity(matches.filter(({ keyword }) => !keyword.isFallback))) {
    if (!hasConflict(match, selected)) selected.push(match);
  }
  const dominant = selected.filter(({ keyword }) => keyword.isDominant);
  return (dominant.length > 0 ? dominant : selected).sort(compareByPosition);
}

/** Two topics may share a word only across a list, as in "blood in the urine or stool". */
function hasConflict(match: Match, selected: readonly Match[]): boolean {
  const rivals = selected.filter(
    (other) => other.keyword.ownerId !== match.keyword.ownerId && sharesToken(match, other),
  );
  return (
    rivals.some((rival) => !rival.crossesClauses && !match.crossesClauses) ||
    match.tokenIndexes.every((index) =>
      selected.some((other) => other.tokenIndexes.includes(index)),
    )
  );
}

function sortBySpecificity(matches: readonly Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      second.tokenIndexes.length - first.tokenIndexes.length ||
      Number(first.crossesClauses) - Number(second.crossesClauses) ||
      second.keyword.requiredContext.length - first.keyword.requiredContext.length ||
      Number(second.keyword.isDominant) - Number(first.keyword.isDominant) ||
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
