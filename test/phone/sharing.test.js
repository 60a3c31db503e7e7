import { writeFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { load as loadTags } from 'exifreader';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { setLocked } from '../../lock/locked-photos';
import { setPasscode } from '../../lock/passcode';
import { OPEN_PHOTOS } from '../../photos/browse';
import { openLibrary } from '../../photos/library';
import { loadScreenshots } from '../../photos/screenshots';
import { sharePhotos } from '../../photos/share';
import { phone, uriAt } from '../doubles/phone';
import { findTiles, launch, prepare, press } from './harness';
import { addPictures, filesIn, importPicks, pictureOf } from './pictures';

const idOf = (assetId) =>
  Platform.OS === 'ios' ? `ph://${assetId}` : `content://media/${assetId}`;

/** Every third picture is a camera photo; screenshots lie in two vendors' folders. */
async function fillGallery(count) {
  const picks = [];
  for (let time = 0; time < count; time++) {
    const pick = await pictureOf();
    const album = ['DCIM/Camera', 'DCIM/Screenshots', 'Pictures/Screenshots'][time % 3];
    writeFileSync(`${phone.root}/Gallery/${pick.name}`, pick.bytes);
    phone.gallery.assets.push({
      ...pick,
      id: idOf(pick.assetId),
      fileUri: uriAt('Gallery', pick.name),
      filename: pick.name,
      isScreenshot: time % 3 > 0,
      album,
      time,
    });
    picks.push(pick);
  }
  return picks;
}

test('a shared copy is upright, has no location, and is swept after use', async () => {
  const library = await openLibrary();
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const pick = await pictureOf('', (image) =>
    image.withMetadata({ orientation: 6 }).withExifMerge(gps).jpeg(),
  );
  expect(loadTags(pick.bytes).GPSLatitude).toBeDefined();
  await importPicks(library, [{ ...pick, width: 48, height: 64 }]);

  const timers = jest.spyOn(global, 'setTimeout').mockImplementation(() => {});
  await sharePhotos(library, { scope: OPEN_PHOTOS, seqs: [1] });
  const [{ library: sheet, files }] = phone.shares;
  expect(sheet).toBe('expo-sharing');
  expect(await sharp(files[0]).metadata()).toMatchObject({ width: 48, height: 64 });
  expect(loadTags(files[0]).GPSLatitude).toBeUndefined();

  expect(filesIn('Caches')).toHaveLength(1);
  timers.mock.lastCall[0]();
  expect(filesIn('Caches')).toEqual([]);
});

test('a selection goes into one sheet, and closing that is no error', async () => {
  await prepare((library) => addPictures(library, '', '', ''));
  launch();
  await findTiles();
  await press('Select');
  await press('Select all');
  await press('Share');
  await waitFor(() => expect(phone.shares).toHaveLength(1));
  expect(phone.shares[0].files).toHaveLength(3);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('the strip is hidden until the user allows it in Settings, and a tap shares', async () => {
  await fillGallery(3);
  launch();
  await screen.findByText('No photos yet');
  expect(screen.queryByText('Recent screenshots')).toBeNull();
  expect(phone.gallery.requests).toBe(0);

  await press('Settings');
  await press('Recent screenshots', 'switch');
  await screen.findByRole('switch', { name: 'Recent screenshots', checked: true });
  await press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Share screenshot 2' }));
  await waitFor(() => expect(phone.shares).toHaveLength(1));
  expect(filesIn('Gallery')).toHaveLength(3);
});

test('a refused permission leads to the system settings', async () => {
  phone.gallery.permission = { granted: false, canAskAgain: false };
  launch();
  await press('Settings');
  await press('Recent screenshots', 'switch');
  await waitFor(() => expect(phone.opened).toEqual(['app-settings:']));
});

test('the strip has the last 20 screenshots, less the originals of locked photos', async () => {
  const picks = await fillGallery(36);
  phone.gallery.permission = { granted: true, accessPrivileges: 'all' };
  const library = await openLibrary();
  const shown = async () => (await loadScreenshots(library)).map((screenshot) => screenshot.uri);
  const latest = picks
    .filter((_, time) => time % 3 > 0)
    .reverse()
    .slice(0, 20)
    .map((pick) => idOf(pick.assetId));

  await importPicks(library, [picks.at(-1)]);
  expect(await shown()).toEqual(latest);
  await setPasscode(library, '1234');
  await setLocked(library, 1, true);
  expect(await shown()).toEqual(latest.slice(1));
});
