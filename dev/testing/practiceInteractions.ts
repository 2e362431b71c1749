import { act } from '@testing-library/react-native';

import { pressGuardedControl } from './caseInteractions';
import { PRACTICE_TIME } from './practiceBuilders';
import { renderApp } from './renderApp';
import type { RenderAppOptions } from './renderApp';

/** Renders the app with a clock that stays at PRACTICE_TIME until the test advances it. */
export async function renderAppWithClock(options: RenderAppOptions = {}) {
  let currentTimeMs = PRACTICE_TIME.getTime();
  const services = { getCurrentTime: () => new Date(currentTimeMs), ...options.services };
  const app = await renderApp({ ...options, services });

  function advanceClock(durationMs: number) {
    currentTimeMs += durationMs;
  }

  /** Returns to the foreground after `durationMs`, which also syncs content and records. */
  async function suspendApp(durationMs = 0) {
    advanceClock(durationMs);
    await act(async () => app.device.enterForeground());
  }

  return { ...app, advanceClock, suspendApp };
}

export async function answerQuestion(...optionLabels: string[]) {
  for (const label of optionLabels) await pressGuardedControl(label, 'checkbox');
  await pressGuardedControl('Check answer');
}
