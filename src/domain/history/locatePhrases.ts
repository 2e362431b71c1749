import { appendValue, type Multimap } from './multimap';
import type { Token } from './tokenize';

const MAX_PHRASE_LENGTH = 7;

/** A run of consecutive tokens. Both indexes are inclusive and do not count stop words. */
export interface Span {
  start: number;
  end: number;
  clauseIndex: number;
  isIncidental: boolean;
}

/** Lists where each phrase of `tokens`, and each word class, occurs. */
export function locatePhrases(
  tokens: readonly Token[],
  classNamesByPhrase: Multimap<string>,
): Multimap<Span> {
  const spans: Multimap<Span> = new Map();
  let start = 0;
  tokens.forEach((firstToken, tokenIndex) => {
    const stems: string[] = [];
    const contentStems: string[] = [];
    for (const { stem, isStopWord } of tokens.slice(tokenIndex, tokenIndex + MAX_PHRASE_LENGTH)) {
      stems.push(stem);
      if (!isStopWord) contentStems.push(stem);
      if (contentStems.length === 0) continue;

      // As in a keyword, only a phrase that starts or ends with a stop word keeps its stop words.
      const phrase = (firstToken.isStopWord || isStopWord ? stems : contentStems).join(' ');
      const span = {
        start,
        end: start + contentStems.length - 1,
        clauseIndex: firstToken.clauseIndex,
        isIncidental: firstToken.isIncidental,
      };
      appendValue(spans, phrase, span);
      classNamesByPhrase.get(phrase)?.forEach((className) => appendValue(spans, className, span));
    }
    if (!firstToken.isStopWord) start += 1;
  });
  return spans;
}
