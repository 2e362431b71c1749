import { execSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ports, previewUrl, scratchDirectory } from './e2e/support/environment';
import { defineDjangoServer, definePreviewServer } from './e2e/support/webServers';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  outputDir: path.join(scratchDirectory, 'results'),
  globalSetup: './e2e/support/mailServer.ts',
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  webServer: [
    definePreviewServer(),
    defineDjangoServer(ports.api, 'e2e/content'),
    defineDjangoServer(ports.libraryApi, 'server/seed_content'),
  ],
});
