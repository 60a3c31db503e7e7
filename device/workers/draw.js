import { scaled } from '../picture-sizes';

/** A canvas that shows `source`, whose size is `size`, on white and with no side over `maxSide`. */
export function drawWithin(source, size, maxSide, canvas = new OffscreenCanvas(1, 1)) {
  Object.assign(canvas, scaled(size, maxSide / Math.max(size.width, size.height)));
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function frameOf(canvas) {
  const { width, height } = canvas;
  return { width, height, data: canvas.getContext('2d').getImageData(0, 0, width, height).data };
}
