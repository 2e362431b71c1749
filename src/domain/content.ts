import type {
  CaseDetail,
  CaseImage,
  CaseSummary,
  HistoryTopic,
  Language,
  LockedCase,
  LockedQuestion,
  LockedSheet,
  LockedVignette,
  Question,
  Sheet,
  Vignette,
} from '../schemas/api';

export interface ContentByKind {
  cases: CaseSummary;
  historyTopics: HistoryTopic;
  vignettes: Vignette | LockedVignette;
  sheets: Sheet | LockedSheet;
  questions: Question | LockedQuestion;
}

export type ContentKind = keyof ContentByKind;
export type ContentItem = ContentByKind[ContentKind];

export const CONTENT_KINDS: readonly ContentKind[] = [
  'cases',
  'historyTopics',
  'vignettes',
  'sheets',
  'questions',
];

export interface ContentPage {
  results: ContentItem[];
  /** The cursor of the following page. */
  next: string | null;
  etag: string;
}

export interface CaseQuery {
  caseId: string;
  language: Language;
  /** The version of an attempt. Without it, the latest version. */
  version?: number;
}

/**
 * Picks among the downloaded copies of one case. An attempt needs its exact version and language.
 * A new attempt takes the latest copy, in another language if there is none in `query.language`.
 */
export function selectCaseCopy(
  copies: readonly CaseDetail[],
  query: CaseQuery,
): CaseDetail | undefined {
  const latestFirst = [...copies].sort((first, second) => second.version - first.version);
  const inLanguage = latestFirst.filter((copy) => copy.language === query.language);
  if (query.version === undefined) return inLanguage[0] ?? latestFirst[0];
  return inLanguage.find((copy) => copy.version === query.version);
}

/** Copies of one case differ by version or language. The least recently fetched is dropped. */
const MAX_CASE_COPY_COUNT = 6;

/** Returns the copies to retain after the server answered with `fetched`. */
export function mergeCaseCopies(
  copies: readonly CaseDetail[],
  fetched: CaseDetail | LockedCase,
): CaseDetail[] {
  if (fetched.locked) return [];
  const otherCopies = copies.filter(
    (copy) => copy.version !== fetched.version || copy.language !== fetched.language,
  );
  return [fetched, ...otherCopies].slice(0, MAX_CASE_COPY_COUNT);
}

export function listCaseImages(clinicalCase: CaseDetail): CaseImage[] {
  return clinicalCase.nodes.flatMap((node) => node.options.flatMap((option) => option.image ?? []));
}
