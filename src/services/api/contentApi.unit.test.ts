import { createTestDevice } from '../../../dev/testing/testDevice';
import { createContentApi } from './contentApi';
import { createHttpClient } from './httpClient';

/** Serves one item a page. A page's ETag is the id of its item. */
function createPagedApi(ids: string[]) {
  const { services } = createTestDevice((request) => {
    const index = Number(new URL(request.url).searchParams.get('cursor'));
    const id = ids[index]!;
    if (request.headers.get('If-None-Match') === id) return new Response(null, { status: 304 });
    const next = index + 1 < ids.length ? String(index + 1) : null;
    return Response.json({ results: [{ id }], next }, { headers: { ETag: id } });
  });
  return createContentApi(createHttpClient(services));
}

it('follows the cursor to the last page', async () => {
  const pages = await createPagedApi(['a', 'b', 'c']).fetchPages('questions', 'en');

  expect(pages.flatMap((page) => page.results)).toEqual([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
});

it('downloads only the page that changed', async () => {
  const cachedPages = await createPagedApi(['a', 'b']).fetchPages('questions', 'en');

  const pages = await createPagedApi(['a', 'c']).fetchPages('questions', 'en', cachedPages);

  expect(pages[0]).toBe(cachedPages[0]);
  expect(pages[1]?.results).toEqual([{ id: 'c' }]);
});
