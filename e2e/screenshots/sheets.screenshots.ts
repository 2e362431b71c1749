import { MAX_NOTE_LENGTH } from '../../src/domain/sheets';
import { openSignedIn } from '../support/fixtures';
import { fetchItems } from '../support/learners';
import { test } from './support/fixtures';
import { CONTENT_LIST_PATHS, stubResponses } from './support/responses';
import { storeNote } from './support/studyHistory';

test('the list of sheets @tablet', async ({ page, app, app: { t }, learner }) => {
  await openSignedIn(page, learner);
  await app.openTab('sheets');
  await page
    .getByRole('img', { name: t('common.locked') })
    .first()
    .waitFor();
  await app.saveScreenshot('sheets');
  await app.pressRadio(t('sheets.bookmarked'));
  await app.saveScreenshot('sheets-no-bookmarks');
  await app.pressButton(t('sheets.browse'));
  await app.fillField(t('sheets.search'), 'emboli');
  await app.saveScreenshot('sheets-search');
  await app.fillField(t('sheets.search'), 'zzzz');
  await app.saveScreenshot('sheets-no-match');
});

test('a sheet and its note @tablet', async ({
  page,
  context,
  app,
  app: { t },
  learner,
  sampleCase,
}) => {
  const sheets = await fetchItems(learner, 'sheets', app.language);
  const sheet = sheets.find(({ id }) => id === sampleCase.relatedSheetIds[0])!;
  await storeNote(learner, sheet.id, { note: 'sPESI 0 → Hestia' });
  await storeNote(learner, sheet.id, { note: 'Wells → PERC → YEARS', bookmarked: true });
  await openSignedIn(page, learner);
  await app.openTab('sheets');
  await app.pressRadio(t('sheets.bookmarked'));
  await app.pressRow(sheet.title);
  await app.saveFullScreenshot('sheet');
  await context.setOffline(true);
  await app.pressButton(t('sheets.note.write'));
  await app.saveScreenshot('sheet-note-conflict-offline');
  await app.pressButton(t('sheets.conflict.discard'));
  await app.saveScreenshot('sheet-note-conflict-discard');
  await app.pressButton(t('common.actions.delete'));
  await app.pressButton(t('sheets.note.delete'));
  await app.saveScreenshot('sheet-note-deletion');
});

test('a sheet that cannot be read', async ({ page, context, app, app: { t }, learner }) => {
  const sheet = (await fetchItems(learner, 'sheets', app.language)).find(({ locked }) => locked)!;
  await storeNote(learner, sheet.id, { note: 'ABCDE', bookmarked: true });
  await openSignedIn(page, learner);
  await app.openTab('sheets');
  await app.pressRadio(t('sheets.bookmarked'));
  await app.pressRow(sheet.title);
  await app.saveFullScreenshot('sheet-locked');
  // Reconnecting refetches the list, which no longer holds the sheet.
  await context.setOffline(true);
  await stubResponses(page, CONTENT_LIST_PATHS, 'empty');
  await context.setOffline(false);
  await app.waitForText(t('sheets.states.missing.title'));
  await app.saveScreenshot('sheet-withdrawn');
});

test('a note at its length limit', async ({ page, app, app: { t }, learner }) => {
  const sheet = (await fetchItems(learner, 'sheets', app.language)).find(({ locked }) => !locked)!;
  const note = ''.padEnd(MAX_NOTE_LENGTH, 'Wells → PERC → YEARS. ');
  await storeNote(learner, sheet.id, { note: 'sPESI 0 → Hestia' });
  await storeNote(learner, sheet.id, { note, bookmarked: true });
  await openSignedIn(page, learner);
  await app.openTab('sheets');
  await app.pressRadio(t('sheets.bookmarked'));
  await app.pressRow(sheet.title);
  await page.getByText(t('sheets.conflict.tooLong')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('sheet-note-limit');
});
