/** Renders the app icons, the splash image and the map icons into assets/. */
import { chromium } from '@playwright/test';

import { LOGO } from '@ui/logoPaths';
import { illustrationColors, lightColors } from '@ui/tokens';

import { findChromium } from './chromium';

const { onInverse, inverseAccent } = lightColors;

const SKY = `<linearGradient id="sky" x2="0" y2="1">
  <stop stop-color="${illustrationColors.sky[0]}"/><stop offset="1" stop-color="${illustrationColors.sky[1]}"/>
</linearGradient><rect width="64" height="64" fill="url(#sky)"/>`;

function drawLogo(scale: number, trackColor = inverseAccent): string {
  return `<g transform="translate(32 31) scale(${scale}) translate(-32 -32)" stroke-width="${LOGO.strokeWidth}">
    <path d="${LOGO.mountainPath}" stroke="${onInverse}"/><path d="${LOGO.trackPath}" stroke="${trackColor}"/>
  </g>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: SKY + drawLogo(0.72) },
  { name: 'adaptive-icon', size: 1024, content: drawLogo(0.5) },
  { name: 'monochrome-icon', size: 1024, content: drawLogo(0.5, onInverse) },
  { name: 'splash', size: 512, content: drawLogo(0.8) },
  {
    name: 'map/hut',
    size: 48,
    content: `<path d="M32 4L62 32H53V57H38V39H26V57H11V32H2Z" fill="${onInverse}"/>`,
  },
  {
    name: 'map/restaurant',
    size: 48,
    content: `<g stroke="${onInverse}" stroke-width="6"><path d="M9 6V20a11 11 0 0 0 22 0V6M20 6V58"/>
      <path d="M53 58V6C44 10 43 24 43 36H53" fill="${onInverse}"/></g>`,
  },
];

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 64 64" fill="none" stroke-linecap="round" stroke-linejoin="round" style="position: fixed; inset: 0">${content}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
