import { fullFrame } from '../../scanner/geometry';
import {
  emptyTable,
  LETTER_RATIO,
  photograph,
  slidingFilm,
  STAMP,
  tiltedCorners,
} from '../pictures/camera-scenes';
import { colourAt, shareOf, worstMiss } from '../support/scans';
import { expect } from './app';
import { expectAccessible } from './axe';
import { test } from './scanner-camera';
import { heldResources } from './scanner-driver';

const SIZE = { width: 1200, height: 1600 };
const TRUTH = tiltedCorners(SIZE);
const letterFilm = () => photograph(SIZE, TRUTH);
const OFTEN = { intervals: [100], timeout: 60_000 };

test('check 7: a page on a table is saved cropped, first in the Library, and searchable', async ({
  app,
  scanner,
}) => {
  await app.importFiles(['samples/landscape.jpg']);
  await scanner.film(await letterFilm());
  await expect(app.text('Page found')).toBeVisible();
  await expect.poll(async () => worstMiss(await scanner.outline(SIZE), TRUTH)).toBeLessThan(24);
  await scanner.capture();
  expect(worstMiss(await scanner.crop(SIZE), TRUTH)).toBeLessThan(12);
  await scanner.apply();
  await scanner.save();
  await app.press('Back');

  await expect(app.tiles).toHaveCount(2);
  await app.waitForReading();
  await app.tiles.first().click();
  await expect(app.page.getByTestId('photo-facts')).toContainText('Scanned');
  await app.press('Back');
  await app.search('boiler');
  await expect(app.results).toHaveCount(1);
  await app.field('Search photos').fill('');
  await app.checkbox('Scans only').click();
  await expect(app.results).toHaveCount(1);
  await app.results.first().click();
  await expect(app.page.getByTestId('recognised-text')).toContainText('Northfield Heating');
});

test('check 7: the saved pixels are the whole page, black on white, with no table', async ({
  app,
  scanner,
}) => {
  await scanner.film(await letterFilm());
  await scanner.capture();
  await scanner.apply();
  const preview = await app.page.getByTestId('page-preview').boundingBox();
  await app.button('Save').dblclick();
  await expect(app.page.getByTestId('photo-facts')).toContainText('Scanned');

  const page = await scanner.savedPage();
  expect(page.name).toMatch(/\.png$/);
  expect(page.height).toBeGreaterThan(TRUTH[3][1] - TRUTH[0][1]);
  expect(Math.abs(page.width / page.height / LETTER_RATIO - 1)).toBeLessThan(0.03);
  expect(preview.width / preview.height).toBeCloseTo(page.width / page.height, 2);
  const isMargin = ({ x, y }) => Math.min(x, y, 1 - x, 1 - y) < 0.04;
  expect(shareOf(page, ({ red, blue }) => red !== blue)).toBe(0);
  expect(shareOf(page, ({ red }) => red > 245)).toBeGreaterThan(0.85);
  expect(shareOf(page, ({ red, y }) => red < 64 && y < 0.7)).toBeGreaterThan(0.01);
  expect(shareOf(page, (pixel) => pixel.red < 128 && isMargin(pixel))).toBeLessThan(0.001);
  expect(await heldResources(app.page)).toEqual({ temporaryFiles: 0, runningCameras: 0 });
});

test('the outline follows a moving page in a wide picture, and leaves with it', async ({
  app,
  scanner,
}) => {
  const wide = { width: 960, height: 540 };
  const [from, to] = [-1, 1].map((way) =>
    tiltedCorners(wide, { turn: way * 10, fill: 0.9, shift: way * 0.15 }),
  );
  await scanner.film(await slidingFilm(wide, from, to));
  for (const place of [from, to]) {
    const miss = async () => worstMiss(await scanner.outline(wide), place);
    await expect.poll(miss, OFTEN).toBeLessThan(16);
  }
  await expect.poll(() => scanner.outline(wide), OFTEN).toBeNull();
  await expect(app.text('Point at a page')).toBeVisible();
});

test('an empty table gives the full frame', async ({ app, scanner }) => {
  await scanner.film(await emptyTable(SIZE));
  await expect(app.text(/^No edges yet/)).toBeVisible();
  await scanner.capture();
  await expect(app.text(/^No edges found/)).toBeVisible();
  await expect(app.button('Auto')).toBeDisabled();
  expect(worstMiss(await scanner.crop(SIZE), fullFrame(SIZE.width, SIZE.height))).toBeLessThan(3);
  await scanner.apply();
  await scanner.save();
  expect(await scanner.savedPage()).toMatchObject(SIZE);
});

test('Colour and Rotate shape the saved page, and Colour is remembered', async ({
  app,
  scanner,
}) => {
  await scanner.film(await letterFilm());
  await scanner.capture();
  await scanner.apply();
  await scanner.toggle('Colour').click();
  await app.press('Rotate');
  await app.press('Corners');
  await scanner.apply();
  await scanner.save();

  const page = await scanner.savedPage();
  expect(page.height / page.width).toBeCloseTo(LETTER_RATIO, 1);
  const [red, green] = colourAt(page, [1 - STAMP[1], STAMP[0]]);
  expect(red - green).toBeGreaterThan(120);

  await app.page.reload();
  await scanner.open();
  await scanner.capture();
  await scanner.apply();
  await expect(scanner.toggle('Colour')).toBeChecked();
});

test('the camera stops in the background, after a capture and on leaving', async ({
  app,
  scanner,
}) => {
  const held = () => heldResources(app.page);
  await scanner.film(await letterFilm());
  await expect(app.text('Page found')).toBeVisible();
  await app.setAway(true);
  await expect.poll(held).toEqual({ temporaryFiles: 0, runningCameras: 0 });
  await app.setAway(false);
  await scanner.capture();
  await expect.poll(held).toEqual({ temporaryFiles: 1, runningCameras: 0 });
  await scanner.apply();
  await app.press('Retake');
  await expect.poll(held).toEqual({ temporaryFiles: 0, runningCameras: 1 });
  await app.press('Close scanner');
  await expect.poll(held).toEqual({ temporaryFiles: 0, runningCameras: 0 });
});

test('a saved scan leaves none of its pixels in memory', async ({ app, page, scanner }) => {
  const devtools = await page.context().newCDPSession(page);
  async function bufferBytes() {
    await devtools.send('HeapProfiler.collectGarbage');
    return (await devtools.send('Runtime.getHeapUsage')).backingStorageSize;
  }
  const film = await letterFilm();
  async function scan() {
    await scanner.film(film);
    await scanner.capture();
    await scanner.apply();
    await scanner.save();
    await app.press('Back');
  }
  // The first scan pays for whatever is set up only once.
  await scan();
  const before = await bufferBytes();
  for (let count = 0; count < 3; count++) await scan();
  await expect.poll(bufferBytes).toBeLessThan(before + 1.5 * SIZE.width * SIZE.height * 4);
});

test('every step is accessible and fits a small phone', async ({ app, scanner }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  async function expectUsable(...buttons) {
    await expectAccessible(app.page);
    for (const name of buttons) await expect(app.button(name)).toBeInViewport({ ratio: 1 });
  }
  await scanner.film(await letterFilm());
  await expect(app.text('Page found')).toBeVisible();
  await expectUsable('Close scanner', 'Choose a photo', 'Capture');
  await scanner.capture();
  await expectUsable('Auto', 'Full frame', 'Retake', 'Apply');
  await scanner.apply();
  await expectUsable('Corners', 'Rotate', 'Retake', 'Save');
});
