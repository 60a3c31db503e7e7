// Engines shrink what they are given, so a long picture is read as overlapping strips.
import { scaled } from '../device/picture-sizes';

const MOST_PIXELS = 16_000_000;
const LONGEST_SIDE = 32_000;
const SHORTER_SIDE = 2048;
// Long side over short side. A phone's screen is still read whole.
const LONGEST_WHOLE = 2.5;
const STRIP_SHAPE = 2;
const SHORTEST_STRIP = 1280;
const OVERLAP = 0.15;
// Letters this large, as a share of the long side, are legible without strips.
const LARGE_LETTERS = 1 / 80;

/** The size at which a picture is held while it is read. */
export const workingSize = ({ width, height }) =>
  scaled(
    { width, height },
    Math.min(
      SHORTER_SIDE / Math.min(width, height),
      LONGEST_SIDE / Math.max(width, height),
      Math.sqrt(MOST_PIXELS / (width * height)),
    ),
  );

/** Regions { x, y, width, height } that cover a picture: a single one, unless it is long. */
export function stripsOf({ width, height }) {
  const whole = { x: 0, y: 0, width, height };
  const [short, long] = [Math.min(width, height), Math.max(width, height)];
  const longestStrip = Math.max(short * STRIP_SHAPE, SHORTEST_STRIP);
  if (long <= Math.max(short * LONGEST_WHOLE, longestStrip)) return [whole];

  const overlap = longestStrip * OVERLAP;
  const count = Math.ceil((long - overlap) / (longestStrip - overlap));
  const length = Math.ceil((long - overlap) / count + overlap);
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round((index * (long - length)) / (count - 1));
    return width > height
      ? { ...whole, x: start, width: length }
      : { ...whole, y: start, height: length };
  });
}

const area = (box) => box.width * box.height;

function sharedArea(a, b) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

const covers = (big, small) => sharedArea(big, small) > 0.7 * area(small);

/** Joins the lines of successive strips. Of a line seen twice, the more complete sight stays. */
function mergeStrips(strips) {
  return strips.flatMap((lines, index) => {
    const [before = [], after = []] = [strips[index - 1], strips[index + 1]];
    return lines.filter(
      ({ box }) =>
        !before.some((other) => area(other.box) >= area(box) && covers(other.box, box)) &&
        !after.some((other) => area(other.box) > area(box) && covers(other.box, box)),
    );
  });
}

/** The lines of a whole picture, given `read`, which gives the lines in one region of it. */
export async function readInStrips(size, read) {
  const regions = stripsOf(size);
  const strips = [];
  for (const region of regions) strips.push(await read(region));
  if (regions.length === 1) return strips[0];

  // Every strip cuts a banner's large words, so those are taken from a look at the whole.
  const isLarge = ({ width, height }) =>
    Math.min(width, height) > LARGE_LETTERS * Math.max(size.width, size.height);
  const isCut = (box) => regions.every((region) => sharedArea(region, box) < 0.9 * area(box));
  const banners = (await read({ x: 0, y: 0, ...size })).filter(
    ({ box }) => isLarge(box) && isCut(box),
  );
  const isInBanner = (line) => banners.some((banner) => covers(banner.box, line.box));
  return [...banners, ...mergeStrips(strips).filter((line) => !isInBanner(line))];
}
