import path from 'node:path';

import { MemoryStorage } from '../../../dev/testing/memoryStorage';
import { createLocalDatabase } from '../../../src/db/localDatabase';
import { writePreferences } from '../../../src/db/preferencesRepository';
import type { CaseDetail } from '../../../src/schemas/api';
import { libraryApiUrl } from '../../support/environment';
import { test as base } from '../../support/fixtures';
import { createLogin, fetchItems, signUpLearner } from '../../support/learners';
import { createAppDriver } from './appDriver';
import type { AppDriver } from './appDriver';

interface Fixtures {
  app: AppDriver;
  /** A free case of the starter library that has an image and events, in the app's language. */
  sampleCase: CaseDetail;
}

export const test = base.extend<Fixtures>({
  apiUrl: libraryApiUrl,
  learner: async ({ apiUrl }, provide) => {
    const email = `ines.${crypto.randomUUID().slice(0, 6)}@example.org`;
    await provide(await signUpLearner(apiUrl, { ...createLogin(), email }));
  },
  // Automatic, because it writes the preferences that the app reads when a hook opens it.
  app: [
    async ({ page, locale, colorScheme }, provide, { project }) => {
      const language = locale === 'fr-FR' ? 'fr' : 'en';
      const appearance = colorScheme === 'light' ? 'light' : 'dark';
      const storage = new MemoryStorage();
      await writePreferences(createLocalDatabase(storage), { language, appearance });
      await page.addInitScript(
        (entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)),
        [...storage.values],
      );
      const outputDirectory = path.resolve(process.env.SCREENSHOT_DIRECTORY!, project.name);
      await provide(createAppDriver(page, language, outputDirectory));
    },
    { auto: true },
  ],
  sampleCase: async ({ learner, app: { language } }, provide) => {
    const summaries = await fetchItems(learner, 'cases');
    const caseId = summaries.find(({ title }) => title === 'Sudden breathlessness')!.id;
    await provide((await learner.api.fetchCase({ caseId, language })) as CaseDetail);
  },
});
