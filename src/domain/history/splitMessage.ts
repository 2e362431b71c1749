import type { LanguageRules } from './languages/languageRules';
import { canonicalizeText, extractWords, type Lexicon } from './lexicon';

const MAX_PROMPT_WORD_COUNT = 12;

/** One self-contained question or statement of a message. Keywords never span two segments. */
export interface Segment {
  text: string;
  /** True for a statement that leads up to something else: "You mentioned a cough." */
  isPreamble: boolean;
}

export function splitMessage(message: string, lexicon: Lexicon): Segment[] {
  const { rules } = lexicon;
  const text = rules.ignoredPatterns.reduce(
    (result, pattern) => result.replace(pattern, ' '),
    canonicalizeText(message, lexicon),
  );
  const sentences = text.replace(/ +/g, ' ').match(/[a-z0-9][^.?!]*[.?!]*/g) ?? [];
  const segments: Segment[] = [];
  sentences.forEach((sentence, sentenceIndex) => {
    const clauses = splitSentence(sentence, rules);
    const previousSegment = segments.at(-1);
    const isLeadIn = sentenceIndex < sentences.length - 1 && !sentence.includes('?');
    const hasQuestion = clauses.some((clause) => matchesAny(clause, rules.questionPatterns));
    if (previousSegment && matchesAny(sentence, rules.continuationPatterns)) {
      previousSegment.text += `, ${clauses.join(' ')}`;
    } else if (isLeadIn && (!hasQuestion || matchesAny(sentence, rules.recapPatterns))) {
      segments.push({ text: clauses.join(' '), isPreamble: true });
    } else if (hasQuestion) {
      segments.push(...groupByQuestion(clauses, rules));
    } else if (!isExplanation(sentence)) {
      segments.push({ text: clauses.join(' '), isPreamble: false });
    }
  });
  return segments;
}

/** A short statement may be a prompt ("Any fever."); a long one asks for nothing. */
function isExplanation(sentence: string): boolean {
  return /^[^?]*[^?.][.!]$/.test(sentence) && extractWords(sentence).length > MAX_PROMPT_WORD_COUNT;
}

/** Returns the clauses of `sentence`, less those from a statement to the next question. */
function splitSentence(sentence: string, rules: LanguageRules): string[] {
  const clauses = sentence.split(rules.clauseBoundary).map((clause) => clause.trim());
  let isStatement = false;
  const askedClauses = clauses.filter((clause) => {
    isStatement =
      (isStatement || matchesAny(clause, rules.statementPatterns)) &&
      !matchesAny(clause, rules.questionPatterns);
    return !isStatement;
  });
  // A statement that runs up to a question mark is a question: "I'll just take your name?"
  return isStatement && sentence.includes('?') ? clauses : askedClauses;
}

/** Starts a segment at each question clause. The first keeps its lead-in, unless that is a recap. */
function groupByQuestion(clauses: readonly string[], rules: LanguageRules): Segment[] {
  const questionIndexes = clauses.flatMap((clause, index) =>
    matchesAny(clause, rules.questionPatterns) && !matchesAny(clause, rules.continuationPatterns)
      ? [index]
      : [],
  );
  const hasRecap = clauses
    .slice(0, questionIndexes[0])
    .some((clause) => matchesAny(clause, rules.recapPatterns));
  const startIndexes = [0, ...questionIndexes.slice(hasRecap ? 0 : 1)];
  return startIndexes.map((start, index) => ({
    text: clauses.slice(start, startIndexes[index + 1]).join(' '),
    isPreamble: hasRecap && index === 0,
  }));
}

function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(text));
}
