import { LINES, cornersOf, forEachCandidate } from '../../scanner/edges/candidates';
import { thumbnailOf } from '../../scanner/edges/thumbnail';
import { overlapOf } from '../../test/support/overlap';

// An outline that overlaps the page this much less than the best one is wanted e times less.
const OVERLAP_SCALE = 0.02;
const LEAST_OVERLAP = 0.8;

/**
 * A scene's candidates with the probability `wanted` for each, all zero in an empty scene.
 * Null when there is nothing to learn: no candidate, or none near the page.
 */
export function exampleOf({ frame, corners }) {
  const thumbnail = thumbnailOf(frame);
  const sideIndexes = new Map();
  const indexOf = (side) => {
    if (!sideIndexes.has(side)) sideIndexes.set(side, sideIndexes.size);
    return sideIndexes.get(side);
  };
  const sideLists = [];
  const outlines = [];
  const overlaps = [];
  forEachCandidate(thumbnail, LINES.captured, (sides, features) => {
    sideLists.push(...sides.map(indexOf));
    outlines.push([...features]);
    overlaps.push(corners ? overlapOf(cornersOf(sides, thumbnail, frame), corners) : 0);
  });
  const best = Math.max(...overlaps);
  if (!outlines.length || (corners && best < LEAST_OVERLAP)) return null;
  const merits = overlaps.map((overlap) =>
    corners ? Math.exp((overlap - best) / OVERLAP_SCALE) : 0,
  );
  const total = merits.reduce((sum, merit) => sum + merit) || 1;
  const table = (rows) => ({ values: Float32Array.from(rows.flat()), columns: rows[0].length });
  return {
    sides: table([...sideIndexes.keys()].map(({ features }) => features)),
    outlines: table(outlines),
    sideLists: Int32Array.from(sideLists),
    wanted: Float32Array.from(merits, (merit) => merit / total),
  };
}

/** Rescales the tables' columns in place to mean 0 and deviation 1, and returns what it took. */
export function standardise(tables) {
  const { columns } = tables[0];
  const [sums, squares] = [new Float64Array(columns), new Float64Array(columns)];
  let rows = 0;
  for (const { values } of tables) {
    rows += values.length / columns;
    for (let i = 0; i < values.length; i++) {
      sums[i % columns] += values[i];
      squares[i % columns] += values[i] * values[i];
    }
  }
  const means = sums.map((sum) => sum / rows);
  const deviations = squares.map((square, i) => Math.sqrt(square / rows - means[i] ** 2));
  for (const { values } of tables) {
    for (let i = 0; i < values.length; i++) {
      values[i] = (values[i] - means[i % columns]) / deviations[i % columns];
    }
  }
  return { means, deviations };
}
