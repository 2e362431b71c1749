export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** A passage runs from `opening`, a global pattern, to the next `terminator` or its segment's end. */
export interface PassageRule {
  opening: RegExp;
  terminator: RegExp;
}

/** Everything that the matcher knows about one language. Word lists are separated by whitespace. */
export interface LanguageRules {
  /** Applied to lower-case text that still has its accents. */
  accentRewrites: readonly RewriteRule[];
  /** Applied to normalized text, in which hyphens and apostrophes have become spaces. */
  phraseRewrites: readonly RewriteRule[];
  /** Passages that are removed from a question, after `phraseRewrites`. */
  ignoredPatterns: readonly RegExp[];
  /** Applied in order to one word, to remove its inflection. */
  stemRewrites: readonly RewriteRule[];
  /** Stem -> the words that have it, where `stemRewrites` would give another. */
  irregularForms: Readonly<Record<string, string>>;
  /** Never stemmed, because their stem would be that of another word: "fasting" and "fast". */
  invariantWords: string;
  /** Ignored in questions and in keywords. */
  stopWords: string;
  /** Class name -> the words and phrases that `@name` stands for in a keyword. */
  wordClasses: Readonly<Record<string, string>>;
  /** Correctly spelled words that resemble a keyword and must not be corrected into it. */
  protectedWords: string;
  /** A global, zero-width pattern that matches after each separator of clauses. */
  clauseBoundary: RegExp;
  /** Clauses that ask something. */
  questionPatterns: readonly RegExp[];
  /** Clauses in which the clinician announces, advises or sympathizes. */
  statementPatterns: readonly RegExp[];
  /** Clauses that repeat what the patient said. */
  recapPatterns: readonly RegExp[];
  /** Sentences and clauses that only extend the previous one: "Like asthma?", "How often?" */
  continuationPatterns: readonly RegExp[];
  /** Passages that name a topic without asking about it: a circumstance, a reason, an example. */
  incidentalPassages: readonly PassageRule[];
}
