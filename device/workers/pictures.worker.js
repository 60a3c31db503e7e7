import { expose } from 'comlink';
import {
  centreSquare,
  COPY_QUALITY,
  copySize,
  scaled,
  THUMBNAIL_QUALITY,
  THUMBNAIL_SIDE,
} from '../picture-sizes';
import { drawn, intoBlob, surface } from './canvas';
import { withBitmap } from './decode';

async function thumbnailOf(bitmap) {
  const square = centreSquare(bitmap);
  const size = scaled(square, THUMBNAIL_SIDE / square.width);
  const context = surface(size);
  const from = [square.originX, square.originY, square.width, square.height];
  context.drawImage(bitmap, ...from, 0, 0, size.width, size.height);
  return {
    original: { width: bitmap.width, height: bitmap.height },
    blob: await intoBlob(context, { format: 'webp', quality: THUMBNAIL_QUALITY }),
  };
}

const copyOf = (bitmap, format) =>
  intoBlob(drawn(bitmap, copySize(bitmap), format === 'jpeg' && 'white'), {
    format,
    quality: COPY_QUALITY,
  });

expose({
  thumbnail: (blob) => withBitmap(blob, thumbnailOf),
  reencode: (blob, format) => withBitmap(blob, (bitmap) => copyOf(bitmap, format)),
});
