import { openSignedIn } from '../support/fixtures';
import { test } from './support/fixtures';
import { storeStudyHistory } from './support/studyHistory';

test('the library and its filters @tablet', async ({
  page,
  app,
  app: { t },
  learner,
  sampleCase,
}) => {
  await storeStudyHistory(learner, sampleCase);
  await openSignedIn(page, learner);
  await app.waitForText(sampleCase.title);
  await app.openTab('cases');
  await app.saveFullScreenshot('cases');
  await app.pressRow(`${t('caseLibrary.statuses.done')},`);
  await app.saveScreenshot('cases-finished-case');
  await app.closeSheet();
  await app.pressButton(t('caseLibrary.filters.status'));
  await app.pressRadio(t('caseLibrary.statuses.inProgress'));
  await app.pressButton(t('caseLibrary.filters.specialty'));
  await app.saveScreenshot('cases-filter');
  await app.pressRadio(t('common.specialties.neurology'));
  await app.saveScreenshot('cases-no-match');
});
