import type { Keyword, KeywordIndex, Term } from './keywordIndex';
import type { Span } from './locatePhrases';
import type { Multimap } from './multimap';

// The number of tokens allowed between two terms of a keyword. Adjacent words of two clauses are
// separate list items: "chest pain or leg swelling" does not ask about leg pain.
const GAP_IN_CLAUSE = { min: 0, max: 5 };
const GAP_ACROSS_CLAUSES = { min: 1, max: 4 };

export interface Match {
  keyword: Keyword;
  /** The indexes of the matched tokens in their segment, in the order of the keyword's terms. */
  tokenIndexes: number[];
  /** The number of tokens between the keyword's first term and its other terms. */
  gapLength: number;
  /** The distinct indexes of the clauses that hold the matched terms. */
  clauseIndexes: number[];
  /** True if every matched term starts in an incidental passage. */
  isIncidental: boolean;
}

export function findMatches(spans: Multimap<Span>, index: KeywordIndex): Match[] {
  const matches: Match[] = [];
  spans.forEach((anchors, alternative) => {
    index.keywordsByAlternative.get(alternative)?.forEach((keyword) => {
      if (!isApplicable(keyword, spans)) return;
      for (const anchor of anchors) {
        const match = matchKeyword(keyword, anchor, spans);
        if (match) matches.push(match);
      }
    });
  });
  return matches;
}

export function sharesToken(first: Match, second: Match): boolean {
  return first.tokenIndexes.some((index) => second.tokenIndexes.includes(index));
}

function isApplicable(keyword: Keyword, spans: Multimap<Span>): boolean {
  const isPresent = (term: Term): boolean => term.some((alternative) => spans.has(alternative));
  return (
    keyword.terms.every(isPresent) &&
    keyword.requiredContext.every(isPresent) &&
    !keyword.excludedContext.some(isPresent)
  );
}

/** Completes `anchor`, an occurrence of the first term, with the nearest one of each other term. */
function matchKeyword(keyword: Keyword, anchor: Span, spans: Multimap<Span>): Match | null {
  const matchedSpans = [anchor];
  let gapLength = 0;
  for (const term of keyword.terms.slice(1)) {
    const [nearestSpan] = term
      .flatMap((alternative) => spans.get(alternative) ?? [])
      .filter((span) => canJoin(span, matchedSpans))
      .sort((first, second) => measureGap(anchor, first) - measureGap(anchor, second));
    if (!nearestSpan) return null;
    matchedSpans.push(nearestSpan);
    gapLength += measureGap(anchor, nearestSpan);
  }
  return {
    keyword,
    tokenIndexes: matchedSpans.flatMap(listTokenIndexes),
    gapLength,
    clauseIndexes: [...new Set(matchedSpans.map((span) => span.clauseIndex))],
    isIncidental: matchedSpans.every((span) => span.isIncidental),
  };
}

function canJoin(span: Span, matchedSpans: readonly Span[]): boolean {
  return matchedSpans.every((other) => {
    const { min, max } =
      span.clauseIndex === other.clauseIndex ? GAP_IN_CLAUSE : GAP_ACROSS_CLAUSES;
    const gapLength = measureGap(span, other);
    return gapLength >= min && gapLength <= max;
  });
}

/** Returns the number of tokens between two spans, negative if they overlap. */
function measureGap(first: Span, second: Span): number {
  return Math.max(first.start - second.end, second.start - first.end) - 1;
}

function listTokenIndexes({ start, end }: Span): number[] {
  return Array.from({ length: end - start + 1 }, (_, offset) => start + offset);
}
