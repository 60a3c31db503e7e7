import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './crypto';
import { discard } from './files';
import { withImage } from './manipulator';
import { encodingOf, LARGEST_SIDE } from './pixels-formats';
import { decodeFile, withSkia } from './skia';
import { flatten } from './text-engine-flatten';

export const squareOf = (side) => ({ width: side, height: side });

/** The RGBA frame of a JPEG that the manipulator wrote. */
export const readFrame = (uri) =>
  withSkia(async (hold) => {
    const image = await decodeFile(uri, hold);
    const size = { width: image.width(), height: image.height() };
    const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return { ...size, data: hold(image.readPixels(0, 0, layout)) };
  });

/** A temporary JPEG with its pixels, as `{ uri, frame }`. The file goes if it cannot be read. */
export async function pictureAt(uri) {
  try {
    return { uri, frame: await readFrame(uri) };
  } catch (error) {
    discard(uri);
    throw error;
  }
}

/** An upright, opaque copy of an image file, as `{ uri, frame }`. The caller discards `uri`. */
export const openPicture = (uri) =>
  withImage(uri, { limit: squareOf(LARGEST_SIDE) }, (image) =>
    flatten(image, { width: image.width, height: image.height }),
  ).then(pictureAt);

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
  // One of the folders that are swept at launch.
  const folder = new Directory(Paths.cache, 'Camera');
  folder.create({ idempotent: true });
  const file = new File(folder, `${newId()}.${encoding.extension}`);
  try {
    await file.write(bytes);
  } catch (error) {
    discard(file.uri);
    throw error;
  }
  return { uri: file.uri, size: bytes.length };
}
