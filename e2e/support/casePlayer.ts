import type { Page } from '@playwright/test';

import { createI18n } from '../../src/i18n';
import type { Language } from '../../src/schemas/api';

/** Drives the Case Player by the labels that a learner sees in `language`. */
export function createPlayerDriver(page: Page, language: Language = 'en') {
  const { t } = createI18n(language);
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const pressRadio = (name: string) => page.getByRole('radio', { name }).click();

  async function tickOptions(labels: string[]) {
    for (const name of labels) await page.getByRole('checkbox', { name }).click();
  }

  async function confirmChecklist(step: 'exam' | 'investigation' | 'management', labels: string[]) {
    await tickOptions(labels);
    await pressButton(t(`player.${step}.confirm`, { count: labels.length }));
  }

  return {
    async openCase(title: string) {
      await page.getByRole('tab', { name: t('common.tabs.cases') }).click();
      await page.getByRole('button', { name: title }).click();
    },
    async askQuestion(question: string) {
      await page.getByLabel(t('player.history.inputLabel')).fill(question);
      await pressButton(t('player.history.send'));
    },
    async examinePatient(labels: string[]) {
      await pressButton(t('player.history.finish'));
      await confirmChecklist('exam', labels);
    },
    async orderTests(labels: string[]) {
      await pressButton(t('player.exam.finish'));
      await confirmChecklist('investigation', labels);
    },
    async pickDifferentials(labels: string[]) {
      await pressButton(t('player.steps.diagnosis'));
      await tickOptions(labels);
      await pressButton(t('player.diagnosis.rank', { count: labels.length, limit: 5 }));
    },
    async confirmDiagnosis(label: string) {
      await pressRadio(label);
      await pressButton(t('player.diagnosis.confirm'));
    },
    async confirmPlan(disposition: string, actions: string[]) {
      await pressRadio(disposition);
      await pressButton(t('player.disposition.confirm'));
      await confirmChecklist('management', actions);
    },
    async answerEvent(label: string) {
      await pressRadio(label);
      await pressButton(t('player.event.confirm'));
      await pressButton(t('common.actions.continue'));
    },
  };
}
