// Draws the launcher icons, the splash mark and the widget picker's pictures for Android 10 and 11.
import { join } from 'node:path';
import { chromium } from '@playwright/test';

import { chromiumPath } from '../test/support/chromium.js';

const ROOT = join(import.meta.dirname, '..');
const RES = 'modules/gigaday-android/android/src/main/res';

const MINT = '#7FE0D2';
const THEMES = {
  'drawable-nodpi': { surface: '#FFFFFF', track: '#E2E7E7', text: '#191D1E', accent: '#0B625E' },
  'drawable-night-nodpi': {
    surface: '#181D1E',
    track: '#2E3738',
    text: '#F2F7F7',
    accent: '#8FDDD2',
  },
};

// An adaptive icon is 108 units wide, and a launcher may cut all but a circle of 66 in its middle.
const ICON_UNITS = 108;
const SAFE_MARK_SIZE = 46;

const mark = (size, color) => `
  <svg x="${(ICON_UNITS - size) / 2}" y="${(ICON_UNITS - size) / 2}"
       width="${size}" height="${size}" viewBox="0 0 24 24" fill="${color}">
    <circle cx="6.5" cy="6" r="4" />
    <rect x="2" y="15" width="5" height="7" rx="2.5" />
    <rect x="9.5" y="11.5" width="5" height="10.5" rx="2.5" />
    <rect x="17" y="5" width="5" height="17" rx="2.5" />
  </svg>`;

const heroGradient = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#082E30" /><stop offset="1" stop-color="#0F5552" />
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#hero)" />`;

const card = (theme) => `<rect width="100%" height="100%" rx="24" fill="${theme.surface}" />`;

const pill = (x, y, width, color) =>
  `<rect x="${x}" y="${y}" width="${width}" height="8" rx="4" fill="${color}" />`;

// Pills stand for words, so that one picture serves every language.
const today = (x, theme) => `
  <g fill="none" stroke-width="10" stroke-linecap="round" transform="translate(${x} 74) rotate(-90)">
    <circle r="50" stroke="${theme.track}" />
    <circle r="50" stroke="${theme.accent}" pathLength="100" stroke-dasharray="63 100" />
  </g>
  <text x="${x}" y="75" font-size="18" text-anchor="middle" fill="${theme.text}">332 MB</text>
  ${pill(x - 22, 84, 44, theme.track)} ${pill(x - 40, 141, 80, theme.track)}`;

const cycle = (theme) => `
  <rect x="150" y="28" width="1" height="112" fill="${theme.track}" />
  ${pill(166, 38, 84, theme.track)}
  <text x="166" y="75" font-size="22" fill="${theme.text}">6.5 GB</text>
  ${pill(166, 88, 166, theme.track)} ${pill(166, 88, 94, theme.accent)}
  ${pill(166, 110, 124, theme.track)} ${pill(166, 126, 70, theme.track)}`;

const icon = (file, art) => ({ file, art, width: ICON_UNITS, height: ICON_UNITS, pixels: 512 });
const preview = (file, width, art) => ({ file, art, width, height: 168, pixels: 2 * width });

const pictures = [
  icon('assets/icon.png', heroGradient + mark(66, MINT)),
  icon('assets/icon-background.png', heroGradient),
  icon('assets/icon-foreground.png', mark(SAFE_MARK_SIZE, MINT)),
  icon('assets/icon-monochrome.png', mark(SAFE_MARK_SIZE, '#FFFFFF')),
  icon('assets/splash.png', mark(ICON_UNITS, MINT)),
  ...Object.entries(THEMES).flatMap(([folder, theme]) => [
    preview(`${RES}/${folder}/gigaday_ring_preview.png`, 168, card(theme) + today(84, theme)),
    preview(
      `${RES}/${folder}/gigaday_overview_preview.png`,
      350,
      card(theme) + today(77, theme) + cycle(theme),
    ),
  ]),
];

const browser = await chromium.launch({ executablePath: chromiumPath });
const page = await browser.newPage();
for (const { file, art, width, height, pixels } of pictures) {
  await page.setViewportSize({ width: pixels, height: (pixels * height) / width });
  await page.setContent(`
    <body style="margin: 0; font: bold 1em Roboto, sans-serif">
      <svg viewBox="0 0 ${width} ${height}" style="display: block">${art}</svg>
    </body>`);
  await page.screenshot({ path: join(ROOT, file), omitBackground: true });
  console.log(file);
}
await browser.close();
