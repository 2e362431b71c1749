import type { Page } from '@playwright/test';

import type { Learner } from './learners';

export async function openMigraineSheet(page: Page) {
  await page.getByRole('tab', { name: 'Sheets' }).click();
  await page.getByRole('button', { name: 'Migraine' }).click();
}

export function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: 'Private note' });
}

export async function fetchNoteTexts(learner: Learner) {
  const { notes } = await learner.api.fetchChanges(null);
  return notes.map(({ note }) => note);
}
