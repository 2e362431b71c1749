import type { Language } from '../../schemas/api';
import { normalizeText } from '../text';
import { englishRules } from './languages/english';
import { frenchRules } from './languages/french';
import type { LanguageRules, RewriteRule } from './languages/languageRules';

const RULES_BY_LANGUAGE: Record<Language, LanguageRules> = { en: englishRules, fr: frenchRules };

export const WORD_PATTERN = /[a-z0-9]+/g;

/** A language's rules, with its word lists parsed for look-up. */
export interface Lexicon {
  rules: LanguageRules;
  stopWords: ReadonlySet<string>;
  protectedWords: ReadonlySet<string>;
  irregularStems: ReadonlyMap<string, string>;
}

export function createLexicon(language: Language): Lexicon {
  const rules = RULES_BY_LANGUAGE[language];
  return {
    rules,
    stopWords: new Set(splitOnWhitespace(rules.stopWords)),
    protectedWords: new Set(splitOnWhitespace(rules.protectedWords)),
    irregularStems: new Map([
      ...Object.entries(rules.irregularForms).flatMap(([stem, forms]) =>
        splitOnWhitespace(forms).map((form) => [form, stem] as const),
      ),
      // Upper case keeps an invariant word apart from a regular stem with the same spelling.
      ...splitOnWhitespace(rules.invariantWords).map((word) => [word, word.toUpperCase()] as const),
    ]),
  };
}

export function splitOnWhitespace(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Reduces `text` to lower-case ASCII words and sentence punctuation, with contractions expanded. */
export function canonicalizeText(text: string, { rules }: Lexicon): string {
  const accentedText = applyRewrites(text.normalize('NFC').toLowerCase(), rules.accentRewrites);
  const asciiText = normalizeText(accentedText).replace(/[^a-z0-9.?!,;:()]+/g, ' ');
  return applyRewrites(asciiText, rules.phraseRewrites);
}

export function extractWords(canonicalText: string): string[] {
  return canonicalText.match(WORD_PATTERN) ?? [];
}

export function stemWord(word: string, lexicon: Lexicon): string {
  return lexicon.irregularStems.get(word) ?? applyRewrites(word, lexicon.rules.stemRewrites);
}

function applyRewrites(text: string, rewrites: readonly RewriteRule[]): string {
  return rewrites.reduce((result, rewrite) => result.replace(rewrite[0], rewrite[1]), text);
}
