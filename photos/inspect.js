import { load as loadTags } from 'exifreader';
import { readBytes } from '../device/files';
import { Refusal } from './failures';
import { formatOf } from './formats';

const MAX_MEGABYTES = 200;
const MAX_MEGAPIXELS = 250;
const WINDOW_BYTES = 16 * 2 ** 20;
const EXIF_DATE = /^([12]\d{3})[:-](0[1-9]|1[0-2])[:-](0[1-9]|[12]\d|3[01])[ T](\d\d:\d\d:\d\d)/;
const SCREENSHOT = /screen[ _-]?shot/i;

function readTags(head) {
  try {
    return loadTags(new DataView(head.buffer, head.byteOffset, head.byteLength), {
      excludeTags: { xmp: true, icc: true, mpf: true, thumbnail: true, makerNotes: true },
    });
  } catch {
    // Damaged metadata does not make the picture unusable; the decoder has the last word.
    return {};
  }
}

const statedSize = (tags) =>
  [
    tags['Image Width'] ?? tags.ImageWidth,
    tags['Image Height'] ?? tags.ImageHeight ?? tags.ImageLength,
  ].map((tag) => tag?.value ?? 0);

function takenAt(tags) {
  const [, year, month, day, time] = EXIF_DATE.exec(tags.DateTimeOriginal?.description) ?? [];
  const [offset = ''] = /^[+-]\d\d:\d\d$/.exec(tags.OffsetTimeOriginal?.description) ?? [];
  return year ? `${year}-${month}-${day}T${time}${offset}` : null;
}

/** What a picked file says of itself, or a Refusal naming what is wrong. Nothing is decoded. */
export async function inspectPicture({ uri, name, size }) {
  if (size === 0) throw new Refusal('The file is empty');
  if (size > MAX_MEGABYTES * 1e6) throw new Refusal(`The file is larger than ${MAX_MEGABYTES} MB`);

  const head = await readBytes(uri, 0, Math.min(size, WINDOW_BYTES));
  const format = formatOf(head);
  if (!format) throw new Refusal('The file is not an image that the app can open');

  const tags = readTags(head);
  const [width, height] = format.sizeOf?.(head) ?? statedSize(tags);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(`The image is larger than ${MAX_MEGAPIXELS} megapixels`);
  }

  const tail = size > head.length ? await readBytes(uri, size - WINDOW_BYTES, WINDOW_BYTES) : head;
  if (!format.isWhole({ head, tail, size })) {
    throw new Refusal('The file is incomplete: its end is cut off');
  }
  return {
    extension: format.extension,
    takenAt: takenAt(tags),
    isScreenshot: SCREENSHOT.test(`${name} ${tags.UserComment?.description}`),
  };
}
