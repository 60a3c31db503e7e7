// Draws docs/pictures/ from generated pages and from the browser build.
import { mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import sharp from 'sharp';
import { openInstall } from '../bench/support/browser';
import { toSharp } from '../bench/support/frames';
import { findCrop } from '../scanner/editing/crop';
import { finishPage } from '../scanner/page';
import { runToEnd } from '../scanner/slices';
import { sample } from '../test/browser/pictures';
import { cameraFlags, driveScanner } from '../test/browser/scanner-driver';
import { drawPage } from '../test/pictures/pages';
import { onDesk, viewCorners, withShadow } from '../test/pictures/pages-camera';
import { SAMPLES } from '../test/pictures/text-samples';

const GAP = 12;
const CAPTURE = { width: 1800, height: 2400 };
const FILM = resolve('out/page-on-table.mjpeg');

async function writeRow(name, pictures, tile) {
  const tiles = await Promise.all(
    pictures.map(async (picture, index) => ({
      input: await picture.resize(tile).png().toBuffer(),
      left: GAP + index * (tile.width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + tiles.length * (tile.width + GAP), height: tile.height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#c9ced6' } })
    .composite(tiles)
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toFile(`docs/pictures/${name}.jpg`);
}

async function beforeAndAfter(kind, seed) {
  const { frame } = await drawPage({ kind, seed, width: 1500, height: 2000 });
  const view = { ratio: 0.75, tilt: 30, axis: 20 - 50 * seed, turn: 5, fill: 1.1 };
  const capture = onDesk(withShadow(frame, seed + 3), viewCorners(CAPTURE, view), CAPTURE);
  return [capture, runToEnd(finishPage(capture, findCrop(capture)))].map(toSharp);
}

async function screenshots({ app, page, url }) {
  const shots = [];
  async function shoot() {
    await page.getByRole('status').filter({ hasText: /./ }).waitFor({ state: 'detached' });
    await page.waitForTimeout(500);
    shots.push(sharp(await page.screenshot()));
  }
  await page.goto(url);
  await app.importFiles(Object.keys(SAMPLES).toReversed().map(sample));
  await app.select(3, 5);
  await app.tagSelection('Expenses');
  await app.waitForReading();
  await shoot();
  await app.search('ope');
  await page.keyboard.press('Enter');
  await shoot();
  await app.search('sourdough');
  await app.results.click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await shoot();
  await app.press('Back');
  await app.openTab('Library');
  const scanner = driveScanner(app);
  await scanner.open();
  await app.text('Page found').waitFor();
  await shoot();
  await scanner.capture();
  await scanner.apply();
  await shoot();
  return shots;
}

const pages = await Promise.all(['receipt', 'brown'].map(beforeAndAfter));
await writeRow('page-before-after', pages.flat(), { width: 330, height: 440 });

mkdirSync('out', { recursive: true });
writeFileSync(FILM, await sharp(sample('page-on-table.jpg')).jpeg({ quality: 92 }).toBuffer());
const install = await openInstall(cameraFlags(FILM));
const shots = await screenshots(install).finally(install.close);
await writeRow('screens', shots, { width: 390, height: 844 });
