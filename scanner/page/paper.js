import { eachRow, stage } from './bands';
import { findFills } from './fills';
import { close, emptyLike, filter, gridOver, smallest } from './grid';

// Dark things up to about twice this many cells wide count as strokes. Wider ones may be fills.
const STROKE_RADIUS = 2;
// A pixel's shade is its lightness against the paper estimate, which has this shade.
const FULL_SHADE = 200;
// However smooth the paper, ink takes away at least this much of its light (out of 255).
const LEAST_INK = 12;

/** Sixteen pixels of a cell, on a slanted lattice so that no row or column of it goes unseen. */
function sampleOffsets(width, cell) {
  return Array.from({ length: 16 }, (_, index) => {
    const across = (index % 4) * 4 + (index >> 2);
    return ((index * cell) >> 4) * width + ((across * cell) >> 4);
  });
}

function measureCells({ data, width, height }, offsets, lightest, darkest, row) {
  const { cell } = lightest;
  // Cells that overhang the page are moved back onto it.
  const rowStart = Math.max(0, Math.min(row * cell, height - cell)) * width;
  const lastLeft = Math.max(0, width - cell);
  for (let column = 0; column < lightest.width; column++) {
    const corner = rowStart + (column * cell < lastLeft ? column * cell : lastLeft);
    let high = 1;
    let low = 255;
    for (let sample = 0; sample < 16; sample++) {
      const grey = data[corner + offsets[sample]];
      if (grey > high) high = grey;
      if (grey < low) low = grey;
    }
    lightest.values[row * lightest.width + column] = high;
    darkest.values[row * lightest.width + column] = low;
  }
}

function countShades({ data, width }, paper, row, counts) {
  const { values, cell } = paper;
  for (let x = 0, at = row * paper.width; x < width; x += cell, at++) {
    counts[((data[row * cell * width + x] / values[at]) * FULL_SHADE + 0.5) | 0]++;
  }
}

/**
 * The estimate follows the paper's lightest grain. Returns the `typical` paper as a share of it,
 * and the `grain` (a standard deviation, in darkness), read from the light side, where no ink is.
 */
function* measureGrain(page, paper) {
  const counts = new Uint32Array(256);
  const rows = { width: paper.width, height: paper.height - 1 };
  yield* eachRow(rows, (row) => countShades(page, paper, row, counts));
  const popularity = (shade) =>
    [1, 2, 3, 4, 3, 2, 1].reduce((sum, weight, at) => sum + weight * counts[shade + at - 3], 0);
  let commonest = FULL_SHADE;
  for (let shade = 0.7 * FULL_SHADE; shade <= FULL_SHADE + 10; shade++) {
    if (popularity(shade) > popularity(commonest)) commonest = shade;
  }
  let [lighter, excess] = [1, 0];
  for (let shade = commonest; shade < FULL_SHADE + 30; shade++) {
    lighter += counts[shade];
    excess += counts[shade] * (shade - commonest);
  }
  // For a normal spread, the deviation is 1.25 times the mean distance from the middle.
  return { typical: commonest / FULL_SHADE, grain: (1.25 * 255 * excess) / lighter / commonest };
}

/** Writes the darkness of one row of cells, and passes over the cells that are bare paper. */
function levelCells({ data, width, height }, darkness, { paper, darkest, typical, floor }, row) {
  const { values, cell } = paper;
  const scale = 255 / typical;
  const top = row * cell;
  const bottom = Math.min(top + cell, height);
  for (let left = 0, at = row * paper.width; left < width; left += cell, at++) {
    const topLeft = scale / values[at];
    const topRight = scale / values[at + 1];
    const bottomLeft = scale / values[at + paper.width];
    const bottomRight = scale / values[at + paper.width + 1];
    const meanGain = (topLeft + topRight + bottomLeft + bottomRight) / 4;
    if (255 - darkest.values[at] * meanGain < 0.7 * floor) continue;

    const length = left + cell < width ? cell : width - left;
    for (let y = top; y < bottom; y++) {
      const down = (y - top + 0.5) / cell;
      let gain = topLeft + (bottomLeft - topLeft) * down;
      const rise = (topRight + (bottomRight - topRight) * down - gain) / cell;
      for (let pixel = y * width + left, end = pixel + length; pixel < end; pixel++, gain += rise) {
        darkness[pixel] = 255 - data[pixel] * gain;
      }
    }
  }
}

/**
 * Divides out the paper, with its shadows, stains and tint. Returns:
 * - `darkness`, a page that runs from 0 for bare paper to 255 for black;
 * - the paper's `grain`, and the `floor` of darkness below which nothing is ink;
 * - `pictures`, a grid that marks the cells of photographs.
 */
export function* removePaper(page, cell) {
  const lightest = gridOver(page, cell);
  const darkest = emptyLike(lightest);
  const offsets = sampleOffsets(page.width, cell);
  const measure = (row) => measureCells(page, offsets, lightest, darkest, row);
  yield* stage(0, 0.15, eachRow({ width: lightest.width * 4, height: lightest.height }, measure));

  const bare = yield* stage(0.15, 0.25, close(lightest, STROKE_RADIUS));
  const { underFills, pictures } = yield* stage(0.25, 0.45, findFills(bare, darkest));
  // On a shadow's edge a cell's lightest pixel is on its lit side: the darkest of the four cells
  // around a corner gives the light at that corner.
  const paper = yield* stage(0.45, 0.48, filter(underFills, smallest, 1, 0));
  const { typical, grain } = yield* stage(0.48, 0.5, measureGrain(page, paper));

  const floor = Math.max(LEAST_INK, 2.8 * grain);
  const data = new Uint8ClampedArray(page.data.length);
  const level = (row) => levelCells(page, data, { paper, darkest, typical, floor }, row);
  yield* stage(0.5, 1, eachRow({ width: page.width * cell, height: paper.height - 1 }, level));
  return { darkness: { ...page, data }, grain, floor, pictures };
}
