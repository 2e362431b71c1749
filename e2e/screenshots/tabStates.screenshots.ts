import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { CONTENT_LIST_PATHS, stubResponses } from './support/responses';

for (const state of ['loading', 'empty', 'error', 'offline'] as const) {
  test(`each tab without content: ${state}`, async ({ page, context, app, learner }) => {
    await stubResponses(page, CONTENT_LIST_PATHS, state);
    await openSignedIn(page, learner);
    await app.waitForText(app.t('home.toReview'));
    await context.setOffline(state === 'offline');
    for (const tab of ['home', 'cases', 'flash', 'sheets', 'quiz'] as const) {
      await app.openTab(tab);
      await app.saveScreenshot(`no-content-${state}-${tab}`);
    }
  });
}
