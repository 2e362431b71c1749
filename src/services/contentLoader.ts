import type { ContentRepository } from '../db/contentRepository';
import { listCaseImages, mergeCaseCopies } from '../domain/content';
import type { CaseQuery, ContentItem, ContentKind, ContentPage } from '../domain/content';
import type { CaseDetail, Language, LockedCase } from '../schemas/api';
import type { ContentApi } from './api/contentApi';

export interface ContentList {
  items: readonly ContentItem[];
  /** Equal for lists with equal items. */
  etag: string;
}

/** Reads content from the cache, and downloads it into the cache. */
export interface ContentLoader {
  readList(kind: ContentKind, language: Language): Promise<ContentList | undefined>;
  downloadList(kind: ContentKind, language: Language): Promise<ContentList>;
  readCaseCopies(caseId: string): Promise<CaseDetail[]>;
  downloadCase(query: CaseQuery): Promise<CaseDetail | LockedCase>;
  /** Returns the data URI from the cache, or else downloads it. */
  loadImage(clinicalCase: CaseDetail, imageId: string): Promise<string>;
  downloadMissingImages(clinicalCase: CaseDetail): Promise<void>;
}

function joinPages(pages: readonly ContentPage[]): ContentList {
  return {
    items: pages.flatMap((page) => page.results),
    etag: pages.map((page) => page.etag).join(),
  };
}

export function createContentLoader(api: ContentApi, repository: ContentRepository): ContentLoader {
  const imageLoadsById = new Map<string, Promise<string>>();

  async function readOrDownloadImage(clinicalCase: CaseDetail, imageId: string): Promise<string> {
    const cachedUri = await repository.readImage(imageId);
    if (cachedUri) return cachedUri;
    const dataUri = await api.fetchImage(clinicalCase, imageId);
    await repository.writeImage(imageId, dataUri);
    return dataUri;
  }

  /** Concurrent calls share one download, so that retries cannot saturate a slow connection. */
  function loadImage(clinicalCase: CaseDetail, imageId: string): Promise<string> {
    const imageLoad =
      imageLoadsById.get(imageId) ??
      readOrDownloadImage(clinicalCase, imageId).finally(() => imageLoadsById.delete(imageId));
    imageLoadsById.set(imageId, imageLoad);
    return imageLoad;
  }

  return {
    async readList(kind, language) {
      let pages = await repository.readPages(kind, language);
      // Text stays readable after a language change. Keywords in another language match nothing.
      if (!pages && kind !== 'historyTopics') {
        pages = await repository.readPages(kind, language === 'en' ? 'fr' : 'en');
      }
      return pages && joinPages(pages);
    },
    async downloadList(kind, language) {
      const cachedPages = await repository.readPages(kind, language);
      const pages = await api.fetchPages(kind, language, cachedPages);
      const hasChanged = pages.some((page, index) => page !== cachedPages?.[index]);
      if (hasChanged) await repository.writePages(kind, language, pages);
      return joinPages(pages);
    },
    readCaseCopies: repository.readCaseCopies,
    async downloadCase(query) {
      const fetched = await api.fetchCase(query);
      const cachedCopies = await repository.readCaseCopies(query.caseId);
      await repository.writeCaseCopies(query.caseId, mergeCaseCopies(cachedCopies, fetched));
      return fetched;
    },
    loadImage,
    async downloadMissingImages(clinicalCase) {
      for (const { id } of listCaseImages(clinicalCase)) await loadImage(clinicalCase, id);
    },
  };
}
