import path from 'node:path';

import type { Page } from '@playwright/test';

import { CaseEditor } from './support/caseEditor';
import { projectRoot } from './support/environment';
import { expect, openSignedIn, test as learnerTest } from './support/fixtures';

const EVENT_TITLE = 'She cannot swallow';
const FIRST_FINDING = 'The left tonsil bulges';
const REVISED_FINDING = 'The right tonsil bulges';

const test = learnerTest.extend<{ editor: CaseEditor }>({
  editor: async ({ otherPage, apiUrl }, provide) => {
    const editor = new CaseEditor(otherPage);
    await editor.logIn(apiUrl);
    await provide(editor);
  },
});

// Writing a case loads about 35 admin pages.
test.slow();

/** Writes and publishes a case in which sending the patient home triggers an event. */
async function publishBranchingCase(editor: CaseEditor, title: string) {
  await editor.completeForm('Add case', {
    englishText: {
      Title: title,
      Summary: 'Her throat has hurt for days.',
      Patient: 'Woman, 22',
      Setting: 'Emergency department',
      'Expert summary': 'One-sided swelling after tonsillitis is an abscess.',
    },
    selections: { Specialty: 'Infectious diseases' },
  });
  await writeFindings(editor);
  await editor.openTab('Diagnosis');
  await editor.completeForm('Add diagnosis', {
    englishText: { Label: 'Peritonsillar abscess', Rationale: 'The swelling is one-sided.' },
    switches: ['Correct'],
  });
  await writeEvent(editor);
  await writeManagement(editor);
  await editor.publishVersion(1);
}

async function writeFindings(editor: CaseEditor) {
  await editor.saveForm({ englishText: { Prompt: 'My throat is killing me.' } });
  await editor.completeForm('Add history item', {
    englishText: {
      Label: 'Fever',
      Keywords: 'fever',
      Reply: 'I have been burning up since Monday.',
      Explanation: 'Fever points to infection.',
    },
    switches: ['Key item'],
  });
  await editor.openTab('Examination');
  await editor.completeForm('Add examination', {
    englishText: { Label: 'Oropharynx', Reply: FIRST_FINDING, Explanation: 'It shows the cause.' },
    switches: ['Useful'],
  });
  await editor.openTab('Investigations');
  await editor.completeForm('Add test', {
    englishText: {
      Label: 'Ultrasound',
      Reply: '**A 2 cm collection**',
      Explanation: 'It confirms the collection.',
      'Image description': 'A test picture',
    },
    switches: ['Useful'],
    imagePath: path.join(projectRoot, 'assets/icon.png'),
  });
}

async function writeEvent(editor: CaseEditor) {
  await editor.openTab('Events');
  await editor.completeForm('Add event', {
    englishText: { Title: EVENT_TITLE, Prompt: 'She comes back drooling.' },
  });
  await editor.completeForm('Add choice', {
    englishText: { Label: 'Call the surgeon', Reply: 'She recovers.', Explanation: 'Drain it.' },
    switches: ['Best choice'],
  });
  await editor.completeForm('Add choice', {
    englishText: { Label: 'Wait', Reply: 'She worsens.', Explanation: 'Her airway is at risk.' },
  });
}

async function writeManagement(editor: CaseEditor) {
  await editor.openTab('Management');
  await editor.completeForm('Discharge home', {
    englishText: { Explanation: 'An undrained abscess spreads.' },
    selections: { Event: EVENT_TITLE },
  });
  await editor.completeForm('Admit to a ward', {
    englishText: { Explanation: 'She needs drainage and fluids.' },
    switches: ['Accepted'],
  });
  for (const label of ['Admit to intensive care', 'Refer to a specialist', 'Operating theatre']) {
    await editor.completeForm(label, { englishText: { Explanation: 'A ward suits her better.' } });
  }
  await editor.completeForm('Add action', {
    englishText: { Label: 'Antibiotics', Explanation: 'The abscess is bacterial.' },
    switches: ['Useful'],
  });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

async function openCase(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Cases' }).click();
  await pressButton(page, title);
}

async function takeHistory(page: Page) {
  await page.getByRole('textbox', { name: 'Your question' }).fill('Do you have a fever?');
  await pressButton(page, 'Send');
  await expect(page.getByText('I have been burning up since Monday.')).toBeVisible();
}

async function examineThroat(page: Page) {
  await pressButton(page, 'Go to examination');
  await page.getByRole('checkbox', { name: 'Oropharynx' }).click();
  await pressButton(page, 'Examine (1)');
}

test('a learner plays a branching case that an editor wrote in the admin', async ({
  page,
  learner,
  editor,
}) => {
  await publishBranchingCase(editor, 'A very sore throat');

  await openSignedIn(page, learner);
  await openCase(page, 'A very sore throat');
  await takeHistory(page);
  await examineThroat(page);
  await pressButton(page, 'Go to investigations');
  await page.getByRole('checkbox', { name: 'Ultrasound' }).click();
  await pressButton(page, 'Order (1)');
  await expect(page.getByRole('button', { name: 'Enlarge: A test picture' })).toBeVisible();
  await pressButton(page, 'Diagnosis');
  await page.getByRole('checkbox', { name: 'Peritonsillar abscess' }).click();
  await pressButton(page, 'Rank (1 of 5)');
  await page.getByRole('radio', { name: 'Rank 1: Peritonsillar abscess' }).click();
  await pressButton(page, 'Confirm diagnosis');
  await page.getByRole('radio', { name: 'Discharge home' }).click();
  await pressButton(page, 'Confirm disposition');
  await page.getByRole('checkbox', { name: 'Antibiotics' }).click();
  await pressButton(page, 'Confirm plan (1)');
  await expect(page.getByText(EVENT_TITLE)).toBeVisible();
  await page.getByRole('radio', { name: 'Call the surgeon' }).click();
  await pressButton(page, 'Confirm decision');
  await pressButton(page, 'Continue');

  // History 20, examination 15, tests 20, diagnosis 25 and actions 10; the disposition earns none.
  await expect(page.getByLabel('Total: 90 of 100')).toBeVisible();
});

test('republishing a case leaves an attempt in progress on its version', async ({
  page,
  learner,
  editor,
}) => {
  await publishBranchingCase(editor, 'Pain on swallowing');
  await openSignedIn(page, learner);
  await openCase(page, 'Pain on swallowing');
  await takeHistory(page);
  await expect.poll(async () => (await learner.api.fetchChanges(null)).attempts).toHaveLength(1);

  await editor.openTab('Examination');
  await editor.completeForm('Oropharynx', { englishText: { Reply: REVISED_FINDING } });
  await editor.publishVersion(2);
  // With empty storage, the attempt and its version can only come from the server.
  await page.goto('/metadata.json');
  await page.evaluate(() => localStorage.clear());
  await openSignedIn(page, learner);
  await openCase(page, 'Pain on swallowing');
  await examineThroat(page);

  await expect(page.getByText(FIRST_FINDING)).toBeVisible();
});

test('a stale save is refused, and saving again keeps the edits of both tabs', async ({
  otherPage: firstTab,
  editor,
}) => {
  await editor.completeForm('Add case', {
    englishText: { Title: 'Edited in two tabs' },
    selections: { Specialty: 'Neurology' },
  });
  await editor.openTab('Overview');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await new CaseEditor(secondTab).saveForm({ englishText: { Summary: 'From the second tab.' } });
  await expect(secondTab.getByText('is saved.')).toBeVisible();

  await editor.saveForm({ englishText: { Setting: 'From the first tab' } });
  await expect(firstTab.getByText('Not saved yet')).toBeVisible();
  await editor.saveForm({ englishText: {} });

  await expect(firstTab.getByText('is saved.')).toBeVisible();
  await expect(firstTab.getByLabel('Setting (English)')).toHaveValue('From the first tab');
  await expect(firstTab.getByLabel('Summary (English)', { exact: true })).toHaveValue(
    'From the second tab.',
  );
});

test('leaving a refused form asks for confirmation', async ({ otherPage, editor }) => {
  await editor.completeForm('Add case', { englishText: { Title: 'No specialty' } });
  await expect(otherPage.getByText('This field is required.')).toBeVisible();
  await otherPage.waitForLoadState();
  const dialogTypes: string[] = [];
  otherPage.on('dialog', async (dialog) => {
    dialogTypes.push(dialog.type());
    await dialog.accept();
  });

  await otherPage.getByRole('link', { name: 'Dashboard' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('an editor imports a spreadsheet after its preview', async ({ page, apiUrl }) => {
  const lines = [
    'specialty;stem_en;option_a_en;option_b_en;correct;explanation_en',
    'cardiology;Which test comes first?;ECG;MRI;A;It is fast.',
  ];
  const file = {
    name: 'questions.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  };
  await new CaseEditor(page).logIn(apiUrl);
  await page.getByRole('link', { name: 'Questions' }).first().click();
  await page.getByRole('link', { name: 'Import a spreadsheet' }).click();
  await page.waitForLoadState();
  await page.getByLabel('XLSX or CSV file').setInputFiles(file);

  await pressButton(page, 'Import 1 row');

  await expect(page.getByRole('link', { name: 'Which test comes first?' })).toBeVisible();
});
