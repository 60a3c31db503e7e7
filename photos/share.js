import { discard, openStored } from '../device/files';
import { copyWithoutMetadata } from '../device/pictures';
import { openShareSheet } from '../device/share';
import { loadPhotos } from './browse';
import { explainFailure, Refusal } from './failures';

const MAX_PHOTOS = 100;
// Android reports back as soon as an app is chosen, before that app has read the files.
const KEEP_COPIES_MS = 2 * 60_000;
const LOSSLESS = /\.(png|gif|bmp|webp)$/i;

/** Shares re-encoded copies, which carry no location, in one sheet. */
export async function sharePictures(pictures, onProgress) {
  const copies = [];
  const discardCopies = () => copies.forEach((copy) => discard(copy.uri));
  try {
    for (const { open, fileName, width, height } of pictures) {
      const format = LOSSLESS.test(fileName) ? 'png' : 'jpeg';
      const original = await open();
      const copy = copyWithoutMetadata({ uri: original.uri, width, height }, format);
      copies.push({ format, uri: await copy.finally(original.close) });
      onProgress?.(copies.length);
    }
  } catch (error) {
    discardCopies();
    throw new Refusal(await explainFailure(error, 'A photo could not be opened for sharing'));
  }
  await openShareSheet(copies).finally(() => setTimeout(discardCopies, KEEP_COPIES_MS));
}

export async function sharePhotos(library, { scope, seqs }, onProgress) {
  if (seqs.length > MAX_PHOTOS) throw new Refusal(`Share up to ${MAX_PHOTOS} photos at a time`);
  const photos = await loadPhotos(library, { scope, seqs });
  const pictures = photos.map((photo) => ({ ...photo, open: () => openStored(photo.fileName) }));
  await sharePictures(pictures, onProgress);
}
