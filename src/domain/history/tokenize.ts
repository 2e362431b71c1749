import type { LanguageRules } from './languages/languageRules';
import { canonicalizeText, extractWords, type Lexicon } from './lexicon';
import { resolveStem, type Vocabulary } from './vocabulary';

export interface Token {
  stem: string;
  /** Clauses are separated by punctuation and by "and" or "or". */
  clauseIndex: number;
}

/** One self-contained question or statement of a message. Keywords never span two segments. */
export interface Segment {
  tokens: Token[];
  /** True for a statement that precedes another sentence. */
  isPreamble: boolean;
}

interface ClauseGroup {
  clauses: string[];
  isPreamble: boolean;
}

export function tokenizeMessage(
  message: string,
  vocabularies: readonly Vocabulary[],
  lexicon: Lexicon,
): Segment[] {
  const groups = splitMessage(canonicalizeText(message, lexicon), lexicon.rules);
  return groups.map(({ clauses, isPreamble }) => ({
    isPreamble,
    tokens: clauses.flatMap((clause, clauseIndex) =>
      extractWords(clause, lexicon).map((word) => ({
        stem: resolveStem(word, vocabularies, lexicon),
        clauseIndex,
      })),
    ),
  }));
}

function splitMessage(canonicalText: string, rules: LanguageRules): ClauseGroup[] {
  const sentences = canonicalText.match(/[a-z0-9][^.?!]*[.?!]*/g) ?? [];
  const groups: ClauseGroup[] = [];
  sentences.forEach((sentence, sentenceIndex) => {
    const clauses = splitSentence(sentence, rules);
    const hasQuestionClause = clauses.some((clause) => rules.questionPattern.test(clause));
    const previousGroup = groups.at(-1);
    if (previousGroup && !hasQuestionClause && rules.continuationPattern.test(sentence)) {
      previousGroup.clauses.push(...clauses);
      return;
    }
    const isPreamble =
      !hasQuestionClause && !sentence.includes('?') && sentenceIndex < sentences.length - 1;
    for (const group of groupByQuestion(clauses, rules))
      groups.push({ clauses: group, isPreamble });
  });
  return groups;
}

/** Returns the clauses of `sentence`, less those from an announcement to the next question. */
function splitSentence(sentence: string, rules: LanguageRules): string[] {
  const clauses = sentence.split(rules.clauseSeparator).map((clause) => clause.trim());
  let isAnnouncement = false;
  const askedClauses = clauses.filter((clause) => {
    isAnnouncement =
      (isAnnouncement || rules.announcementPattern.test(clause)) &&
      !rules.questionPattern.test(clause);
    return !isAnnouncement;
  });
  // An announcement that runs up to a question mark is a question: "I'll just take your name?"
  return isAnnouncement && sentence.includes('?') ? clauses : askedClauses;
}

/** Starts a new group at each question clause but the first, which keeps its lead-in. */
function groupByQuestion(clauses: readonly string[], rules: LanguageRules): string[][] {
  const questionIndexes = clauses.flatMap((clause, index) =>
    rules.questionPattern.test(clause) ? [index] : [],
  );
  const startIndexes = [0, ...questionIndexes.slice(1)];
  return startIndexes.map((start, index) => clauses.slice(start, startIndexes[index + 1]));
}
