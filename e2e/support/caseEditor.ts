import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import logins from '../../dev/accounts.json';

/** Fields of an admin form, by label. */
interface FormValues {
  englishText: Record<string, string>;
  switches?: string[];
  selections?: Record<string, string>;
  imagePath?: string;
}

/** Drives the admin's case pages as the editor does. */
export class CaseEditor {
  constructor(private readonly page: Page) {}

  async logIn(apiUrl: string) {
    await this.page.setViewportSize({ width: 1360, height: 900 });
    await this.page.goto(`${apiUrl}/admin/`);
    await this.page.getByLabel('Email').fill(logins.editor.email);
    await this.page.getByLabel('Password').fill(logins.editor.password);
    await this.page.getByRole('button', { name: 'Log in' }).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('navigation', { name: 'Case' }).getByRole('link', { name }).click();
  }

  /** Follows the link called `linkName`, then fills and saves the form that it opens. */
  async completeForm(linkName: string, values: FormValues) {
    await this.page.getByRole('link', { name: linkName }).click();
    await this.saveForm(values);
  }

  async saveForm({ englishText, switches = [], selections = {}, imagePath }: FormValues) {
    for (const [label, text] of Object.entries(englishText)) {
      await this.page.getByLabel(`${label} (English)`, { exact: true }).fill(text);
    }
    for (const name of switches) await this.page.getByRole('checkbox', { name }).check();
    for (const [name, label] of Object.entries(selections)) {
      await this.page.getByRole('combobox', { name }).selectOption({ label });
    }
    if (imagePath) await this.page.getByLabel('New image').setInputFiles(imagePath);
    await this.page.getByRole('button', { name: 'Save', exact: true }).click();
  }

  async publishVersion(versionNumber: number) {
    await this.openTab('Publication');
    await this.page.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(this.page.getByText(`Version ${versionNumber} is published.`)).toBeVisible();
  }
}
