import { eachRow, stage } from './bands';
import { judge } from './judge';
import { wholeOf } from './marks';
import { removePaper } from './paper';
import { choosePen } from './pen';
import { findThresholds } from './thresholds';
import { trace } from './trace';

// A photograph on the page keeps its greys, stretched so that its dark parts match the print.
const TONES = Uint8ClampedArray.from(
  { length: 256 },
  (_, darkness) => 255 - (darkness - 15) * 1.42,
);

function fadeRow(drawn, { data, width }, { marks, rows }, verdicts, y) {
  const runs = rows[y];
  for (let run = 0; run < runs.length; run += 3) {
    const mark = wholeOf(marks, runs[run + 2]);
    const grey = 255 - 255 * verdicts.opacities[mark];
    if (grey === 0) continue;
    const coreGrey = 255 - 255 * verdicts.coreOpacities[mark];
    const coreLevel = verdicts.coreLevels[mark] || 1;
    for (let at = y * width + runs[run], end = y * width + runs[run + 1]; at < end; at++) {
      // The core's outline is smoothed over the last quarter of the way to its level.
      const shortfall = 4 - (4 * data[at]) / coreLevel;
      const darkest =
        shortfall >= 1
          ? grey
          : shortfall <= 0
            ? coreGrey
            : coreGrey + (grey - coreGrey) * shortfall;
      if (drawn[at] < darkest) drawn[at] = darkest;
    }
  }
}

function toneRow(drawn, { data, width }, pictures, y) {
  const { values, cell } = pictures;
  const tones = TONES;
  const rowEnd = (y + 1) * width;
  for (let left = y * width, at = ((y / cell) | 0) * pictures.width; left < rowEnd; left += cell) {
    if (!values[at++]) continue;
    const end = left + cell < rowEnd ? left + cell : rowEnd;
    for (let pixel = left; pixel < end; pixel++) drawn[pixel] = tones[data[pixel]];
  }
}

/**
 * Turns a grey page into smooth black on white, in place. `paperEdges` says which of the
 * top, right, bottom and left sides may show a sliver of desk.
 */
export function* enhance(page, paperEdges) {
  // Neighbours lie `step` pixels apart, so that the same page is judged alike at any resolution.
  const step = Math.max(1, Math.round(Math.sqrt(page.width * page.height) / 1200));
  const cell = 4 * step;
  const { darkness, grain, floor, pictures } = yield* stage(0, 0.45, removePaper(page, cell));
  const levels = yield* stage(0.45, 0.55, findThresholds(darkness, { cell, step, floor }));
  const pen = yield* stage(0.55, 0.57, choosePen(darkness, levels.thresholds));
  const drawing = trace(darkness, page.data, { ...levels, pen, step, floor, paperEdges });
  const traced = yield* stage(0.57, 0.92, drawing);
  const { fineness } = pen;
  const verdicts = yield* stage(0.92, 0.95, judge(traced.marks, page, { grain, step, fineness }));
  const touchUp = (y) => {
    fadeRow(page.data, darkness, traced, verdicts, y);
    toneRow(page.data, darkness, pictures, y);
  };
  yield* stage(0.95, 1, eachRow(page, touchUp));
  return page;
}
