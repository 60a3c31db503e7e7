import { distance, homography, project } from '../geometry';
import { eachRow } from './bands';
import { colourSampler, greySampler } from './samplers';

// Perspective is worked out exactly this many times a row, and is a straight walk in between.
const SPANS_PER_ROW = 32;

/** How far apart a sampler's taps lie: about half of a page pixel's footprint in the frame. */
function tapGap(frame, [topLeft, topRight, bottomRight, bottomLeft], { width }) {
  const footprint = (distance(topLeft, topRight) + distance(bottomLeft, bottomRight)) / 2 / width;
  const widest = Math.min(frame.width, frame.height) - 1;
  return Math.min(widest, Math.max(1, Math.round(footprint / 2 + 0.3)));
}

/** The page's typical red, green and blue, which stand in for any part that the camera missed. */
function paperColour({ data, width, height }, map) {
  const pixels = Array.from({ length: 81 }, (_, index) =>
    project(map, [((index % 9) + 0.5) / 9, (Math.floor(index / 9) + 0.5) / 9]),
  )
    .filter(([x, y]) => x >= 0 && y >= 0 && x < width && y < height)
    .map(([x, y]) => 4 * (Math.floor(y) * width + Math.floor(x)))
    .sort((one, other) => data[one + 1] - data[other + 1]);
  const middle = pixels[pixels.length >> 1];
  return pixels.length ? [data[middle], data[middle + 1], data[middle + 2]] : [255, 255, 255];
}

function warpRow({ frame, map, size, gap, sampler, paper, pixels }, row) {
  const { width } = size;
  const v = (row + 0.5) / size.height;
  const [xPerColumn, yPerColumn, depthPerColumn] = [map[0] / width, map[3] / width, map[6] / width];
  const x0 = map[1] * v + map[2] + xPerColumn / 2;
  const y0 = map[4] * v + map[5] + yPerColumn / 2;
  const depth0 = map[7] * v + map[8] + depthPerColumn / 2;
  // Positions are those of the first tap, which leaves room for the others up to these limits.
  const shift = gap / 2;
  const lastX = frame.width - gap - 1e-6;
  const lastY = frame.height - gap - 1e-6;
  const span = Math.ceil(width / SPANS_PER_ROW);

  let x = x0 / depth0 - shift;
  let y = y0 / depth0 - shift;
  for (let column = 0; column < width; column += span) {
    const count = column + span > width ? width - column : span;
    const end = column + count;
    const depth = depth0 + depthPerColumn * end;
    const endX = (x0 + xPerColumn * end) / depth - shift;
    const endY = (y0 + yPerColumn * end) / depth - shift;
    const dx = (endX - x) / count;
    const dy = (endY - y) / count;
    const at = row * width + column;
    const startsInside = x >= 0 && y >= 0 && x <= lastX && y <= lastY;
    if (startsInside && endX >= 0 && endY >= 0 && endX <= lastX && endY <= lastY) {
      sampler.fill(pixels, at, count, x, y, dx, dy);
    } else {
      for (let step = 0; step < count; step++, x += dx, y += dy) {
        const nearX = x < 0 ? 0 : x > lastX ? lastX : x;
        const nearY = y < 0 ? 0 : y > lastY ? lastY : y;
        const missed = (x - nearX) ** 2 + (y - nearY) ** 2 > gap * gap;
        if (missed) pixels[at + step] = paper;
        else sampler.fill(pixels, at + step, 1, nearX, nearY, 0, 0);
      }
    }
    x = endX;
    y = endY;
  }
}

/** Flattens what lies within `corners` to a page of `size`, in grey or in colour. */
export function* warp(frame, corners, size, colour) {
  const map = homography(corners);
  const gap = tapGap(frame, corners, size);
  const sampler = (colour ? colourSampler : greySampler)(frame, gap);
  const paper = sampler.pack(...paperColour(frame, map));
  const pixels = new sampler.Pixels(size.width * size.height);
  const job = { frame, map, size, gap, sampler, paper, pixels };
  yield* eachRow(size, (row) => warpRow(job, row));
  return { data: new Uint8ClampedArray(pixels.buffer), ...size, channels: sampler.channels };
}
