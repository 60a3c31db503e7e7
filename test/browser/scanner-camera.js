import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { launchOptions } from '../support/chromium';
import { test as base } from './app';
import { cameraFlags, driveScanner, trackResources } from './scanner-driver';

/** `scanner.film(bytes)` opens the scanner on a camera that plays those JPEG frames in a loop. */
export const test = base.extend({
  filmFile: [
    async ({ browserName }, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), `${browserName}-film-`));
      await provide(path.join(folder, 'camera.mjpeg'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ filmFile }, provide) => provide(launchOptions(cameraFlags(filmFile))),
    { scope: 'worker' },
  ],
  scanner: async ({ app, filmFile }, provide) => {
    await app.page.evaluate(trackResources);
    const scanner = driveScanner(app);
    async function film(bytes) {
      writeFileSync(filmFile, bytes);
      await scanner.open();
    }
    await provide({ ...scanner, film });
  },
});
