import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';

/**
 * Runs `job(hold)`. Whatever it passes to `hold` is disposed afterwards, and is checked first,
 * because Skia reports a failure by returning null.
 */
export async function withSkia(job) {
  const held = [];
  function hold(resource) {
    if (!resource) throw new Error('Not enough memory for the picture');
    held.unshift(resource);
    return resource;
  }
  try {
    return await job(hold);
  } finally {
    held.forEach((resource) => resource.dispose?.());
  }
}

/** Goes through bytes, since `Data.fromURI` never settles on Android for an unreadable file. */
export async function decodeFile(uri, hold) {
  const data = hold(Skia.Data.fromBytes(await new File(uri).bytes()));
  return hold(Skia.Image.MakeImageFromEncoded(data));
}

/** A Skia image's RGBA pixels, as `{ data, width, height }`. */
export function frameOf(image, hold) {
  const size = { width: image.width(), height: image.height() };
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { ...size, data: hold(image.readPixels(0, 0, layout)) };
}
