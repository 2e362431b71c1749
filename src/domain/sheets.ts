import MiniSearch from 'minisearch';

import type { LockedSheet, Sheet } from '../schemas/api';
import { normalizeText } from './text';

export const MAX_NOTE_LENGTH = 2000;

/** The Markdown fields of a sheet, in reading order. */
export const sheetSectionNames = [
  'pathophysiology',
  'keyPoints',
  'redFlags',
  'courseOfAction',
] as const;

export type SheetSectionName = (typeof sheetSectionNames)[number];
export type SheetItem = Sheet | LockedSheet;
export type SheetIndex = MiniSearch<Pick<SheetItem, 'id' | 'title'>>;

const TITLE_BOOST = 5;

/** Terms under five characters are often abbreviations, where one letter changes the meaning. */
function getMaxEditDistance(term: string): number {
  if (term.length >= 8) return 2;
  return term.length >= 5 ? 1 : 0;
}

/** Indexes titles and unlocked text, yielding to the event loop after each sheet. */
export async function buildSheetIndex(sheets: readonly SheetItem[]): Promise<SheetIndex> {
  const index: SheetIndex = new MiniSearch({
    fields: ['title', ...sheetSectionNames],
    processTerm: normalizeText,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: getMaxEditDistance,
      boost: { title: TITLE_BOOST },
    },
  });
  // A sheet that the phone has locked itself still holds its cached text.
  const documents = sheets.map((sheet) =>
    sheet.locked ? { id: sheet.id, title: sheet.title } : sheet,
  );
  await index.addAllAsync(documents, { chunkSize: 1 });
  return index;
}

/** Returns the members of `sheets` that match every term of `query`, best match first. */
export function searchSheets(
  index: SheetIndex,
  sheets: readonly SheetItem[],
  query: string,
): SheetItem[] {
  const sheetsById = new Map(sheets.map((sheet) => [sheet.id, sheet]));
  return index.search(query).flatMap(({ id }) => sheetsById.get(id) ?? []);
}
