// Follows a page's edge along a rough line, through bends, folds and whatever lies across it.

import { pointOn } from './line';
import { stepsAcross } from './strip';

const PROBES = 36;
// Distances below count in cells: this many make the frame's long side.
const CELLS = 420;
const ROUGH_ERROR = 3;
const FAINTEST_STEP = 2.5;
const STEEPEST_BEND = 0.8;
// Costs, against the gain of 1 for each probe that the path finds an edge at.
const BEND_COST = 0.12;
const STRAY_COST = 0.008;
// The share of a side's usual contrast that counts as a clear edge, and the bonus for more.
const CLEAR_SHARE = 0.5;
const BOLDNESS_BONUS = 0.15;
const REVERSED_WORTH = 0.5;

const BRIGHT_PAGE_BIAS = 1.3;

export const cellOf = ({ width, height }) => Math.max(1, Math.max(width, height) / CELLS);

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** The largest value, times `sign`, that lies where the rough line could be meant to. */
function peakNear(row, middle, sign) {
  let peak = 0;
  for (let i = middle - ROUGH_ERROR; i <= middle + ROUGH_ERROR; i++)
    peak = Math.max(peak, sign * row[i]);
  return peak;
}

/** The usual step near the rough line: positive for a page brighter than the desk. */
function usualStep(rows, middle) {
  const rising = median(rows.map((steps) => peakNear(steps, middle, 1)));
  const falling = -median(rows.map((steps) => peakNear(steps, middle, -1)));
  return rising * BRIGHT_PAGE_BIAS > -falling
    ? Math.max(rising, FAINTEST_STEP)
    : Math.min(falling, -FAINTEST_STEP);
}

/** How much each place looks like this side's edge. Bolder edges nearby gain little over it. */
function gainsOf(steps, usual) {
  const gains = new Array(steps.length).fill(0);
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

/** The probe around which the rough line is most surely on the edge. */
function anchorOf(gains, middle) {
  const near = gains.map((row) => peakNear(row, middle, 1));
  const around = near.map((_, probe) =>
    near.slice(Math.max(0, probe - 4), probe + 5).reduce((sum, gain) => sum + gain),
  );
  return around.indexOf(Math.max(...around));
}

/** The path, one place per probe, with the most gain for the least bending and straying. */
function bestPath(gains, middle, longestMove) {
  const count = gains[0].length;
  const origins = gains.map(() => new Array(count).fill(0));
  const anchor = anchorOf(gains, middle);
  let totals = new Float32Array(count);
  let spare = new Float32Array(count);
  gains.forEach((row, probe) => {
    const before = totals;
    const origin = origins[probe];
    totals = spare;
    spare = before;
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
    // Pinned to the rough line once, the path cannot settle on another edge that runs beside it.
    if (probe === anchor)
      totals.fill(-Infinity, 0, middle - ROUGH_ERROR).fill(-Infinity, middle + ROUGH_ERROR + 1);
  });
  const path = [totals.indexOf(Math.max(...totals))];
  for (let probe = gains.length - 1; probe > 0; probe--) path.unshift(origins[probe][path[0]]);
  return path;
}

/** How far inside the line the edge lies, to a fraction of a pixel: the centre of its slope. */
function pinpoint(frame, line, along, shift, sign) {
  const cell = cellOf(frame);
  const count = 11;
  const spacing = Math.max(0.5, cell / 3);
  const steps = stepsAcross(frame, line, along, { count, spacing, breadth: cell / 2, shift });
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
  const strip = { count: 2 * middle + 1, spacing: cell, breadth: cell, shift: 0 };
  const rows = alongs.map((along) => stepsAcross(frame, line, along, strip));
  const usual = usualStep(rows, middle);
  const gains = rows.map((steps) => gainsOf(steps, usual));
  return bestPath(gains, middle, Math.ceil((STEEPEST_BEND * gap) / cell)).map((place, probe) => {
    if (gains[probe][place] < REVERSED_WORTH) return null;
    const along = alongs[probe];
    const sign = Math.sign(rows[probe][place]);
    return pointOn(line, along, pinpoint(frame, line, along, (place - middle) * cell, sign));
  });
}
