import type { Question, Specialty, Vignette } from '../../schemas/api';
import type { ContentByKind } from '../content';

/** A vignette or a question, in the form that Flash and MCQ share. */
export interface PracticeItem extends Question {
  mustNotMiss: boolean;
}

export interface ItemBank {
  /** The items that the learner can open. */
  itemsById: ReadonlyMap<string, PracticeItem>;
  lockedItems: readonly { id: string; specialty: Specialty }[];
}

export function convertToPracticeItem(source: Vignette | Question): PracticeItem {
  if ('stem' in source) return { ...source, mustNotMiss: false };
  const { text, choices, correctIndex, ...sharedFields } = source;
  return {
    ...sharedFields,
    stem: text,
    options: choices,
    correctIndexes: [correctIndex],
    multi: false,
  };
}

export function buildItemBank(
  contentItems: readonly ContentByKind['vignettes' | 'questions'][],
): ItemBank {
  const unlockedItems = contentItems.filter((item) => !item.locked);
  return {
    itemsById: new Map(unlockedItems.map((item) => [item.id, convertToPracticeItem(item)])),
    lockedItems: contentItems.filter((item) => item.locked),
  };
}

/** A null `specialty` accepts every item. */
export function filterBySpecialty<Item extends { specialty: Specialty }>(
  items: Iterable<Item>,
  specialty: Specialty | null,
): Item[] {
  return [...items].filter((item) => specialty === null || item.specialty === specialty);
}
