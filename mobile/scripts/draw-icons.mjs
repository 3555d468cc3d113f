// Draws the app's icons and splash picture into assets/.
// Run from mobile/: npx tsx scripts/draw-icons.mjs [path of a Chromium]
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const { light } = createRequire(import.meta.url)('../src/theme/colors.ts').palettes;

// A ledger with its ribbon, centred on a grid of 108.
const book = ({ cover, pages, ribbon, entries, total }) => `
  <rect x="37" y="64" width="35.5" height="11" fill="${pages}"/>
  <path fill="${cover}" d="M41 29h30.5a2.5 2.5 0 0 1 2.5 2.5V67a2 2 0 0 1-2 2H40.5a2.75 2.75 0 0 0 0 5.5h32.25
    a1.25 1.25 0 0 1 0 2.5H40a6 6 0 0 1-6-6V36a7 7 0 0 1 7-7z"/>
  <path fill="${ribbon}" d="M44 71.5h7.5V83l-3.75-3L44 83z"/>
  <g stroke-width="3" stroke-linecap="round">
    <path stroke="${entries}" d="M42.5 39.5h12M61.5 39.5h4.5M42.5 47.5h8M58.5 47.5H66"/>
    <path stroke="${total}" stroke-width="2" d="M54 55.5h12.5M54 59.5h12.5"/>
  </g>`;

const inColour = book({
  cover: light.onAction,
  pages: light.canvas,
  ribbon: light.lossInk,
  entries: light.canvas,
  total: light.actionFill,
});
const stencil = book({ cover: 'white', pages: 'black', ribbon: 'white', entries: 'black', total: 'black' });
const ground = (rounding) =>
  `<rect x="18" y="18" width="72" height="72" rx="${rounding}" fill="${light.actionFill}"/>`;

// Android's launchers show only the middle of an adaptive icon.
const PADDED = '-7 -7 122 122';
const CROPPED = '18 18 72 72';
const PICTURES = {
  icon: [1024, CROPPED, ground(0) + inColour],
  'adaptive-icon': [1024, PADDED, inColour],
  'monochrome-icon': [
    1024,
    PADDED,
    `<mask id="m">${stencil}</mask><rect width="108" height="108" mask="url(#m)"/>`,
  ],
  splash: [512, CROPPED, ground(16) + inColour],
  favicon: [96, CROPPED, ground(16) + inColour],
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [name, [side, viewBox, drawing]] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="${viewBox}">${drawing}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
