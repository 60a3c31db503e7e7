// Follows a page's edge along a rough line, through bends, folds and whatever lies across it.

import { pointOn } from './line';
import { readAcross, stepsIn } from './strip';

const PROBES = 36;
// Distances below count in cells: this many make the frame's long side.
const CELLS = 480;
const ROUGH_ERROR = 4;
const FAINTEST_STEP = 2.5;
const STEEPEST_BEND = 0.45;
// Costs, against the gain of 1 for each probe that the path finds an edge at.
const BEND_COST = 0.12;
const STRAY_COST = 0.008;
// The share of a side's usual contrast that counts as a clear edge, and the bonus for more.
const CLEAR_SHARE = 0.6;
const BOLDNESS_BONUS = 0.3;
const REVERSED_WORTH = 0.3;

export const cellOf = ({ width, height }) => Math.max(1, Math.max(width, height) / CELLS);

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** The usual step near the rough line: positive for a page brighter than the desk. */
function usualStep(rows, middle) {
  const nearby = rows.map((steps) =>
    steps.subarray(middle - ROUGH_ERROR, middle + ROUGH_ERROR + 1),
  );
  const rising = median(nearby.map((steps) => Math.max(...steps)));
  const falling = median(nearby.map((steps) => Math.min(...steps)));
  return rising * 2 > -falling
    ? Math.max(rising, FAINTEST_STEP)
    : Math.min(falling, -FAINTEST_STEP);
}

/** How much each place looks like this side's edge. Bolder edges nearby gain little over it. */
function gainsOf(steps, usual) {
  const gains = new Float32Array(steps.length);
  for (let i = 1; i < steps.length - 1; i++) {
    const step = steps[i];
    const isPeak = step * (step - steps[i - 1]) >= 0 && step * (step - steps[i + 1]) >= 0;
    if (!isPeak || (step < FAINTEST_STEP && step > -FAINTEST_STEP)) continue;
    const share = step / usual;
    const size = share < 0 ? -share : share;
    const gain =
      (size < CLEAR_SHARE ? size / CLEAR_SHARE : 1) + (BOLDNESS_BONUS * size) / (size + 1);
    gains[i] = share < 0 ? gain * REVERSED_WORTH : gain;
  }
  return gains;
}

/** The path, one place per probe, with the most gain for the least bending and straying. */
function bestPath(gains, middle, longestMove) {
  const count = gains[0].length;
  const origins = gains.map(() => new Int16Array(count));
  let totals = new Float32Array(count);
  gains.forEach((row, probe) => {
    const before = totals;
    const origin = origins[probe];
    totals = new Float32Array(count);
    for (let i = 0; i < count; i++) {
      let best = before[i];
      origin[i] = i;
      // Only an edge is worth moving to.
      for (let move = row[i] > 0 ? -longestMove : longestMove + 1; move <= longestMove; move++) {
        if (i + move < 0 || i + move >= count) continue;
        const total = before[i + move] - BEND_COST * (move < 0 ? -move : move);
        if (total <= best) continue;
        best = total;
        origin[i] = i + move;
      }
      totals[i] = best + row[i] - STRAY_COST * (i < middle ? middle - i : i - middle);
    }
  });
  const path = [totals.indexOf(Math.max(...totals))];
  for (let probe = gains.length - 1; probe > 0; probe--) path.unshift(origins[probe][path[0]]);
  return path;
}

/** How far inside the line the edge lies, to a fraction of a pixel: the centre of its slope. */
function pinpoint(frame, line, along, shift, sign) {
  const cell = cellOf(frame);
  const [count, spacing] = [13, Math.max(0.5, cell / 3)];
  const steps = stepsIn(
    readAcross(frame, line, along, { count, spacing, breadth: cell / 2, shift }),
    1,
  );
  let peak = 0;
  for (let i = 0; i < count; i++) peak = Math.max(peak, sign * steps[i]);
  let mass = 1e-6;
  let moment = 0;
  for (let i = 0; i < count; i++) {
    const weight = Math.max(0, sign * steps[i] - peak * 0.4);
    mass += weight;
    moment += weight * (i - (count - 1) / 2);
  }
  return shift + (spacing * moment) / mass;
}

/**
 * Looks for the edge up to `reach` cells from a line of some `length`. Returns a point for each of
 * the evenly spaced probes, or null where there is no clear edge.
 */
export function traceEdge(frame, line, reach) {
  const cell = cellOf(frame);
  const middle = Math.max(Math.round(reach), ROUGH_ERROR) + 2;
  const gap = line.length / PROBES;
  const alongs = Array.from({ length: PROBES }, (_, probe) => (probe + 0.5) * gap);
  const strip = { count: 2 * middle + 1, spacing: cell, breadth: cell * 1.2, shift: 0 };
  const rows = alongs.map((along) => stepsIn(readAcross(frame, line, along, strip), 1));
  const usual = usualStep(rows, middle);
  const gains = rows.map((steps) => gainsOf(steps, usual));
  return bestPath(gains, middle, Math.ceil((STEEPEST_BEND * gap) / cell)).map((place, probe) => {
    if (gains[probe][place] < REVERSED_WORTH) return null;
    const along = alongs[probe];
    const sign = Math.sign(rows[probe][place]);
    return pointOn(line, along, pinpoint(frame, line, along, (place - middle) * cell, sign));
  });
}
