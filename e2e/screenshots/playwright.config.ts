import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { ports } from '../support/environment';
import { defineDjangoServer, definePreviewServer } from '../support/webServers';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  globalSetup: '../support/mailServer.ts',
  fullyParallel: true,
  webServer: [definePreviewServer(), defineDjangoServer(ports.libraryApi, 'server/seed_content')],
  projects: [
    {
      name: 'phone-en-dark',
      use: { viewport: { width: 390, height: 844 }, colorScheme: 'dark', deviceScaleFactor: 2 },
    },
    {
      name: 'small-fr-light',
      use: { viewport: { width: 320, height: 568 }, colorScheme: 'light', locale: 'fr-FR' },
    },
    {
      name: 'tablet-en-dark',
      use: { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
      grep: /@tablet/,
    },
  ],
});
