import { expect } from '@playwright/test';
import { readFrame } from '../../bench/support/frames';

/** Chromium's flags for a camera that plays a Motion JPEG file, read anew each time it starts. */
export const cameraFlags = (film) => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${film}`,
];

const CORNERS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'].map(
  (name) => `${name} corner`,
);

const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

/** What a user does and sees in the scanner, on top of `drive(page)`. */
export function driveScanner(app) {
  const { page } = app;
  const scanner = {
    toggle: (name) => page.getByRole('switch', { name, exact: true }),
    handle: (name) => page.getByRole('slider', { name, exact: true }),
    handleAt: async (name) => middleOf(await scanner.handle(name).boundingBox()),

    open: () => app.button('Scan').first().click(),

    async capture() {
      await app.press('Capture');
      await expect(app.text('Adjust corners')).toBeVisible();
    },

    async apply() {
      await app.press('Apply');
      await expect(page.getByTestId('page-preview')).toBeVisible();
    },

    async save() {
      await app.press('Save');
      await expect(page.getByTestId('photo-facts')).toContainText('Scanned');
    },

    /** The live outline in the pixels of a film of `size`, or null while it is not drawn. */
    async outline(size) {
      const drawn = await page.getByTestId('live-outline').evaluate((layer) => ({
        opacity: Number(getComputedStyle(layer).opacity),
        path: layer.querySelector('path').getAttribute('d'),
        width: document.querySelector('video').clientWidth,
      }));
      if (drawn.opacity === 0) return null;
      const toFilm = (length) => (length * size.width) / drawn.width;
      return drawn.path.match(/[-\d.]+ [-\d.]+/g).map((point) => point.split(' ').map(toFilm));
    },

    /** The corner handles in the pixels of a captured picture of `size`. */
    async crop(size) {
      const picture = await page.getByTestId('captured-picture').boundingBox();
      const scale = size.width / picture.width;
      const points = await Promise.all(CORNERS.map(scanner.handleAt));
      return points.map(([x, y]) => [(x - picture.x) * scale, (y - picture.y) * scale]);
    },

    /** Presses a handle a little off its middle and moves it, leaving the button down. */
    async pull(name, [dx, dy]) {
      const [x, y] = (await scanner.handleAt(name)).map((coordinate) => coordinate + 9);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + dx, y + dy, { steps: 5 });
    },

    /** The one stored scan: its file's `name`, and its pixels as a frame. */
    async savedPage() {
      const names = (await app.storedFiles()).filter((name) => !name.includes('.thumb.'));
      expect(names).toHaveLength(1);
      const dataUrl = await page.evaluate(async (name) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
        const reader = new FileReader();
        reader.readAsDataURL(await (await folder.getFileHandle(name)).getFile());
        return new Promise((resolve) => (reader.onload = () => resolve(reader.result)));
      }, names[0]);
      return { name: names[0], ...(await readFrame(Buffer.from(dataUrl.split(',')[1], 'base64'))) };
    },
  };
  return scanner;
}

/** Run before the app loads, it keeps the live blob URLs and the camera's tracks in `window.held`. */
export function trackResources() {
  const held = (window.held = { urls: new Set(), tracks: [] });
  const { createObjectURL, revokeObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    // A stored photo on display is a File. A temporary one is a bare Blob.
    if (!(blob instanceof File)) held.urls.add(url);
    return url;
  };
  URL.revokeObjectURL = (url) => {
    held.urls.delete(url);
    revokeObjectURL(url);
  };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    held.tracks.push(...stream.getTracks());
    return stream;
  };
}

export const heldResources = (page) =>
  page.evaluate(() => ({
    temporaryFiles: window.held.urls.size,
    runningCameras: window.held.tracks.filter((track) => track.readyState === 'live').length,
  }));
