export const THUMBNAIL_SIDE = 208;
const WHITE_PERCENTILE = 0.97;

/** The frame's pixels as one 32-bit word each, red in the lowest byte. */
function wordsOf({ data }) {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return new Int32Array(aligned.buffer, aligned.byteOffset, aligned.length >> 2);
}

/** Two evenly spread source positions for each of `cells` cells. */
function tapsAlong(size, cells, stride) {
  const taps = new Int32Array(cells * 2);
  for (let i = 0; i < taps.length; i++) {
    taps[i] = Math.floor(((i + 0.5) * size) / taps.length) * stride;
  }
  return taps;
}

/** Averages four pixels per cell whatever the frame's size, so a capture costs what a still does. */
function shrink(frame, width, height) {
  const words = wordsOf(frame);
  const columns = tapsAlong(frame.width, width, 1);
  const rows = tapsAlong(frame.height, height, frame.width);
  const grey = new Uint8Array(width * height);
  const warm = new Int16Array(width * height);
  const green = new Int16Array(width * height);
  for (let y = 0, i = 0; y < height; y++) {
    const upper = rows[2 * y];
    const lower = rows[2 * y + 1];
    for (let x = 0, end = 2 * width; x < end; x += 2, i++) {
      const left = columns[x];
      const right = columns[x + 1];
      const a = words[upper + left];
      const b = words[upper + right];
      const c = words[lower + left];
      const d = words[lower + right];
      const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const greens = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 7;
      const reds = redAndBlue & 0xffff;
      const blues = redAndBlue >> 16;
      grey[i] = (reds + greens + blues) >> 4;
      warm[i] = (reds - blues) >> 2;
      green[i] = (greens - reds - blues) >> 2;
    }
  }
  return { grey, warm, green };
}

/** The brightest of each value and its two neighbours `step` apart, inverted if `flip` is 255. */
function spread(plane, step, flip) {
  const size = plane.length;
  const result = new Uint8Array(size);
  for (let start = 0; start < step; start++) {
    let before = plane[start];
    let here = before;
    let i = start;
    for (const last = size - step; i < last; i += step) {
      const after = plane[i + step];
      // Maxima without branches, which noise would make unpredictable.
      const rise = here - after;
      const pair = here - (rise & (rise >> 31));
      const lead = pair - before;
      result[i] = (pair - (lead & (lead >> 31))) ^ flip;
      before = here;
      here = after;
    }
    result[i] = (before > here ? before : here) ^ flip;
  }
  return result;
}

/** A 3 × 3 closing. Eroding is spreading the negative. */
function erasePrint(grey, width) {
  const negative = spread(spread(grey, 1, 0), width, 255);
  return spread(spread(negative, 1, 0), width, 255);
}

function whiteLevel(light) {
  const counts = new Int32Array(256);
  let total = 0;
  for (let i = 0; i < light.length; i += 13, total++) counts[light[i]]++;
  let level = 0;
  for (let seen = counts[0]; seen < total * WHITE_PERCENTILE; seen += counts[level]) level++;
  return Math.max(level, 32);
}

/**
 * The frame in small: `grey`, `light` (grey with the print erased), two
 * colour differences (`warm`, `green`) and `white`, the brightness that exposure is judged by.
 */
export function thumbnailOf(frame) {
  const scale = Math.min(1, THUMBNAIL_SIDE / Math.max(frame.width, frame.height));
  const width = Math.max(1, Math.round(frame.width * scale));
  const height = Math.max(1, Math.round(frame.height * scale));
  const { grey, warm, green } = shrink(frame, width, height);
  const light = erasePrint(grey, width);
  return { width, height, grey, light, warm, green, white: whiteLevel(light) };
}
