// The phone's engines see transparent pixels as black, and the manipulator can't fill them.
import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { File } from 'expo-file-system';
import { discard } from './files';
import { withImage } from './manipulator';
import { backdropFor, SAMPLE_SIDE } from './text-engine-backdrop';

export const AS_JPEG = { format: 'jpeg', compress: 0.95 };
const SAMPLE = { width: SAMPLE_SIDE, height: SAMPLE_SIDE };

/** Runs `job` on a manipulator's image as a Skia image. What `job` passes to `hold` is disposed. */
async function withSkiaImage(image, job) {
  const { uri } = await image.saveAsync({ format: 'png' });
  const held = [];
  const hold = (resource) => {
    if (!resource) throw new Error('Not enough memory to read the picture');
    held.unshift(resource);
    return resource;
  };
  try {
    const data = hold(Skia.Data.fromBytes(await new File(uri).bytes()));
    return await job(hold(Skia.Image.MakeImageFromEncoded(data)), { hold, uri });
  } finally {
    held.forEach((resource) => resource.dispose());
    discard(uri);
  }
}

const findBackdrop = (image) =>
  withImage(image, { edit: (context) => context.resize(SAMPLE) }, (small) =>
    withSkiaImage(small, (sample) => {
      const layout = { ...SAMPLE, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
      return backdropFor(sample.readPixels(0, 0, layout));
    }),
  );

const saveOver = (backdrop, image) =>
  withSkiaImage(image, async (ink, { hold, uri }) => {
    const surface = hold(Skia.Surface.Make(ink.width(), ink.height()));
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(backdrop));
    canvas.drawImage(ink, 0, 0);
    const flat = hold(surface.makeImageSnapshot());
    const file = new File(`${uri}.jpg`);
    await file.write(flat.encodeToBytes(ImageFormat.JPEG, AS_JPEG.compress * 100));
    return file.uri;
  });

/** A temporary JPEG of a picture: upright, opaque and exactly `size`. The caller discards it. */
export const flatten = (fileUri, size) =>
  withImage(fileUri, { limit: size, edit: (context) => context.resize(size) }, async (image) => {
    const backdrop = await findBackdrop(image);
    return backdrop ? saveOver(backdrop, image) : (await image.saveAsync(AS_JPEG)).uri;
  });
