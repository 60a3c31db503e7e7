import { surface } from '../canvas';
import { area, smallestFrame } from './frames';
import { intoPlanes } from './pixels';

const STRIDE = 32;
const INK = 0.2;
const LEAST_CERTAINTY = 0.4;
const LEAST_THICKNESS = 2;
// The detector marks a shrunken core of each line, and this much growth undoes that.
const GROWTH = 1.6;

/** Erases the patch at `start` from the map, and gives its outline and mean value. */
function takePatch(map, width, start) {
  const outline = [];
  const waiting = [start];
  let total = 0;
  let count = 0;
  while (waiting.length) {
    const seed = waiting.pop();
    if (map[seed] <= INK) continue;
    const y = Math.floor(seed / width);
    const row = y * width;
    let [from, to] = [seed, seed + 1];
    while (from > row && map[from - 1] > INK) from--;
    while (to < row + width && map[to] > INK) to++;
    for (let at = from; at < to; at++) {
      total += map[at];
      map[at] = 0;
      if (map[at - width] > INK) waiting.push(at - width);
      if (map[at + width] > INK) waiting.push(at + width);
    }
    count += to - from;
    for (const x of [from - row, to - row]) outline.push({ x, y }, { x, y: y + 1 });
  }
  return { outline, certainty: total / count };
}

/** Frames around the lines in the detector's map of probabilities, which this uses up. */
export function framesInMap(map, width) {
  const frames = [];
  for (let at = 0; at < map.length; at++) {
    if (map[at] <= INK) continue;
    const { outline, certainty } = takePatch(map, width, at);
    const core = smallestFrame(outline);
    if (certainty < LEAST_CERTAINTY) continue;
    if (Math.min(core.length, core.thickness) <= LEAST_THICKNESS) continue;
    const growth = (GROWTH * area(core)) / (core.length + core.thickness);
    frames.push({ ...core, length: core.length + growth, thickness: core.thickness + growth });
  }
  return frames;
}

/** Frames around the lines in a region, in the picture's pixels, as seen at the given scale. */
export async function findLines(models, picture, region, scale) {
  const [width, height] = [region.width * scale, region.height * scale];
  const padded = (side) => Math.ceil(side / STRIDE) * STRIDE;
  const context = surface({ width: padded(width), height: padded(height) }, 'grey');
  context.drawImage(picture, region.x, region.y, region.width, region.height, 0, 0, width, height);
  const map = await models.detect(intoPlanes(context));
  return framesInMap(map, padded(width)).map((frame) => ({
    x: region.x + frame.x / scale,
    y: region.y + frame.y / scale,
    length: frame.length / scale,
    thickness: frame.thickness / scale,
    angle: frame.angle,
  }));
}
