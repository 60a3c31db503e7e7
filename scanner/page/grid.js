// A grid holds one value for each square cell of the page: `{ values, width, height, cell }`.
// Light and thresholds change slowly, so working on cells costs a small share of working on pixels.
import { eachRow, stage } from './bands';

/** An empty grid over the page, with a spare row and column so that cell corners fit in it too. */
export function gridOver(page, cell) {
  const width = Math.ceil(page.width / cell) + 1;
  const height = Math.ceil(page.height / cell) + 1;
  return { values: new Float32Array(width * height), width, height, cell };
}

export const emptyLike = (grid) => ({ ...grid, values: new Float32Array(grid.values.length) });

// Each of these combines the values from `first` to `last`.
export function largest(source, first, last) {
  let result = source[first];
  for (let at = first + 1; at <= last; at++) {
    const value = source[at];
    if (value > result) result = value;
  }
  return result;
}

export function smallest(source, first, last) {
  let result = source[first];
  for (let at = first + 1; at <= last; at++) {
    const value = source[at];
    if (value < result) result = value;
  }
  return result;
}

export function total(source, first, last) {
  let result = 0;
  for (let at = first; at <= last; at++) result += source[at];
  return result;
}

/** Filters along one row and writes it as a column, so that two rounds cover both directions. */
function filterRow({ values, width, height }, target, row, combine, before, after) {
  const start = row * width;
  const end = start + width - 1;
  for (let at = start, to = row; at <= end; at++, to += height) {
    const first = at - before;
    const last = at + after;
    target[to] = combine(values, first < start ? start : first, last > end ? end : last);
  }
}

function* filterAndFlip(grid, combine, before, after) {
  const flipped = { ...emptyLike(grid), width: grid.height, height: grid.width };
  const cost = { width: grid.width * 2, height: grid.height };
  yield* eachRow(cost, (row) => filterRow(grid, flipped.values, row, combine, before, after));
  return flipped;
}

/**
 * Combines each cell with those from `before` cells up and left to `after` down and right. With
 * `after` one less than `before` the window centres on the cell's top left corner.
 */
export function* filter(grid, combine, before, after = before) {
  const flipped = yield* stage(0, 0.5, filterAndFlip(grid, combine, before, after));
  return yield* stage(0.5, 1, filterAndFlip(flipped, combine, before, after));
}

/** Spreads light and shrinks it back. This erases narrow dark things and moves no wide one's edge. */
export function* close(grid, radius) {
  const spread = yield* stage(0, 0.5, filter(grid, largest, radius));
  return yield* stage(0.5, 1, filter(spread, smallest, radius));
}

/** For a grid of values at cell corners, writes those that pixel row `y` crosses into `line`. */
export function readLine({ values, width, cell }, y, line) {
  const row = (y / cell) | 0;
  const down = (y + 0.5) / cell - row;
  for (let column = 0, at = row * width; column < width; column++, at++) {
    const above = values[at];
    line[column] = above + (values[at + width] - above) * down;
  }
}
