import { discard } from '../device/files';
import { pickPictures } from '../device/picker';
import { openPicture, writePage } from '../device/pixels';
import { encodingOf } from '../device/pixels-formats';
import { finishPage } from '../scanner/page';
import { runInSlices } from '../scanner/slices';
import { addPhoto, UNDECODABLE } from './add';
import { explainFailure, Refusal } from './failures';
import { inspectPicture } from './inspect';

const SMALLEST_SIDE = 32;
// The pixel work's share of a save. Encoding and storing take the rest.
const PIXEL_SHARE = 0.85;

/** A picture from the device to scan, as `{ uri, frame }`, or null if none was chosen. */
export async function choosePicture() {
  const [picked] = await pickPictures({ multiple: false });
  if (!picked) return null;
  try {
    await inspectPicture(picked);
    const picture = await openPicture(picked.uri).catch(async (error) => {
      throw new Refusal(await explainFailure(error, UNDECODABLE));
    });
    if (Math.min(picture.frame.width, picture.frame.height) >= SMALLEST_SIDE) return picture;
    discard(picture.uri);
    throw new Refusal('The image is too small to scan');
  } finally {
    discard(picked.uri);
  }
}

/**
 * The finished page as a temporary file, `{ uri, size, width, height, extension }`, which the
 * caller discards. `look` is as `finishPage` takes it, and `pace` as `runInSlices` does.
 */
export async function renderPage(frame, corners, look, pace) {
  const page = await runInSlices(finishPage(frame, corners, look), pace);
  const { width, height } = page;
  return { ...(await writePage(page)), width, height, extension: encodingOf(page).extension };
}

/** Makes a photo of the page at full size, and returns its `seq`. */
export async function saveScan(library, { frame, corners, look }, onProgress) {
  const file = await renderPage(frame, corners, look, {
    onProgress: (done) => onProgress(done * PIXEL_SHARE),
  });
  try {
    return await addPhoto(library, file, { extension: file.extension, source: 'scan' });
  } finally {
    discard(file.uri);
  }
}
