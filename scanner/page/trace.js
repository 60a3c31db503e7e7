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
  INSET,
  merge,
  noMarks,
  PEAK,
  RIVAL,
  SLOPES,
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

/** Draws one row, and returns its runs of dark pixels as [start, end, mark, start, end, ...]. */
function traceRow(job, y) {
  const { drawn, line, runs, cell, step, faintest } = job;
  const { data, width } = job.page;
  const { foot, middle, top, sharpen, edgeBonus } = job.pen;
  const lighten = 127.5 / (middle - foot);
  const darken = 127.5 / (top - middle);
  const stride = step * width;
  const rowStart = y * width;
  const rowEnd = rowStart + width;
  let length = 0;
  for (let at = rowStart; at < rowEnd; at++) {
    if (data[at] <= faintest) continue;
    const start = at - rowStart;
    let area = 0;
    let crossings = 0;
    let crossingSlopes = 0;
    let slopes = 0;
    let darknesses = 0;
    let peak = 0;
    let inkSlope = -1;
    for (; at < rowEnd; at++) {
      const darkness = data[at];
      if (darkness <= faintest) break;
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
      const strength = (darkness + sharpen * curvature + edgeBonus * slope) / threshold;
      if (strength <= foot) break;

      const squaredSlope = slope * slope;
      if (strength > middle) {
        drawn[at] = strength < top ? ((top - strength) * darken) | 0 : 0;
        area++;
        if (inkSlope < 0) {
          crossings += 2;
          crossingSlopes += squaredSlope;
        }
        inkSlope = squaredSlope;
      } else {
        drawn[at] = (255.5 - (strength - foot) * lighten) | 0;
        if (inkSlope > 0) crossingSlopes += inkSlope;
        inkSlope = -1;
      }
      slopes += squaredSlope;
      darknesses += darkness * darkness;
      if (darkness > peak) peak = darkness;
    }
    const end = at - rowStart;
    if (end === start) continue;

    const mark = joinAbove(job, start, end);
    const { table } = job.marks;
    const fields = mark * FIELDS;
    table[fields + AREA] += area;
    table[fields + CROSSINGS] += crossings;
    table[fields + CROSSING_SLOPES] += inkSlope > 0 ? crossingSlopes + inkSlope : crossingSlopes;
    table[fields + SLOPES] += slopes;
    table[fields + DARKNESSES] += darknesses;
    if (peak > table[fields + PEAK]) table[fields + PEAK] = peak;
    notePlace(job, fields, y, start, end);
    runs[length++] = start;
    runs[length++] = end;
    runs[length++] = mark;
  }
  return runs.slice(0, length);
}

/** The outermost rows and columns, with any side that is not a paper's edge moved far away. */
function edgesOf({ width, height }, paperEdges) {
  const [top, right, bottom, left] = paperEdges.map((isEdge) => (isEdge ? 0 : 1e6));
  return { top: -top, right: width - 1 + right, bottom: height - 1 + bottom, left: -left };
}

/**
 * Draws everything darker than its threshold with the pen, and gathers it into marks on the way.
 * Returns the `drawn` pixels, the `marks`, and each row's runs in `rows`.
 */
export function* trace(page, { thresholds, heaviest, pen, step, floor, paperEdges }) {
  const job = {
    page,
    heaviest,
    pen,
    step,
    cell: thresholds.cell,
    faintest: floor * 0.7,
    edges: edgesOf(page, paperEdges),
    drawn: new Uint8Array(page.data.length),
    marks: noMarks(),
    line: new Float32Array(thresholds.width),
    runs: new Int32Array(3 * page.width),
    above: new Int32Array(0),
    passed: 0,
  };
  const rows = [];
  yield* eachRow({ width: page.width * 2, height: page.height }, (y) => {
    job.drawn.fill(255, y * page.width, (y + 1) * page.width);
    readLine(thresholds, y, job.line);
    job.passed = 0;
    job.above = traceRow(job, y);
    rows.push(job.above);
  });
  return { drawn: job.drawn, marks: job.marks, rows };
}
