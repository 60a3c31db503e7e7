// The phone's text engines and JPEG see transparent pixels as black, and the manipulator can't fill them.
import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { backdropFor, SAMPLE_SIDE } from './backdrop';
import { discard, writeTemporary } from './files';
import { withImage } from './manipulator';
import { squareOf } from './picture-sizes';
import { decodeFile, frameOf, withSkia } from './skia';

export const AS_JPEG = { format: 'jpeg', compress: 0.95 };

/** Skia takes no image from the manipulator, except through a file. */
async function toSkia(image, hold) {
  const { uri } = await image.saveAsync({ format: 'png' });
  return decodeFile(uri, hold).finally(() => discard(uri));
}

const findBackdrop = (image) =>
  withImage(image, { edit: (context) => context.resize(squareOf(SAMPLE_SIDE)) }, (sample) =>
    withSkia(async (hold) => backdropFor(frameOf(await toSkia(sample, hold), hold).data)),
  );

const saveOver = (backdrop, image) =>
  withSkia(async (hold) => {
    const ink = await toSkia(image, hold);
    const surface = hold(Skia.Surface.Make(ink.width(), ink.height()));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(backdrop));
    canvas.drawImage(ink, 0, 0);
    const flat = hold(surface.makeImageSnapshot());
    return writeTemporary(
      hold(flat.encodeToBytes(ImageFormat.JPEG, AS_JPEG.compress * 100)),
      'jpg',
    );
  });

/** A temporary, opaque JPEG of a manipulator's image. The caller discards it. */
export async function flatten(image) {
  const backdrop = await findBackdrop(image);
  return backdrop ? saveOver(backdrop, image) : (await image.saveAsync(AS_JPEG)).uri;
}
