import { truncateSync, writeFileSync } from 'node:fs';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from './app';
import { plainImage, plainPictures } from './pictures';

/** The red, green and blue of a point of the picture on show, given as shares of its sides. */
const colourAt = (image, share) =>
  image.evaluate(async (img, [x, y]) => {
    await img.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(img, x * img.naturalWidth, y * img.naturalHeight, 1, 1, 0, 0, 1, 1);
    return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, share);

test('a turned JPEG is upright in its size, thumbnail and picture, with its date', async ({
  app,
  page,
}) => {
  const red = { create: { width: 150, height: 200, channels: 3, background: 'red' } };
  const buffer = await plainImage(0, { width: 300, height: 200 })
    .composite([{ input: red, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD2: { DateTimeOriginal: '2003:12:14 12:01:44' } })
    .jpeg()
    .toBuffer();
  await app.importFiles([{ name: 'turned.jpg', buffer }]);
  expect((await colourAt(app.tiles.locator('img'), [0.9, 0.1]))[0]).toBeGreaterThan(240);
  await app.tiles.click();
  await expect(page.getByTestId('photo-facts')).toContainText(/14 Dec 2003, 12:01.*200 × 300/s);
  const picture = page.getByTestId('zoom-view').locator('img');
  expect((await colourAt(picture, [0.9, 0.1]))[0]).toBeGreaterThan(240);
});

test('every format imports, whatever its file is called', async ({ app }) => {
  const formats = ['jpeg', 'png', 'webp', 'gif', 'avif'];
  const files = formats.map(async (format, index) => ({
    name: `${index}.txt`,
    mimeType: 'text/plain',
    buffer: await plainImage(index).toFormat(format).toBuffer(),
  }));
  await app.importFiles(await Promise.all(files));
  await expect(app.text('5 added')).toBeVisible();
  await expect(app.tiles.locator('img')).toHaveCount(5);
});

test('bad files are named with their causes while the rest import', async ({ app }) => {
  const [good, other] = await plainPictures(2);
  const giant = Buffer.from(good.buffer);
  giant.writeUInt32BE(20_000, 16);
  giant.writeUInt32BE(20_000, 20);
  await app.importFiles([
    { name: 'empty.jpg', buffer: Buffer.alloc(0) },
    good,
    { name: 'notes.jpg', buffer: Buffer.from('not a picture') },
    { name: 'cut.png', buffer: other.buffer.subarray(0, 80) },
    {
      name: 'scrambled.png',
      buffer: Buffer.from(other.buffer).fill(9, 30, other.buffer.length - 12),
    },
    { name: 'giant.png', buffer: giant },
    { ...good, name: 'copy.png' },
  ]);
  await expect(app.text('1 added, 1 already in the app, 5 failed')).toBeVisible();
  await expect(app.text(/\.(jpg|png): /)).toHaveText([
    'empty.jpg: The file is empty',
    'notes.jpg: The file is not an image that the app can open',
    'cut.png: The file is incomplete: its end is cut off',
    'scrambled.png: The image is damaged, or this device cannot open its format',
    'giant.png: The image is larger than 250 megapixels',
  ]);
  expect(await app.storedFiles()).toHaveLength(2);
});

test('a file over 200 MB is refused without being read', async ({ app, page }, testInfo) => {
  const file = testInfo.outputPath('huge.jpg');
  writeFileSync(file, await plainImage(0).jpeg().toBuffer());
  truncateSync(file, 201e6);
  await expect(app.button('Import')).toBeVisible();
  await page.evaluate(() => (Blob.prototype.arrayBuffer = () => Promise.reject(new Error('Read'))));
  await app.importFiles([file]);
  await expect(app.text('huge.jpg: The file is larger than 200 MB')).toBeVisible();
});

test('a full device says so, keeps nothing of the file, and works again with room', async ({
  app,
  page,
  site,
}) => {
  const noise = sharp(randomBytes(3e6), { raw: { width: 1000, height: 1000, channels: 3 } });
  const file = { name: 'noise.png', buffer: await noise.png().toBuffer() };
  await expect(app.button('Import')).toBeVisible();
  const browser = await page.context().newCDPSession(page);
  const origin = new URL(site.url).origin;
  await browser.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 2.5e6 });
  await app.importFiles([file]);
  await expect(app.text('noise.png: Not enough space')).toBeVisible();
  expect(await app.storedFiles()).toEqual([]);

  await browser.send('Storage.overrideQuotaForOrigin', { origin });
  await app.press('Dismiss');
  await app.importFiles([file]);
  await expect(app.tiles).toHaveCount(1);
});

test('a HEIC is shown and read, through a decoder that loads only for it', async ({
  app,
  page,
}) => {
  const decoders = [];
  page
    .context()
    .on('request', (request) => request.url().includes('libheif') && decoders.push(request));
  await app.importFiles(await plainPictures(1));
  expect(decoders).toEqual([]);
  await app.importFiles(['test/fixtures/bakery-open.heic']);
  expect(decoders).not.toEqual([]);
  await app.tiles.first().click();
  await expect(page.getByTestId('zoom-view').locator('img')).toHaveJSProperty('naturalWidth', 600);
  await expect(page.getByTestId('recognised-text')).toHaveText('BAKERY OPEN', { timeout: 120_000 });
});
