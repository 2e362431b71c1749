import type { CaseOption, Disposition, Language } from '../../schemas/api';

const DISPOSITION_ORDER: Disposition[] = ['home', 'ward', 'icu', 'referral', 'operating_room'];

/** Alphabetical order hides the authored order and keeps a long list easy to scan. */
export function sortByLabel<Item extends { label: string }>(
  items: readonly Item[],
  language: Language,
): Item[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((first, second) => collator.compare(first.label, second.label));
}

/** Every case lists its dispositions in the same order. */
export function sortDispositions(options: CaseOption[]): CaseOption[] {
  return DISPOSITION_ORDER.flatMap((disposition) =>
    options.filter((option) => option.disposition === disposition),
  );
}
