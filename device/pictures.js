import { Image } from 'expo-image';
import { openStored } from './files';
import { withImage } from './manipulator';
import {
  centreSquare,
  COPY_QUALITY,
  copySize,
  scaled,
  THUMBNAIL_QUALITY,
  THUMBNAIL_SIDE,
} from './picture-sizes';

/** A square temporary file, and the upright size of the `original`. WebP keeps transparency. */
export async function makeThumbnail({ uri, width, height }) {
  const limit = scaled({ width, height }, THUMBNAIL_SIDE / Math.min(width, height));
  const saved = await withImage(uri, { limit }, (small) =>
    withImage(small, { edit: (context) => context.crop(centreSquare(small)) }, (square) =>
      square.saveAsync({ format: 'webp', compress: THUMBNAIL_QUALITY }),
    ),
  );
  return { uri: saved.uri, original: { width, height } };
}

export async function copyWithoutMetadata(picture, format) {
  // Android's gallery may not know a screenshot's size.
  const limit = picture.width && picture.height ? copySize(picture) : undefined;
  const saved = await withImage(picture.uri, { limit }, (image) =>
    image.saveAsync({ format, compress: COPY_QUALITY }),
  );
  return saved.uri;
}

export const openForDisplay = openStored;

export const forgetShownPictures = () => Image.clearMemoryCache();
