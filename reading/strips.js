// Engines shrink what they are given, so a long picture is read as overlapping strips.

const MOST_PIXELS = 16_000_000;
const LONGEST_SIDE = 32_000;
const WIDEST = 2048;
const LONGEST_WHOLE = 2.5;
const STRIP_SHAPE = 2;
const SHORTEST_STRIP = 1280;
const OVERLAP = 0.15;

/** The size at which a picture is held while it is read. */
export function workingSize({ width, height }) {
  const scale = Math.min(
    1,
    WIDEST / Math.min(width, height),
    LONGEST_SIDE / Math.max(width, height),
    Math.sqrt(MOST_PIXELS / (width * height)),
  );
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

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

/** Joins the lines of successive strips. Of a line seen twice, the more complete sight stays. */
export function mergeStrips(strips) {
  const covers = (big, small) => sharedArea(big.box, small.box) > 0.7 * area(small.box);
  return strips.flatMap((lines, index) => {
    const [before = [], after = []] = [strips[index - 1], strips[index + 1]];
    return lines.filter(
      (line) =>
        !before.some((other) => area(other.box) >= area(line.box) && covers(other, line)) &&
        !after.some((other) => area(other.box) > area(line.box) && covers(other, line)),
    );
  });
}
