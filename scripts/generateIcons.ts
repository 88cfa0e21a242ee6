import { chromium } from '@playwright/test';
import range from 'lodash/range';
import path from 'node:path';

import { GRAPHITE_LIGHT } from '@/src/services/theme/palettes';

import { getChromiumLaunchOptions } from './chromium';

const OUTPUT_DIRECTORY = path.join('assets', 'images');
const IMAGE_SIZE = 1024;

/** The curve is the magnitude of 1/(s² + 2ζs + 1). Lengths are in pixels of the full-size icon. */
const DAMPING_RATIO = 0.16;
const CORNER = { x: 600, y: 440 };
const PIXELS_PER_DECADE = 660;
const PIXELS_PER_DB = 17;
const STROKE_WIDTH = 60;
const GRID_ROW_HEIGHT = 12 * PIXELS_PER_DB;
const TILE_CORNER_RADIUS = 230;

/** An Android launcher shows the middle 72 dp of a 108 dp layer. */
const ANDROID_VISIBLE_FRACTION = 72 / 108;

/** The artwork extends past the icon's edges, so that it still fills a scaled-down Android layer. */
const BLEED_MIN = -IMAGE_SIZE;
const BLEED_MAX = 2 * IMAGE_SIZE;

function getCurveY(x: number): number {
  const omega = 10 ** ((x - CORNER.x) / PIXELS_PER_DECADE);
  const magnitudeDb = -20 * Math.log10(Math.hypot(1 - omega ** 2, 2 * DAMPING_RATIO * omega));
  return CORNER.y - magnitudeDb * PIXELS_PER_DB;
}

function formatCurvePath(): string {
  const points = range(BLEED_MIN, BLEED_MAX).map((x) => `${x},${getCurveY(x)}`);
  return `M${points.join(' ')}`;
}

/** Returns the lines of semi-logarithmic paper. */
function formatGridPath(): string {
  const omegas = [0.01, 0.1, 1, 10].flatMap((decade) => [
    decade,
    2 * decade,
    3 * decade,
    5 * decade,
  ]);
  const xs = omegas.map((omega) => CORNER.x + Math.log10(omega) * PIXELS_PER_DECADE);
  const ys = range(-3, 5).map((rowIndex) => CORNER.y + rowIndex * GRID_ROW_HEIGHT);
  return [
    ...xs.map((x) => `M${x} ${BLEED_MIN}V${BLEED_MAX}`),
    ...ys.map((y) => `M${BLEED_MIN} ${y}H${BLEED_MAX}`),
  ].join('');
}

function fitAndroidMask(content: string): string {
  return `<g transform-origin="center" transform="scale(${ANDROID_VISIBLE_FRACTION})">${content}</g>`;
}

function clipToTile(content: string): string {
  return `
    <clipPath id="tile"><rect width="100%" height="100%" rx="${TILE_CORNER_RADIUS}"/></clipPath>
    <g clip-path="url(#tile)">${content}</g>`;
}

const AREA_PATH = `${formatCurvePath()}H${BLEED_MIN}Z`;
const CURVE = `<path d="${formatCurvePath()}" fill="none" stroke="white" stroke-width="${STROKE_WIDTH}"/>`;

const BACKGROUND = '<rect width="100%" height="100%" fill="#0C2A6E"/>';
const FOREGROUND = `
  <linearGradient id="area" gradientUnits="userSpaceOnUse" x2="0" y1="25%" y2="100%">
    <stop stop-color="#3C82FF"/><stop offset="1" stop-color="${GRAPHITE_LIGHT.accent}"/>
  </linearGradient>
  <path d="${AREA_PATH}" fill="url(#area)"/>
  <path d="${formatGridPath()}" stroke="white" stroke-width="5" opacity="0.11"/>
  ${CURVE}`;

/** Android tints this layer and uses only its alpha channel. */
const MONOCHROME = `<path d="${AREA_PATH}" fill="white" opacity="0.25"/>${CURVE}`;

const CONTENT_BY_FILE_NAME = {
  'icon.png': BACKGROUND + FOREGROUND,
  'adaptive-background.png': BACKGROUND,
  'adaptive-foreground.png': fitAndroidMask(FOREGROUND),
  'adaptive-monochrome.png': fitAndroidMask(MONOCHROME),
  'splash.png': clipToTile(BACKGROUND + FOREGROUND),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, content] of Object.entries(CONTENT_BY_FILE_NAME)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
