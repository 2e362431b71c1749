import type { ContentByKind, ContentKind } from '../../src/domain/content';
import type { Language } from '../../src/schemas/api';
import { createAccountApi } from '../../src/services/api/accountApi';
import { createContentApi } from '../../src/services/api/contentApi';
import { createHttpClient } from '../../src/services/api/httpClient';
import { createRecordApi } from '../../src/services/api/recordApi';

/** The app's own API client, for one token. */
export function createApi(apiUrl: string, token?: string) {
  const client = createHttpClient({ apiUrl }, { getToken: () => token });
  return {
    client,
    ...createAccountApi(client),
    ...createContentApi(client),
    ...createRecordApi(client),
  };
}

export function createLogin() {
  return { email: `${crypto.randomUUID()}@example.org`, password: 'correct horse battery' };
}

export async function signUpLearner(apiUrl: string, login = createLogin()) {
  const { token, user } = await createApi(apiUrl).signUp(login);
  return { ...login, token, user, api: createApi(apiUrl, token) };
}

export type Learner = Awaited<ReturnType<typeof signUpLearner>>;

/** Signs in as one more device of an existing account. */
export async function signInLearner(
  apiUrl: string,
  { email, password }: { email: string; password: string },
): Promise<Learner> {
  const { token, user } = await createApi(apiUrl).signIn({ email, password });
  return { email, password, token, user, api: createApi(apiUrl, token) };
}

export async function fetchItems<Kind extends ContentKind>(
  { api }: Learner,
  kind: Kind,
  language: Language = 'en',
) {
  const pages = await api.fetchPages(kind, language);
  return pages.flatMap((page) => page.results) as ContentByKind[Kind][];
}
