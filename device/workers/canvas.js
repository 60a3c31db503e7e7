// A surface is a canvas's drawing context, held in ordinary memory where reading it back is cheap.
import { scaled } from '../picture-sizes';

/** A new surface, transparent unless it has a `ground` colour. */
export function surface({ width, height }, ground) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  if (ground) {
    context.fillStyle = ground;
    context.fillRect(0, 0, width, height);
  }
  return context;
}

/** A surface of `size` that shows the whole of `source`. */
export function drawn(source, size, ground) {
  const context = surface(size, ground);
  context.drawImage(source, 0, 0, size.width, size.height);
  return context;
}

/** A surface that shows `source`, whose size is `size`, on white and with no side over `maxSide`. */
export const drawnWithin = (source, size, maxSide) =>
  drawn(source, scaled(size, maxSide / Math.max(size.width, size.height)), 'white');

/** Frees the pixels now. Left to the garbage collector, they pile up over a large import. */
export function release({ canvas }) {
  canvas.width = 0;
}

export function frameOf(context) {
  const { width, height } = context.canvas;
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}

/** The surface's RGBA pixels. This releases it. */
export function intoFrame(context) {
  const frame = frameOf(context);
  release(context);
  return frame;
}

/** The surface as an image file. This releases it. */
export const intoBlob = (context, { format, quality }) =>
  context.canvas
    .convertToBlob({ type: `image/${format}`, quality })
    .finally(() => release(context));
