import { eachRow } from './bands';
import { readLine } from './grid';
import {
  addMark,
  AREA,
  CONTACT,
  CROSSING_SLOPES,
  CROSSINGS,
  DARKNESSES,
  FIELDS,
  HOLES,
  INSET,
  merge,
  noMarks,
  PEAK,
  RIVAL,
  SLOPES,
  STEEPEST,
  wholeOf,
} from './marks';
import { slopeOf } from './thresholds';

/** The mark that a run belongs to: all those that it touches in the row above, or a new one. */
function joinAbove(job, start, end) {
  const { marks, above } = job;
  const count = above.length;
  let run = job.passed;
  while (run < count && above[run + 1] < start) run += 3;
  job.passed = run;
  let mark = -1;
  for (; run < count && above[run] <= end; run += 3) {
    const touched = wholeOf(marks, above[run + 2]);
    if (mark < 0) mark = touched;
    else if (touched !== mark) merge(marks, mark, touched);
    else marks.table[mark * FIELDS + HOLES]++;
  }
  return mark < 0 ? addMark(marks) : mark;
}

/** Notes where a run lies: how near the paper's edges, and how near heavier ink. */
function notePlace({ marks: { table }, edges, heaviest }, fields, y, start, end) {
  const { values, width, cell } = heaviest;
  const rival = values[((y / cell) | 0) * width + ((start / cell) | 0)];
  if (rival > table[fields + RIVAL]) table[fields + RIVAL] = rival;

  const { top, right, bottom, left } = edges;
  const down = y - top < bottom - y ? y - top : bottom - y;
  const across = end - left < right - start ? end - left : right - start;
  const inset = down < across ? down : across;
  if (inset > table[fields + INSET]) table[fields + INSET] = inset;
  if (down === 0) table[fields + CONTACT] += end - start;
  else if (start === left || end > right) table[fields + CONTACT]++;
}

// Hermes copies every variable of a loop at each `break` and `continue`, so the pixel loops here
// are kept apart, each in a small function.

function nextDark(data, from, end, faintest) {
  let at = from;
  while (at < end && data[at] <= faintest) at++;
  return at;
}

/** Draws from `start` until the ink ends. Returns that place, and leaves the run's sums in `run`. */
function drawRun(
  { page: { data, width }, drawn, line, cell, step, faintest, pen, run },
  rowStart,
  start,
) {
  const { foot, middle, top, soften, edgeBonus } = pen;
  const lighten = 127.5 / (middle - foot);
  const darken = 127.5 / (top - middle);
  const stride = step * width;
  const rowEnd = rowStart + width;
  let area = 0;
  let slopes = 0;
  let darknesses = 0;
  let peak = 0;
  let steepest = 0;
  // The last pixel's squared slope if it was ink, and otherwise 0.
  let inkSlope = 0;
  let at = start;
  for (; at < rowEnd; at++) {
    const darkness = data[at];
    const left = data[at - step];
    const right = data[at + step];
    const up = data[at - stride];
    const down = data[at + stride];
    const slope = slopeOf(right - left, down - up);
    const curvature = (4 * darkness - left - right - up - down) | 0;
    const position = (at - rowStart) / cell;
    const column = position | 0;
    const before = line[column];
    const threshold = before + (line[column + 1] - before) * (position - column);
    const strength = (darkness - soften * curvature + edgeBonus * slope) / threshold;
    const squaredSlope = slope * slope + 1;
    if (strength <= foot || darkness <= faintest) break;

    if (strength > middle) {
      drawn[at] = (top - strength) * darken;
      if (inkSlope === 0) {
        run.crossings += 2;
        run.crossingSlopes += squaredSlope;
      }
      inkSlope = squaredSlope;
      area++;
    } else {
      drawn[at] = 255 - (strength - foot) * lighten;
      run.crossingSlopes += inkSlope;
      inkSlope = 0;
    }
    slopes += squaredSlope;
    darknesses += darkness * darkness;
    if (darkness > peak) peak = darkness;
    if (slope > steepest) steepest = slope;
  }
  run.crossingSlopes += inkSlope;
  run.area = area;
  run.slopes = slopes;
  run.darknesses = darknesses;
  run.peak = peak;
  run.steepest = steepest;
  return at;
}

/** Adds the run just drawn to its mark, and to the row's list. */
function keepRun(job, y, start, end) {
  const mark = joinAbove(job, start, end);
  const {
    run,
    runs,
    marks: { table },
  } = job;
  const fields = mark * FIELDS;
  table[fields + AREA] += run.area;
  table[fields + CROSSINGS] += run.crossings;
  table[fields + CROSSING_SLOPES] += run.crossingSlopes;
  table[fields + SLOPES] += run.slopes;
  table[fields + DARKNESSES] += run.darknesses;
  if (run.peak > table[fields + PEAK]) table[fields + PEAK] = run.peak;
  if (run.steepest > table[fields + STEEPEST]) table[fields + STEEPEST] = run.steepest;
  run.crossings = run.crossingSlopes = 0;
  notePlace(job, fields, y, start, end);
  runs[job.listed++] = start;
  runs[job.listed++] = end;
  runs[job.listed++] = mark;
}

/** Draws one row, and returns its runs of dark pixels as [start, end, mark, start, end, ...]. */
function traceRow(job, y) {
  const {
    faintest,
    page: { data, width },
  } = job;
  const rowStart = y * width;
  const rowEnd = rowStart + width;
  job.passed = job.listed = 0;
  let start = nextDark(data, rowStart, rowEnd, faintest);
  while (start < rowEnd) {
    const end = drawRun(job, rowStart, start);
    if (end > start) keepRun(job, y, start - rowStart, end - rowStart);
    start = nextDark(data, end + 1, rowEnd, faintest);
  }
  return job.runs.slice(0, job.listed);
}

/** The outermost rows and columns, with any side that is not a paper's edge moved far away. */
function edgesOf({ width, height }, paperEdges) {
  const [top, right, bottom, left] = paperEdges.map((isEdge) => (isEdge ? 0 : 1e6));
  return { top: -top, right: width - 1 + right, bottom: height - 1 + bottom, left: -left };
}

/**
 * Draws on `drawn` whatever in a page of darknesses nears its threshold, and gathers it into marks
 * on the way. Returns the `marks`, and each row's runs in `rows`.
 */
export function* trace(page, drawn, { thresholds, heaviest, pen, step, floor, paperEdges }) {
  const job = {
    page,
    heaviest,
    pen,
    step,
    cell: thresholds.cell,
    faintest: floor * 0.7,
    edges: edgesOf(page, paperEdges),
    drawn,
    marks: noMarks(),
    line: new Float32Array(thresholds.width),
    runs: new Int32Array(3 * page.width),
    above: new Int32Array(0),
    passed: 0,
    listed: 0,
    run: {
      area: 0,
      crossings: 0,
      crossingSlopes: 0,
      slopes: 0,
      darknesses: 0,
      peak: 0,
      steepest: 0,
    },
  };
  const rows = [];
  yield* eachRow({ width: page.width * 2, height: page.height }, (y) => {
    drawn.fill(255, y * page.width, (y + 1) * page.width);
    readLine(thresholds, y, job.line);
    job.above = traceRow(job, y);
    rows.push(job.above);
  });
  return { marks: job.marks, rows };
}
