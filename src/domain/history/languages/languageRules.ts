export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** Everything that the matcher knows about one language. Word lists are separated by whitespace. */
export interface LanguageRules {
  /** Applied to lower-case text that still has its accents. */
  accentRewrites: readonly RewriteRule[];
  /** Applied to normalized text, in which hyphens and apostrophes have become spaces. */
  phraseRewrites: readonly RewriteRule[];
  /** Applied in order to one word, to remove its inflection. */
  stemRewrites: readonly RewriteRule[];
  /** Stem -> the words that have it, where `stemRewrites` would give another. */
  irregularForms: Readonly<Record<string, string>>;
  /** Removed from questions and from keywords. */
  stopWords: string;
  /** Class name -> the words and phrases that `@name` stands for in a keyword. */
  wordClasses: Readonly<Record<string, string>>;
  /** Correctly spelled words that resemble a keyword and must not be corrected into it. */
  protectedWords: string;
  /** Separates the clauses of a sentence. */
  clauseSeparator: RegExp;
  /** Matches a clause that asks something. */
  questionPattern: RegExp;
  /** Matches a clause in which the clinician announces or explains something. */
  announcementPattern: RegExp;
  /** Matches a sentence that only extends the previous one with examples. */
  continuationPattern: RegExp;
}
