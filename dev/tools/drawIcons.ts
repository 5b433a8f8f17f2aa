import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { getChromiumOptions } from './chromium';

interface IconImage {
  fileName: string;
  sizePixels: number;
  /** The glyph's share of the image's side. */
  glyphScale: number;
  background: string;
}

const FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const GRADIENT = 'linear-gradient(150deg, #00B4D8, #0077B6, #023E8A)';

const IMAGES: IconImage[] = [
  { fileName: 'icon.png', sizePixels: 1024, glyphScale: 0.68, background: GRADIENT },
  // Android's launchers keep only a central circle of 61% of the side.
  {
    fileName: 'adaptive-icon-foreground.png',
    sizePixels: 1024,
    glyphScale: 0.44,
    background: 'none',
  },
  {
    fileName: 'adaptive-icon-background.png',
    sizePixels: 1024,
    glyphScale: 0,
    background: GRADIENT,
  },
  { fileName: 'splash-icon.png', sizePixels: 1024, glyphScale: 1, background: 'none' },
  { fileName: 'notification-icon.png', sizePixels: 96, glyphScale: 1, background: 'none' },
];

function buildIconHtml({ glyphScale, background }: IconImage, fontBase64: string): string {
  return `<style>
    @font-face { font-family: icons; src: url(data:font/ttf;base64,${fontBase64}); }
    body {
      display: grid; place-content: center; height: 100vh; margin: 0;
      background: ${background}; color: white; font: ${glyphScale * 100}vh/1 icons;
    }
  </style>&#${glyphMap['wrench-clock']};`;
}

async function main(): Promise<void> {
  const fontBase64 = await readFile(FONT_PATH, 'base64');
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.sizePixels, height: image.sizePixels });
    await page.setContent(buildIconHtml(image, fontBase64));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, image.fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void main();
