import { create, isAxiosError, isCancel } from 'axios';
import type { AxiosInstance, AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import { ApiError } from '../../domain/apiError';
import type { AppServices } from '../appServices';

const REQUEST_TIMEOUT_MS = 10_000;
const BEARER_PREFIX = 'Bearer ';
const SURROGATE_PAIR_OR_UNSTORABLE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});

interface HttpClientOptions {
  getToken?: () => string | undefined;
  /** Aborts every request of this client, present and future. */
  signal?: AbortSignal;
  /** Called on a 401 with the request's token, which may have been replaced since. */
  onUnauthorized?: (refusedToken: string) => void;
  onReachability?: (isReachable: boolean) => void;
}

/** The server refuses U+0000 and lone surrogates, which a paste or a cut emoji can leave in text. */
function removeUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1') : value;
}

function createApiError(response: AxiosResponse | undefined): ApiError {
  if (!response) return new ApiError({ code: 'offline', message: 'No response.' }, null);
  // A reverse proxy answers with its own error page.
  const body = errorBodySchema.safeParse(response.data).data ?? {
    code: 'server_error',
    message: `HTTP status ${response.status} without an error body.`,
  };
  return new ApiError(body, response.status);
}

/** Creates a client that rejects with ApiError, which holds no token, address or request text. */
export function createHttpClient(
  { apiUrl, httpAdapter }: Pick<AppServices, 'apiUrl' | 'httpAdapter'>,
  { getToken, signal, onUnauthorized, onReachability }: HttpClientOptions = {},
): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });

  client.interceptors.request.use((config) => {
    const token = getToken?.();
    if (token) config.headers.Authorization = BEARER_PREFIX + token;
    if (config.data) {
      config.headers.setContentType('application/json');
      config.data = JSON.stringify(config.data, removeUnstorableCharacters);
    }
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      onReachability?.(true);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error) || !isAxiosError(error)) throw error;
      onReachability?.(error.response !== undefined);
      const authorization = error.config?.headers.Authorization;
      if (error.response?.status === 401 && typeof authorization === 'string') {
        onUnauthorized?.(authorization.slice(BEARER_PREFIX.length));
      }
      throw createApiError(error.response);
    },
  );

  return client;
}
