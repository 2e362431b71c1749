import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { specialties } from '../constants/specialties';
import { buildSheetIndex, searchSheets, type SheetIndex, type SheetItem } from '../domain/sheets';

interface SheetSearch {
  results: SheetItem[];
  /** True when `results` are ordered by relevance; otherwise by specialty, then by title. */
  isRanked: boolean;
  /** True while a query waits for the index. */
  isIndexing: boolean;
}

/** Builds the index once per `sheets` array, after the first render and never on a keystroke. */
export function useSheetSearch(sheets: readonly SheetItem[], query: string): SheetSearch {
  const [index, setIndex] = useState<SheetIndex | null>(null);
  const deferredQuery = useDeferredValue(query.trim());
  const isRanked = deferredQuery !== '';

  useEffect(() => {
    if (sheets.length === 0) return;
    let isCurrent = true;
    void buildSheetIndex(sheets).then((builtIndex) => {
      if (isCurrent) setIndex(builtIndex);
    });
    return () => {
      isCurrent = false;
    };
  }, [sheets]);

  const results = useMemo(() => {
    if (!isRanked) return sortBySpecialty(sheets);
    return index ? searchSheets(index, sheets, deferredQuery) : [];
  }, [deferredQuery, index, isRanked, sheets]);

  return { results, isRanked, isIndexing: isRanked && !index && sheets.length > 0 };
}

function sortBySpecialty(sheets: readonly SheetItem[]): SheetItem[] {
  const collator = new Intl.Collator();
  return specialties.flatMap((specialty) =>
    sheets
      .filter((sheet) => sheet.specialty === specialty)
      .sort((first, second) => collator.compare(first.title, second.title)),
  );
}
