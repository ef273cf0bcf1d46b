import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REFERENCE_VIEWPORT } from '../support/browser.js';

const SCREENSHOTS_BY_SHEET = {
  overview: [
    'light/pool-list',
    'light/job-detail',
    'dark/active-en-route',
    'light/earnings',
    'light/posted-in-progress',
  ],
  driver: [
    'light/fee-sheet',
    'light/active-unconfirmed',
    'light/active-on-board-offline',
    'light/camera-viewfinder',
    'light/job-completed',
  ],
  agency: [
    'light/new-job',
    'light/address-suggestions',
    'light/transfer-on-board',
    'light/transfer-problem',
    'light/fleet',
  ],
  dark: ['dark/sign-in', 'dark/pool-map', 'dark/calendar', 'dark/notifications', 'dark/profile'],
};

const { width: WIDTH, height: HEIGHT } = REFERENCE_VIEWPORT;
const GAP = 28;
const SCREEN_SHAPE = `width="${WIDTH}" height="${HEIGHT}" rx="48"`;

function createSvg(shapes) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`);
}

const CORNER_MASK = createSvg(`<rect ${SCREEN_SHAPE}/>`);
const PHONE_OUTLINE = createSvg(`
  <rect ${SCREEN_SHAPE} fill="none" stroke="#7C869C" stroke-width="3"/>
  <rect x="140" y="11" width="110" height="30" rx="15"/>
  <rect x="128" y="831" width="134" height="5" rx="2.5" fill="#7C869C"/>`);

function drawPhone(screenshotPath) {
  return sharp(screenshotPath)
    .resize(WIDTH, HEIGHT)
    .composite([{ input: PHONE_OUTLINE }, { input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

/** Joins captures from `screenshotDirectory` into the images that the documentation shows. */
export async function writeContactSheets(screenshotDirectory, outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  for (const [sheetName, names] of Object.entries(SCREENSHOTS_BY_SHEET)) {
    const phones = await Promise.all(names.map((name) => drawPhone(path.join(screenshotDirectory, `${name}.png`))));
    const width = phones.length * (WIDTH + GAP) - GAP;
    await sharp({ create: { width, height: HEIGHT, channels: 4, background: 'transparent' } })
      .composite(phones.map((input, index) => ({ input, left: index * (WIDTH + GAP), top: 0 })))
      .webp({ quality: 85, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${sheetName}.webp`));
  }
}
