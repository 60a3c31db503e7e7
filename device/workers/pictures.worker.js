import { expose } from 'comlink';
import {
  centreSquare,
  COPY_QUALITY,
  copySize,
  scaled,
  THUMBNAIL_QUALITY,
  THUMBNAIL_SIDE,
} from '../picture-sizes';
import { decodeBlob } from './decode';

async function withBitmap(blob, job) {
  const bitmap = await decodeBlob(blob);
  return job(bitmap).finally(() => bitmap.close());
}

async function encode(bitmap, area, { width, height }, format, quality) {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (format === 'jpeg') {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    bitmap,
    area.originX,
    area.originY,
    area.width,
    area.height,
    0,
    0,
    width,
    height,
  );
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
  // The canvas holds the bitmap's pixels until it is cleared or collected.
  canvas.width = 0;
  return blob;
}

expose({
  thumbnail: (blob) =>
    withBitmap(blob, async (bitmap) => {
      const square = centreSquare(bitmap);
      const size = scaled(square, THUMBNAIL_SIDE / square.width);
      return {
        original: { width: bitmap.width, height: bitmap.height },
        blob: await encode(bitmap, square, size, 'webp', THUMBNAIL_QUALITY),
      };
    }),
  reencode: (blob, format) =>
    withBitmap(blob, (bitmap) => {
      const whole = { originX: 0, originY: 0, width: bitmap.width, height: bitmap.height };
      return encode(bitmap, whole, copySize(bitmap), format, COPY_QUALITY);
    }),
});
