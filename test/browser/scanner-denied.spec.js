import { LETTER_RATIO, photograph, tiltedCorners } from '../pictures/camera-scenes';
import { launchOptions } from '../support/chromium';
import { expect, test } from './app';
import { expectAccessible } from './axe';
import { driveScanner } from './scanner-driver';

test.use({
  launchOptions: launchOptions(['--use-fake-device-for-media-stream', '--deny-permission-prompts']),
});

test('check 8: a denied camera is explained, and checked again on return', async ({ app }) => {
  await driveScanner(app).open();
  await expect(app.text('Camera access is off')).toBeVisible();
  await expect(app.text(/needs the camera to photograph a page/)).toBeVisible();
  await expectAccessible(app.page);
  await app.press('Open settings');
  await expect(app.page.getByRole('status')).toContainText('allow the camera');

  await app.setAway(true);
  await app.page.context().grantPermissions(['camera']);
  await app.setAway(false);
  await expect(app.button('Capture')).toBeVisible();
  await expect(app.text('Camera access is off')).toHaveCount(0);
});

test('a device with no camera says so', async ({ app }) => {
  await app.page.evaluate(() => {
    const none = new DOMException('Requested device not found', 'NotFoundError');
    navigator.mediaDevices.getUserMedia = () => Promise.reject(none);
  });
  await driveScanner(app).open();
  await expect(app.text('No camera found')).toBeVisible();
  await expect(app.button('Choose a photo')).toBeVisible();
});

test('a chosen photo takes the same steps, and a bad file is refused', async ({ app }) => {
  const scanner = driveScanner(app);
  const size = { width: 900, height: 1200 };
  const buffer = await photograph(size, tiltedCorners(size));
  await scanner.open();
  await expect(app.text('Camera access is off')).toBeVisible();
  await app.choose('Choose a photo', [{ name: 'cut.jpg', buffer: buffer.subarray(0, 9000) }]);
  await expect(app.text(/^The file is incomplete/)).toBeVisible();

  await app.choose('Choose a photo', [{ name: 'letter.jpg', buffer }]);
  await scanner.apply();
  await scanner.save();
  const { width, height } = await scanner.savedPage();
  expect(width / height).toBeCloseTo(LETTER_RATIO, 1);
});
