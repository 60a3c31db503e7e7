import sharp from 'sharp';
import { signPicture } from '../pictures/text';
import { expect, test } from './app';
import { plainImage, plainPictures } from './pictures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const signOf = async (text) => ({ name: `${text}.png`, buffer: await signPicture(text) });

test('check 11: exported text is copied in selection order', async ({ app, page }) => {
  await app.importFiles([
    await signOf('GARDEN GATE'),
    ...(await plainPictures(1)),
    await signOf('RIVER WALK'),
  ]);
  await app.waitForReading();
  await app.select(1);
  await app.press('Export text');
  await expect(app.button('Copy')).toBeDisabled();
  await app.press('Back');
  await app.press('Cancel selection');

  await app.select(2, 1, 0);
  await app.press('Export text');
  await app.press('Copy');
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'GARDEN GATE\n\nRIVER WALK',
  );
});

test('without a share sheet, a copy with no location is downloaded', async ({ app, page }) => {
  const located = plainImage(1).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
  await app.importFiles([{ name: 'home.jpg', buffer: await located.jpeg().toBuffer() }]);
  await page.evaluate(() => (navigator.canShare = () => false));
  await app.tiles.click();
  const download = page.waitForEvent('download');
  await app.press('Share');
  const { format, width, exif } = await sharp(await (await download).path()).metadata();
  expect({ format, width, exif }).toEqual({ format: 'jpeg', width: 96, exif: undefined });
});

test("a selection goes into one of the browser's share sheets", async ({ app, page }) => {
  await app.importFiles(await plainPictures(2));
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => (window.shared = files.map((file) => file.name));
  });
  await app.select(0, 1);
  await app.press('Share');
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(['photo-1.png', 'photo-2.png']);
});
