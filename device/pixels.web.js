// A canvas in a worker does what Skia does on a phone, without Skia's download.
import { transfer } from 'comlink';
import { blobAt } from './files.web';
import { callWorker } from './worker-client.web';

const pixels = callWorker('engines/pixels.worker.js');

const withUri = ({ blob, ...rest }) => ({ ...rest, uri: URL.createObjectURL(blob) });

export const openBitmap = async (bitmap) =>
  withUri(await pixels('openBitmap', transfer(bitmap, [bitmap])));

export const openPicture = async (uri) => withUri(await pixels('openFile', await blobAt(uri)));

export const writePage = async (page) => withUri(await pixels('encode', page));
