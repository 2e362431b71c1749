import type { PassageRule } from './languages/languageRules';
import { type Lexicon, stemWord, WORD_PATTERN } from './lexicon';
import { resolveStem, type Vocabulary } from './vocabulary';

export interface Token {
  stem: string;
  isStopWord: boolean;
  /** Clauses are separated by punctuation and by "and" or "or". */
  clauseIndex: number;
  /** True in a passage that only qualifies the question: "when you cough", "since the fall". */
  isIncidental: boolean;
}

export function tokenizeText(
  canonicalText: string,
  vocabularies: readonly Vocabulary[],
  lexicon: Lexicon,
): Token[] {
  const { clauseBoundary, incidentalPassages } = lexicon.rules;
  const boundaries = [...canonicalText.matchAll(clauseBoundary)];
  const passages = incidentalPassages.flatMap((rule) => findPassages(canonicalText, rule));
  return [...canonicalText.matchAll(WORD_PATTERN)].map(({ 0: word, index: offset }) => {
    const isStopWord = lexicon.stopWords.has(word);
    return {
      stem: isStopWord ? stemWord(word, lexicon) : resolveStem(word, vocabularies, lexicon),
      isStopWord,
      clauseIndex: boundaries.filter(({ index }) => index <= offset).length,
      isIncidental: passages.some(({ start, end }) => start <= offset && offset < end),
    };
  });
}

/** Returns character offsets in `text`. `end` is exclusive. */
function findPassages(text: string, rule: PassageRule): { start: number; end: number }[] {
  return [...text.matchAll(rule.opening)].map(({ 0: opening, index: start }) => {
    const bodyOffset = start + opening.length;
    const bodyLength = text.slice(bodyOffset).search(rule.terminator);
    return { start, end: bodyLength === -1 ? text.length : bodyOffset + bodyLength };
  });
}
