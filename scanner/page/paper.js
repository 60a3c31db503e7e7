import { eachRow, stage } from './bands';
import { findFills } from './fills';
import { close, emptyLike, filter, gridOver, readLine, smallest } from './grid';

// Dark things up to about twice this many cells wide count as strokes. Wider ones may be fills.
const STROKE_RADIUS = 2;
// A pixel's shade is its lightness against the paper estimate, which has this shade.
const FULL_SHADE = 200;

function measureCells({ data, width, height }, lightest, darkest, row, step) {
  const { cell } = lightest;
  const top = Math.min(row * cell, height - 1);
  const bottom = Math.min(top + cell, height);
  for (let column = 0; column < lightest.width; column++) {
    const left = column * cell < width ? column * cell : width - 1;
    const length = left + cell < width ? cell : width - left;
    let high = 1;
    let low = 255;
    for (let y = top; y < bottom; y += step) {
      for (let at = y * width + left, end = at + length; at < end; at += step) {
        const grey = data[at];
        if (grey > high) high = grey;
        if (grey < low) low = grey;
      }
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

function levelRow({ data, width }, line, cell, typical, y) {
  const scale = 255 / typical;
  const rowEnd = (y + 1) * width;
  let gain = scale / line[0];
  for (let at = y * width, column = 1; at < rowEnd; column++) {
    const slope = (scale / line[column] - gain) / cell;
    for (const end = at + cell < rowEnd ? at + cell : rowEnd; at < end; at++, gain += slope) {
      const darkness = (255.5 - data[at] * gain) | 0;
      data[at] = darkness > 0 ? darkness : 0;
    }
  }
}

/**
 * Divides out the paper, with its shadows, stains and tint. Afterwards each pixel holds its
 * darkness: 0 for bare paper and 255 for black. Returns the paper's `grain`, and `pictures`, a grid
 * that marks the cells of photographs.
 */
export function* removePaper(page, { cell, step }) {
  const lightest = gridOver(page, cell);
  const darkest = emptyLike(lightest);
  const cellRows = { width: lightest.width * 8, height: lightest.height };
  yield* stage(
    0,
    0.15,
    eachRow(cellRows, (row) => measureCells(page, lightest, darkest, row, step)),
  );

  const bare = yield* stage(0.15, 0.25, close(lightest, STROKE_RADIUS));
  const { underFills, pictures } = yield* stage(0.25, 0.45, findFills(bare, darkest));
  // On a shadow's edge a cell's lightest pixel is on its lit side: the darkest of the four cells
  // around a corner gives the light at that corner.
  const paper = yield* stage(0.45, 0.48, filter(underFills, smallest, 1, 0));
  const { typical, grain } = yield* stage(0.48, 0.5, measureGrain(page, paper));

  const line = new Float32Array(paper.width);
  const level = (y) => {
    readLine(paper, y, line);
    levelRow(page, line, cell, typical, y);
  };
  yield* stage(0.5, 1, eachRow(page, level));
  return { grain, pictures };
}
