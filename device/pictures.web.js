// The manipulator decodes on the page's thread and knows no HEIC, so a worker does this.
import { blobAt, discard, openStored } from './files.web';
import { callWorker } from './worker-client.web';

const pictures = callWorker('engines/pictures.worker.js');

export async function makeThumbnail({ uri }) {
  const { blob, original } = await pictures('thumbnail', await blobAt(uri));
  return { uri: URL.createObjectURL(blob), original };
}

export const copyWithoutMetadata = async ({ uri }, format) =>
  URL.createObjectURL(await pictures('reencode', await blobAt(uri), format));

export async function openForDisplay(name) {
  const file = await openStored(name);
  if (!name.endsWith('.heic')) return file;
  const uri = await copyWithoutMetadata(file, 'jpeg').finally(file.close);
  return { uri, close: () => discard(uri) };
}

/** The browser caches no blob URL once it is revoked. */
export async function forgetShownPictures() {}
