import { distance, fullFrame, isUsableQuad } from '../../scanner/geometry';
import { photograph, tiltedCorners } from '../pictures/camera-scenes';
import { worstMiss } from '../support/scans';
import { expect } from './app';
import { test } from './scanner-camera';

const SIZE = { width: 900, height: 1200 };
const TRUTH = tiltedCorners(SIZE);
const CORNER = 'Top left corner';

test.beforeEach(async ({ scanner }) => {
  await scanner.film(await photograph(SIZE, TRUTH));
  await scanner.capture();
});

test('a corner follows the finger under a magnifier, and the crop is what is saved', async ({
  app: { page },
  scanner,
}) => {
  const magnifier = page.getByTestId('magnifier');
  const [x, y] = await scanner.handleAt(CORNER);
  await scanner.pull(CORNER, [60, 90]);
  expect(distance(await scanner.handleAt(CORNER), [x + 60, y + 90])).toBeLessThan(1);
  await expect(magnifier).toHaveCSS('opacity', '1');

  const lens = await magnifier.boundingBox();
  const middle = [lens.x + lens.width / 2, lens.y + lens.height / 2];
  expect(distance(middle, [x + 60, y + 90])).toBeGreaterThan(lens.width);
  const enlarged = await magnifier.locator('img').boundingBox();
  const scale = SIZE.width / enlarged.width;
  const shown = [(middle[0] - enlarged.x) * scale, (middle[1] - enlarged.y) * scale];
  expect(distance(shown, (await scanner.crop(SIZE))[0])).toBeLessThan(2);

  await page.mouse.up();
  await expect(magnifier).toHaveCSS('opacity', '0');
  const crop = await scanner.crop(SIZE);
  await scanner.apply();
  await page.keyboard.press('Escape');
  expect(await scanner.crop(SIZE)).toEqual(crop);
});

test('a side that is dragged in makes a shorter page', async ({ app, scanner }) => {
  await scanner.pull('Bottom side', [0, -130]);
  await app.page.mouse.up();
  await scanner.apply();
  await scanner.save();
  const { width, height } = await scanner.savedPage();
  expect(width).toBeGreaterThan(height);
});

test('a handle neither crosses another nor leaves the picture', async ({ app, scanner }) => {
  await scanner.pull(CORNER, [280, 420]);
  await app.page.mouse.up();
  expect(isUsableQuad(await scanner.crop(SIZE))).toBe(true);
  await app.press('Auto');
  await scanner.pull(CORNER, [-120, -200]);
  await app.page.mouse.up();
  expect(distance((await scanner.crop(SIZE))[0], [0, 0])).toBeLessThan(2);
});

test('a corner let go near the paper snaps to it, and a small correction stays', async ({
  app,
  scanner,
}) => {
  const [x, y] = await scanner.handleAt(CORNER);
  await scanner.pull(CORNER, [-40, -40]);
  await app.page.mouse.up();
  await scanner.pull(CORNER, [35, 35]);
  await app.page.mouse.up();
  expect(distance(await scanner.handleAt(CORNER), [x, y])).toBeLessThan(2);
  await scanner.pull(CORNER, [5, 5]);
  await app.page.mouse.up();
  expect(distance(await scanner.handleAt(CORNER), [x, y])).toBeGreaterThan(5);
});

test('arrow keys move a handle, and Full frame and Auto reset the shape', async ({
  app,
  scanner,
}) => {
  const [x, y] = await scanner.handleAt(CORNER);
  await scanner.handle(CORNER).press('ArrowRight');
  await scanner.handle(CORNER).press('Shift+ArrowDown');
  expect(distance(await scanner.handleAt(CORNER), [x + 2, y + 16])).toBeLessThan(0.5);
  await app.press('Full frame');
  expect(worstMiss(await scanner.crop(SIZE), fullFrame(SIZE.width, SIZE.height))).toBeLessThan(2);
  await app.press('Auto');
  expect(worstMiss(await scanner.crop(SIZE), TRUTH)).toBeLessThan(10);
});
