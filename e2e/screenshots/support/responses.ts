import type { Page, Route } from '@playwright/test';

import { libraryApiUrl } from '../../support/environment';

const handlersByState = {
  loading: () => {},
  offline: (route: Route) => route.abort(),
  error: (route: Route) =>
    route.fulfill({ status: 500, json: { code: 'server_error', message: '' } }),
  missing: (route: Route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '' } }),
  rejected: (route: Route) =>
    route.fulfill({ status: 400, json: { code: 'validation_failed', message: '' } }),
  empty: (route: Route) => route.fulfill({ json: { results: [], next: null } }),
};

export const CONTENT_LIST_PATHS = /^\/(cases|vignettes|sheets|questions)$/;
export const CASE_DETAIL_PATHS = /^\/cases\/./;
export const RECORD_WRITE_PATHS = /^\/(attempts|flash-sessions|quiz-attempts|notes)\/./;

/** Answers the API requests whose path matches `paths` so that the app reaches `state`. */
export async function stubResponses(
  page: Page,
  paths: RegExp,
  state: keyof typeof handlersByState,
) {
  await page.route(
    ({ origin, pathname }) => origin === libraryApiUrl && paths.test(pathname),
    handlersByState[state],
  );
}
