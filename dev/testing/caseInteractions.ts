import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { CaseAttempt } from '../../src/schemas/api';
import { storeRow } from '../fakeApi/state';
import { buildCaseAttempt, buildCaseDetail } from './caseBuilders';
import { fillField, pressControl } from './interactions';
import { playCase } from './playCase';
import type { PlayPlan } from './playCase';
import { renderApp } from './renderApp';
import type { RenderAppOptions } from './renderApp';
import type { Interceptor } from './testNetwork';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
type TestElement = ReturnType<typeof screen.getByRole>;

function isTouchBlocked(element: TestElement | null): boolean {
  if (!element) return false;
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents === 'box-only' || isTouchBlocked(element.parent);
}

/** Presses a control once its `DoubleTapGuard` lets touches through. */
export async function pressGuardedControl(name: string | RegExp, role = 'button') {
  await waitFor(() => expect(isTouchBlocked(screen.getByRole(role, { name }))).toBe(false));
  await fireEventAsync.press(screen.getByRole(role, { name }));
}

export async function askQuestion(text: string) {
  await fillField('Your question', text);
  await pressControl('Send');
}

export async function openCaseFromLibrary() {
  await pressControl('Cases', 'tab');
  await pressControl(/Sudden breathlessness/);
}

/** Renders the app and opens the default case of `buildCaseDetail`. */
export async function renderPlayer(options: RenderAppOptions = {}) {
  const library = { cases: [buildCaseDetail()], ...options.library };
  const app = await renderApp({ ...options, library });
  await openCaseFromLibrary();
  return app;
}

/** Opens the player on an attempt that `plan` has played up to `nodeId`. */
export function renderPlayerAt(nodeId: string, plan: PlayPlan = {}, options?: RenderAppOptions) {
  const { attempt } = playCase({ ...plan, stopAtNodeId: nodeId });
  return renderPlayer({ records: { attempts: [attempt] }, ...options });
}

/** Stores the default attempt as another device would, or deletes it when `record` is null. */
export async function changeAttemptRemotely(app: RenderedApp, record: CaseAttempt | null) {
  storeRow(app.server.account, { kind: 'attempts', id: buildCaseAttempt().id, record });
  await act(async () => app.network.sendLiveUpdate('records'));
}

export async function expectStoredAttempts(app: RenderedApp, expectedAttempts: object[]) {
  await waitFor(() => expect(app.server.getRecords('attempts')).toMatchObject(expectedAttempts));
}

/** Options under which `respond` answers every request whose address holds `path`. */
export function interceptPath(path: string, respond: Interceptor): RenderAppOptions {
  return {
    prepareDevice({ network }) {
      network.interceptor = (request, forward) =>
        request.url.includes(path) ? respond(request, forward) : forward();
    },
  };
}

export const dropRequest: Interceptor = () => Promise.reject(new Error('The request was dropped.'));
