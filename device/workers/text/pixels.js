import { backdropFor, SAMPLE_SIDE } from '../../text-engine-backdrop';

/** A drawing context held in ordinary memory, where reading pixels back is cheap. */
export function surface(width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Frees a canvas's pixels now. Left to the garbage collector, they pile up over a large import. */
export function release(canvas) {
  canvas.width = 0;
}

/** An opaque copy of a bitmap at the given size. */
export function flatten(bitmap, width, height) {
  const sample = surface(SAMPLE_SIDE, SAMPLE_SIDE);
  sample.drawImage(bitmap, 0, 0, SAMPLE_SIDE, SAMPLE_SIDE);
  const context = surface(width, height);
  context.fillStyle =
    backdropFor(sample.getImageData(0, 0, SAMPLE_SIDE, SAMPLE_SIDE).data) ?? 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return context.canvas;
}

/** What the networks take: blue, green and red planes with values from -1 to 1. Uses up the context. */
export function toPlanes(context) {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  release(context.canvas);
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let at = 0; at < area; at++) {
    planes[at] = data[4 * at + 2] / 127.5 - 1;
    planes[area + at] = data[4 * at + 1] / 127.5 - 1;
    planes[2 * area + at] = data[4 * at] / 127.5 - 1;
  }
  return { planes, width, height };
}
