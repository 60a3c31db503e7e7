// The phone's text engine: ML Kit on Android and Vision on iOS. text-engine.web.js is its twin.
import { recognizeText } from 'expo-mlkit-ocr';
import { discard } from './files';
import { withImage } from './manipulator';
import { AS_JPEG, flatten } from './flatten';

/** Neither ML Kit nor Vision promises to, so the caller tries other turns. */
export const READS_TURNED_TEXT = false;

/** Saves an edited copy of a picture for the length of `job`, since the engine takes only files. */
async function withCopy(uri, changes, job) {
  const copy = await withImage(uri, changes, (image) => image.saveAsync(AS_JPEG));
  try {
    return await job(copy.uri);
  } finally {
    discard(copy.uri);
  }
}

/**
 * Holds a picture, upright, opaque and scaled to `size`, until `close`. `read` takes a region
 * { x, y, width, height } and clockwise degrees to turn it by, and gives its lines in reading
 * order as { text, box, angle, confidence }. A box is relative to the turned region. Only the
 * browser's engine gives the rows' angle, in clockwise radians, and a confidence.
 */
export async function openPicture(fileUri, size) {
  const exactly = { limit: size, edit: (context) => context.resize(size) };
  const uri = await withImage(fileUri, exactly, flatten);
  return {
    async read({ x, y, width, height }, turn) {
      const edit = (context) =>
        context.crop({ originX: x, originY: y, width, height }).rotate(turn);
      const isAsHeld = turn === 0 && width === size.width && height === size.height;
      const { blocks } = await (isAsHeld
        ? recognizeText(uri)
        : withCopy(uri, { edit }, recognizeText));
      return blocks
        .flatMap((block) => block.lines)
        .map(({ text, boundingBox }) => ({
          text,
          // Android sends an empty object for a line that it can't place.
          box: { x: 0, y: 0, width: 0, height: 0, ...boundingBox },
        }));
    },
    close: async () => discard(uri),
  };
}
