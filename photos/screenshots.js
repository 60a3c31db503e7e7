import { digest } from '../device/files';
import { listScreenshots } from '../device/screenshots';
import { findCopyOf, findLockedWithoutAsset } from '../storage/photos';
import { sharePictures } from './share';

const SHOWN = 20;

/** The device's latest screenshots, less the originals of locked photos. */
export async function loadScreenshots({ database }) {
  const screenshots = await listScreenshots(SHOWN);
  // Android's picker names no asset, so there a locked photo is known only by its bytes.
  const needsBytes = screenshots.length > 0 && (await database.read(findLockedWithoutAsset));
  const shown = [];
  for (const screenshot of screenshots) {
    const contentHash = needsBytes ? await digest(await screenshot.locate()) : null;
    const copy = await database.read((sql) => findCopyOf(sql, { ...screenshot, contentHash }));
    if (!copy?.locked) shown.push(screenshot);
  }
  return shown;
}

export const shareScreenshot = (screenshot) =>
  sharePictures([{ ...screenshot, open: async () => ({ uri: await screenshot.locate() }) }]);
