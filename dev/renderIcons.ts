// Renders the PNGs in assets/ from assets/logo.svg. Usage: npx tsx dev/renderIcons.ts CHROMIUM_PATH
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const ICON_SIZE = 1024;

const stylesByFileName = {
  // iOS rounds the corners itself and rejects an alpha channel.
  'icon.png': '#tile { rx: 0 }',
  // Android masks everything outside the central 61% of the foreground layer.
  'adaptive-icon.png': '#tile { display: none } #pulse { scale: 0.7; transform-origin: center }',
  'splash-icon.png': '',
};

async function renderIcons(executablePath: string | undefined): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, style] of Object.entries(stylesByFileName)) {
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: fileName !== 'icon.png' });
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
