import { expose, transfer } from 'comlink';
import { encodingOf, LARGEST_SIDE, PHOTOGRAPHIC } from '../pixels-formats';
import { drawnWithin, frameOf, intoBlob, surface } from './canvas';
import { withBitmap } from './decode';

const OPAQUE = 0xff000000;
const EACH_CHANNEL = 0x010101;

async function openBitmap(bitmap) {
  const context = drawnWithin(bitmap, bitmap, LARGEST_SIDE);
  bitmap.close();
  const frame = frameOf(context);
  return transfer({ frame, blob: await intoBlob(context, PHOTOGRAPHIC) }, [frame.data.buffer]);
}

function toImageData({ data, width, height, channels }) {
  const image = new ImageData(width, height);
  const pixels = new Uint32Array(image.data.buffer);
  if (channels === 4) image.data.set(data);
  else for (let at = 0; at < pixels.length; at++) pixels[at] = OPAQUE + data[at] * EACH_CHANNEL;
  return image;
}

async function encode(page) {
  const context = surface(page);
  context.putImageData(toImageData(page), 0, 0);
  const blob = await intoBlob(context, encodingOf(page));
  return { blob, size: blob.size };
}

expose({ openBitmap, openFile: (blob) => withBitmap(blob, openBitmap), encode });
