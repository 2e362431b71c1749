import path from 'node:path';

import { getServerEnvironment, ports, previewDirectory, projectRoot } from './environment';

const STARTUP_TIMEOUT_MS = 300_000;

/** Django under daphne with a Celery worker, on a new database that holds `contentDirectory`. */
export function defineDjangoServer(port: number, contentDirectory: string) {
  const daphne = `poetry run daphne -p ${port} -v 0 config.asgi:application`;
  const worker =
    'poetry run celery -A config --quiet worker --pool solo --without-mingle --without-gossip';
  const content = JSON.stringify(path.join(projectRoot, contentDirectory));
  return {
    command: [
      `poetry run python manage.py prepare_database --recreate --content ${content}`,
      `npx concurrently --raw --kill-others "${daphne}" "${worker}"`,
    ].join(' && '),
    cwd: path.join(projectRoot, 'server'),
    env: getServerEnvironment(port),
    url: `http://127.0.0.1:${port}/health`,
    timeout: STARTUP_TIMEOUT_MS,
  };
}

/** The dev entry, exported for the browser. */
export function definePreviewServer() {
  const outputDirectory = JSON.stringify(previewDirectory);
  return {
    command: [
      `npx expo export --platform web --output-dir ${outputDirectory}`,
      `npx tsx ../e2e/support/previewServer.ts`,
    ].join(' && '),
    cwd: path.join(projectRoot, 'dev'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    port: ports.preview,
    timeout: STARTUP_TIMEOUT_MS,
  };
}
