import { cpSync } from 'node:fs';
import sharp from 'sharp';
import { serve } from '../support/serve';
import { expect, test } from './app';
import { drive } from './driver';
import { plainPictures, sample } from './pictures';

const brightness = async (page) =>
  (
    await sharp(await page.screenshot())
      .greyscale()
      .stats()
  ).channels[0].mean;

test('check 12: the dark theme outlasts a relaunch, from the first paint', async ({
  app,
  page,
}) => {
  await app.press('Settings');
  await app.radio('Light').click();
  expect(await brightness(page)).toBeGreaterThan(200);
  await app.radio('Dark').click();
  await expect(app.radio('Dark')).toBeChecked();
  await page.reload();
  await expect(app.text('No photos yet')).toBeVisible();
  expect(await brightness(page)).toBeLessThan(60);

  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();
  expect(await brightness(page)).toBeLessThan(60);
});

test('the first screen loads no text engine or decoder, and asks to keep its storage', async ({
  app,
  page,
}) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.wasAsked = true)),
  );
  const requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await page.reload();
  await expect(app.text('No photos yet')).toBeVisible();
  expect(requests.filter((url) => url.includes('/engines/'))).toEqual([]);
  expect(await page.evaluate(() => window.wasAsked)).toBe(true);
});

test('a second tab explains itself, and takes over when the first closes', async ({
  app,
  page,
  site,
}) => {
  await app.importFiles(await plainPictures(1));
  const second = drive(await page.context().newPage());
  await second.page.goto(site.url);
  await expect(second.text('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.tiles).toHaveCount(1);
});

test('the build works when copied into a folder of another site', async ({ page }, testInfo) => {
  cpSync(process.env.WEB_BUILD ?? 'dist', testInfo.outputPath('site/my/photos'), {
    recursive: true,
  });
  const site = await serve(testInfo.outputPath('site'));
  const missing = [];
  page.on('response', (response) => response.status() === 404 && missing.push(response.url()));
  const app = drive(page);
  await page.goto(`${site.url}my/photos/`);
  await app.importFiles([sample('bakery-open.jpg')]);
  await app.waitForReading();
  await app.search('bakery');
  await expect(app.results).toHaveCount(1);
  site.close();
  expect(missing).toEqual([]);
});

test('the keyboard alone selects and tags', async ({ app, page }) => {
  await app.importFiles(await plainPictures(2));
  await app.button('Select').press('Enter');
  await app.tiles.first().press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(app.text('2 selected')).toBeVisible();
  await app.button('Tag').press('Enter');
  await app.field('New tag').pressSequentially('Keys\n');
  await expect(app.checkbox('Keys')).toBeChecked();
  await app.button('Save').press('Enter');
  await expect(app.text('Tagged 2 photos')).toBeVisible();
  await app.button('Select').press('Enter');
  await page.keyboard.press('Escape');
  await expect(app.button('Select')).toBeVisible();
});

test("the browser's back button closes a screen, and its history holds no trace", async ({
  app,
  page,
  site,
}) => {
  await app.importFiles(await plainPictures(2));
  await app.tiles.first().click();
  await app.press('Next photo');
  await expect(app.text('2 of 2')).toBeVisible();
  await expect(page).toHaveURL(site.url);
  expect(await page.evaluate(() => Object.keys(history.state))).toEqual(['id']);
  await page.goBack();
  await expect(app.tiles).toHaveCount(2);

  await app.press('Settings');
  await page.reload();
  await expect(app.tiles).toHaveCount(2);
  await page.goBack();
  await app.tiles.first().click();
  await app.press('Back');
  await expect(app.tiles).toHaveCount(2);
});
