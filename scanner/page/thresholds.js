import { eachRow, stage } from './bands';
import { emptyLike, filter, gridOver, largest, total } from './grid';

// A threshold is made of these shares of the darkness on nearby edges and of the darkest nearby ink.
const EDGE_SHARE = 0.54;
const INK_SHARE = 0.13;

/** The length of a gradient, near enough, and far cheaper than a square root without a JIT. */
export function slopeOf(across, down) {
  // At the page's top and bottom a neighbour is missing, and `| 0` turns the NaN into 0.
  const x = (across < 0 ? -across : across) | 0;
  const y = (down < 0 ? -down : down) | 0;
  return x > y ? x + (y >> 2) : y + (x >> 2);
}

function gatherRow({ data, width }, sums, floor, step, y) {
  const { cell } = sums.peaks;
  const peaks = sums.peaks.values;
  const weights = sums.weights.values;
  const edges = sums.edges.values;
  const firstCell = ((y / cell) | 0) * sums.peaks.width;
  const start = y * width;
  const stride = step * width;
  for (let at = start, end = start + width; at < end; at += step) {
    const darkness = data[at];
    if (darkness <= floor) continue;
    const index = firstCell + (((at - start) / cell) | 0);
    const across = data[at + step] - data[at - step];
    const slope = slopeOf(across, data[at + stride] - data[at - stride]) + 1;
    const weight = slope * slope * slope;
    weights[index] += weight;
    edges[index] += weight * darkness;
    if (darkness > peaks[index]) peaks[index] = darkness;
  }
}

/**
 * Returns `thresholds`, the darkness at which ink begins at each corner of a grid. It follows the
 * steepest edges nearby, so that faint and heavy print are each cut at their own outline, and never
 * sinks below `floor`. `heaviest` holds the darkest ink within a line or two of each cell.
 */
export function* findThresholds(page, { cell, step, floor }) {
  const peaks = gridOver(page, cell * 2);
  const sums = { peaks, weights: emptyLike(peaks), edges: emptyLike(peaks) };
  const rows = { width: page.width / step, height: Math.ceil(page.height / step) };
  yield* stage(
    0,
    0.7,
    eachRow(rows, (row) => gatherRow(page, sums, floor, step, row * step)),
  );

  const weights = yield* stage(0.7, 0.76, filter(sums.weights, total, 2, 1));
  const edges = yield* stage(0.76, 0.82, filter(sums.edges, total, 2, 1));
  const ink = yield* stage(0.82, 0.9, filter(peaks, largest, 3, 2));
  const heaviest = yield* stage(0.9, 1, filter(ink, largest, 3, 4));
  const values = ink.values.map((peak, at) => {
    const edge = edges.values[at] / (weights.values[at] || 1);
    // Inside a filled area there are no edges, and the ceiling keeps it black.
    const ceiling = Math.min(0.55 * peak, 105);
    return Math.max(floor, Math.min(ceiling, EDGE_SHARE * edge + INK_SHARE * peak));
  });
  return { thresholds: { ...peaks, values }, heaviest };
}
