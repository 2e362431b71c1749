import path from 'node:path';

import type { Page } from '@playwright/test';

import { durationsMs } from '../../../src/constants/theme';
import { createI18n } from '../../../src/i18n';
import type { Language } from '../../../src/schemas/api';

const ANIMATION_TIMEOUT_MS = 2 * durationsMs.long;

/** Runs in the page. Returns the largest height that a scroll view has out of view. */
function measureOverflowHeight() {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}

/** Drives the app by its labels in `language`, and saves screenshots in `outputDirectory`. */
export function createAppDriver(page: Page, language: Language, outputDirectory: string) {
  const { t } = createI18n(language);

  async function saveScreenshot(name: string) {
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  }

  /** Also saves `name`-full, in a window as tall as the content, if the screen scrolls. */
  async function saveFullScreenshot(name: string) {
    await saveScreenshot(name);
    const overflowHeight = await page.evaluate(measureOverflowHeight);
    if (overflowHeight === 0) return;
    const { width, height } = page.viewportSize()!;
    await page.setViewportSize({ width, height: height + overflowHeight });
    await saveScreenshot(`${name}-full`);
    await page.setViewportSize({ width, height });
  }

  return {
    t,
    language,
    saveScreenshot,
    saveFullScreenshot,
    /** The last match is the one in an open bottom sheet. */
    pressButton: (name: string) => page.getByRole('button', { name, exact: true }).last().click(),
    /** Presses the first button whose label contains `name`. */
    pressRow: (name: string) => page.getByRole('button', { name }).first().click(),
    pressRadio: (name: string) => page.getByRole('radio', { name }).first().click(),
    openTab: (tab: 'home' | 'cases' | 'flash' | 'sheets' | 'quiz') =>
      page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click(),
    /** Escape is the preview's counterpart of the Android back button. */
    closeSheet: () => page.keyboard.press('Escape'),
    fillField: (label: string, text: string) =>
      page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text: string) => page.getByText(text).filter({ visible: true }).last().waitFor(),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
