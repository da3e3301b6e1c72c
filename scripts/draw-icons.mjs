// Renders every icon in app/assets and app/public/icons from mark.svg. Run it after changing the mark.
// CHROMIUM_PATH names the browser when Playwright has none of its own.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const NAVY = '#141A3C';
const GOLD = '#D4A843';

// Android crops an adaptive icon to its middle 61%, and draws only the outline of a notification icon.
const ICONS = [
  { name: 'icon', sidePx: 1024, markPercent: 60, colour: GOLD, ground: NAVY },
  { name: 'adaptive-icon', sidePx: 432, markPercent: 44, colour: GOLD },
  { name: 'splash', sidePx: 512, markPercent: 70, colour: GOLD },
  { name: 'notification-icon', sidePx: 96, markPercent: 90, colour: 'white' },
  { name: 'favicon', sidePx: 48, markPercent: 76, colour: GOLD, ground: NAVY },
  { name: '../public/icons/180', sidePx: 180, markPercent: 60, colour: GOLD, ground: NAVY },
  { name: '../public/icons/192', sidePx: 192, markPercent: 60, colour: GOLD, ground: NAVY },
  { name: '../public/icons/512', sidePx: 512, markPercent: 60, colour: GOLD, ground: NAVY },
  { name: '../public/icons/maskable', sidePx: 512, markPercent: 52, colour: GOLD, ground: NAVY },
];

const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const mark = await readFile(asset('mark.svg'), 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-background-networking'],
});
for (const { name, sidePx, markPercent, colour, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: sidePx, height: sidePx } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;color:${colour};background:${ground ?? 'none'}">
       <div style="display:grid;width:${markPercent}%">${mark}</div>
     </body>`,
  );
  await page.screenshot({ path: asset(`${name}.png`), omitBackground: !ground });
}
await browser.close();
