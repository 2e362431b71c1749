import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';

import type { CaseQuery, ContentKind, ContentPage } from '../../domain/content';
import type { CaseDetail, Language, LockedCase } from '../../schemas/api';

export const CONTENT_PATHS: Record<ContentKind, string> = {
  cases: '/cases',
  historyTopics: '/history-topics',
  vignettes: '/vignettes',
  sheets: '/sheets',
  questions: '/questions',
};

export interface ContentApi {
  /** Fetches every page. An unchanged one is returned as the same object from `cachedPages`. */
  fetchPages(
    kind: ContentKind,
    language: Language,
    cachedPages?: readonly ContentPage[],
  ): Promise<ContentPage[]>;
  fetchCase(query: CaseQuery): Promise<CaseDetail | LockedCase>;
  /** Returns the image as a data URI. */
  fetchImage(clinicalCase: CaseDetail, imageId: string): Promise<string>;
}

export function createContentApi(client: AxiosInstance): ContentApi {
  return {
    async fetchPages(kind, language, cachedPages = []) {
      const pages: ContentPage[] = [];
      do {
        const cachedPage = cachedPages[pages.length];
        const response = await client.get<Omit<ContentPage, 'etag'>>(CONTENT_PATHS[kind], {
          params: { language, cursor: pages.at(-1)?.next },
          headers: { 'If-None-Match': cachedPage?.etag },
          validateStatus: (status) => status === 200 || status === 304,
        });
        const isUnchanged = cachedPage !== undefined && response.status === 304;
        pages.push(isUnchanged ? cachedPage : { ...response.data, etag: response.headers.etag });
      } while (pages.at(-1)?.next);
      return pages;
    },
    async fetchCase({ caseId, ...params }) {
      const path = `/cases/${encodeURIComponent(caseId)}`;
      return (await client.get<CaseDetail | LockedCase>(path, { params })).data;
    },
    async fetchImage({ id, version }, imageId) {
      const { data, headers } = await client.get<ArrayBuffer>(`/cases/${id}/images/${imageId}`, {
        params: { version },
        responseType: 'arraybuffer',
      });
      return `data:${headers['content-type']};base64,${fromByteArray(new Uint8Array(data))}`;
    },
  };
}
