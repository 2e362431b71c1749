import type { ContentKind, ContentPage } from '../domain/content';
import type { CaseDetail, Language } from '../schemas/api';
import type { LocalDatabase } from './localDatabase';
import { getUserKeys } from './storageKeys';

/**
 * One user's content cache. Android refuses a value over 2 MB, so each page and each image has its
 * own key. A write that storage refuses is counted, not thrown: the content is still shown.
 */
export interface ContentRepository {
  /** Returns undefined unless every page is there. */
  readPages(kind: ContentKind, language: Language): Promise<ContentPage[] | undefined>;
  writePages(kind: ContentKind, language: Language, pages: readonly ContentPage[]): Promise<void>;
  readCaseCopies(caseId: string): Promise<CaseDetail[]>;
  writeCaseCopies(caseId: string, copies: readonly CaseDetail[]): Promise<void>;
  readImage(imageId: string): Promise<string | undefined>;
  writeImage(imageId: string, dataUri: string): Promise<void>;
  getFailedWriteCount(): number;
}

export function createContentRepository(
  database: LocalDatabase,
  userId: string,
): ContentRepository {
  const { contentPrefix } = getUserKeys(userId);
  const getPageKey = (kind: ContentKind, language: Language, pageIndex: number): string =>
    `${contentPrefix}lists/${kind}/${language}/${pageIndex}`;
  const getCaseKey = (caseId: string): string => `${contentPrefix}cases/${caseId}`;
  const getImageKey = (imageId: string): string => `${contentPrefix}images/${imageId}`;
  let failedWriteCount = 0;

  /** A value that storage cannot read counts as missing, so that it is downloaded again. */
  function readContent<Value>(key: string): Promise<Value | undefined> {
    return database.readValue<Value>(key).catch(() => undefined);
  }

  async function writeContent(values: Record<string, unknown>): Promise<void> {
    try {
      await database.writeValues(values);
    } catch {
      failedWriteCount += 1;
    }
  }

  return {
    async readPages(kind, language) {
      const pages: ContentPage[] = [];
      while (pages.at(-1)?.next !== null) {
        const page = await readContent<ContentPage>(getPageKey(kind, language, pages.length));
        if (!page) return undefined;
        pages.push(page);
      }
      return pages;
    },
    writePages: (kind, language, pages) =>
      writeContent(
        Object.fromEntries(pages.map((page, index) => [getPageKey(kind, language, index), page])),
      ),
    readCaseCopies: async (caseId) => (await readContent<CaseDetail[]>(getCaseKey(caseId))) ?? [],
    writeCaseCopies: (caseId, copies) => writeContent({ [getCaseKey(caseId)]: copies }),
    readImage: (imageId) => readContent<string>(getImageKey(imageId)),
    writeImage: (imageId, dataUri) => writeContent({ [getImageKey(imageId)]: dataUri }),
    getFailedWriteCount: () => failedWriteCount,
  };
}
