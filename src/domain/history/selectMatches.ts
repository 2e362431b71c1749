import { type Match, sharesToken } from './findMatches';

export interface SegmentMatches {
  matches: readonly Match[];
  isPreamble: boolean;
}

/** Returns the matches of the message's questions, else those of its preamble, in message order. */
export function selectMatches(segments: readonly SegmentMatches[]): Match[] {
  const questionMatches = selectInSegments(segments.filter(({ isPreamble }) => !isPreamble));
  return questionMatches.length > 0 ? questionMatches : selectInSegments(segments);
}

/** If only fallbacks match, returns the most specific one of the last segment that has any. */
function selectInSegments(segments: readonly SegmentMatches[]): Match[] {
  const selected = segments.flatMap(selectInSegment);
  if (selected.length > 0) return selected;

  return segments
    .flatMap(({ matches }) => sortBySpecificity(dropIncidental(matches)).slice(0, 1))
    .slice(-1);
}

/** Keeps each match that does not conflict with a more specific one. */
function selectInSegment({ matches }: SegmentMatches): Match[] {
  const candidates = dropIncidental(matches.filter(({ keyword }) => !keyword.isFallback));
  const selected: Match[] = [];
  for (const match of sortBySpecificity(candidates)) {
    if (!joinsSeparateItems(match, candidates) && !hasConflict(match, selected)) {
      selected.push(match);
    }
  }
  const dominant = selected.filter(({ keyword }) => keyword.isDominant);
  return (dominant.length > 0 ? dominant : selected).sort(compareByPosition);
}

/** Incidental matches count only when there is no other: "any trouble when you swallow?" */
function dropIncidental(matches: readonly Match[]): readonly Match[] {
  const mainMatches = matches.filter(({ isIncidental }) => !isIncidental);
  return mainMatches.length > 0 ? mainMatches : matches;
}

/** True if each clause of `match` has another subject: "trouble sleeping or a racing heart". */
function joinsSeparateItems(match: Match, candidates: readonly Match[]): boolean {
  const hasOtherSubject = (clauseIndex: number): boolean =>
    candidates.some(
      (other) =>
        other.keyword.ownerId !== match.keyword.ownerId &&
        other.clauseIndexes.every((index) => index === clauseIndex) &&
        other.tokenIndexes.some((index) => !match.tokenIndexes.includes(index)),
    );
  return crossesClauses(match) && match.clauseIndexes.every(hasOtherSubject);
}

/** Two topics may share a word only across a list, as in "blood in the urine or stool". */
function hasConflict(match: Match, selected: readonly Match[]): boolean {
  const overlappingMatches = selected.filter(
    (other) => other.keyword.ownerId !== match.keyword.ownerId && sharesToken(match, other),
  );
  return (
    overlappingMatches.some((other) => !crossesClauses(other) && !crossesClauses(match)) ||
    match.tokenIndexes.every((index) =>
      selected.some((other) => other.tokenIndexes.includes(index)),
    )
  );
}

function crossesClauses({ clauseIndexes }: Match): boolean {
  return clauseIndexes.length > 1;
}

function sortBySpecificity(matches: readonly Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      second.tokenIndexes.length - first.tokenIndexes.length ||
      first.clauseIndexes.length - second.clauseIndexes.length ||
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
