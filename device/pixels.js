import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { discard, writeTemporary } from './files';
import { flatten } from './flatten';
import { withImage } from './manipulator';
import { squareOf } from './picture-sizes';
import { encodingOf, LARGEST_SIDE } from './pixels-formats';
import { decodeFile, frameOf, withSkia } from './skia';

/** A temporary JPEG with its pixels, as `{ uri, frame }`. The file goes if it cannot be read. */
export async function pictureAt(uri) {
  try {
    const frame = await withSkia(async (hold) => frameOf(await decodeFile(uri, hold), hold));
    return { uri, frame };
  } catch (error) {
    discard(uri);
    throw error;
  }
}

/** An upright, opaque copy of an image file, as `{ uri, frame }`. The caller discards `uri`. */
export const openPicture = (uri) =>
  withImage(uri, { limit: squareOf(LARGEST_SIDE) }, flatten).then(pictureAt);

const encode = ({ data, width, height, channels }, { format, quality }) =>
  withSkia((hold) => {
    const colorType = channels === 1 ? ColorType.Gray_8 : ColorType.RGBA_8888;
    const layout = { width, height, colorType, alphaType: AlphaType.Opaque };
    const pixels = hold(Skia.Data.fromBytes(data));
    const image = hold(Skia.Image.MakeImage(layout, pixels, width * channels));
    return hold(image.encodeToBytes(ImageFormat[format.toUpperCase()], quality * 100));
  });

/** Writes a finished page to a temporary file, `{ uri, size }`, which the caller discards. */
export async function writePage(page) {
  const encoding = encodingOf(page);
  const bytes = await encode(page, encoding);
  return { uri: await writeTemporary(bytes, encoding.extension), size: bytes.length };
}
