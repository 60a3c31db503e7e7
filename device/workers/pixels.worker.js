import { expose, transfer } from 'comlink';
import { encodingOf, LARGEST_SIDE, PHOTOGRAPHIC } from '../pixels-formats';
import { decodeBlob } from './decode';
import { drawWithin, frameOf } from './draw';

const OPAQUE = 0xff000000;
const EACH_CHANNEL = 0x010101;

/** Empties the canvas too, which would otherwise hold its pixels until it is collected. */
async function drain(canvas, { format, quality }) {
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
  canvas.width = 0;
  return blob;
}

async function openBitmap(bitmap) {
  const canvas = drawWithin(bitmap, bitmap, LARGEST_SIDE);
  bitmap.close();
  const frame = frameOf(canvas);
  return transfer({ frame, blob: await drain(canvas, PHOTOGRAPHIC) }, [frame.data.buffer]);
}

function toImageData({ data, width, height, channels }) {
  const image = new ImageData(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  if (channels === 4) image.data.set(data);
  else for (let at = 0; at < pixels.length; at++) pixels[at] = OPAQUE + data[at] * EACH_CHANNEL;
  return image;
}

async function encode(page) {
  const canvas = new OffscreenCanvas(page.width, page.height);
  canvas.getContext('2d', { willReadFrequently: true }).putImageData(toImageData(page), 0, 0);
  const blob = await drain(canvas, encodingOf(page));
  return { blob, size: blob.size };
}

expose({ openBitmap, openFile: async (blob) => openBitmap(await decodeBlob(blob)), encode });
