// Draws the app's pictures from assets/mark.svg: `node dev/draw-icons.js`.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { palette } from '../src/constants/theme.js';
import { launchOptions } from './chromium.js';

// Android masks all but the middle 61% of an adaptive icon, and two thirds of a splash.
const PICTURES = [
  { name: 'icon', size: 1024, markShare: 0.74, ground: palette.ground },
  { name: 'adaptive-icon', size: 1024, markShare: 0.54 },
  { name: 'splash', size: 512, markShare: 0.7 },
  { name: 'favicon', size: 64, markShare: 0.9, ground: palette.ground },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
for (const { name, size, markShare, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:${(size * (1 - markShare)) / 2}px;background:${ground ?? 'none'}">${mark}`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !ground });
}
await browser.close();
