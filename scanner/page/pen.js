import { eachRow } from './bands';

// A pen says how a pixel's darkness, as a multiple of its threshold, becomes ink: white up to `foot`,
// mid grey at `middle` and black from `top`. `soften` and `edgeBonus` first adjust the darkness by
// its curvature and its slope.
//
// Strokes several pixels wide get a firm outline with one pixel of smoothing.
const FIRM = { foot: 0.7, middle: 1, top: 1.7, soften: 0.04, edgeBonus: 0.15 };
// Finer print has its shape in its greys, and a firm outline would clot it. Sharpening
// looks no better, and costs the text engine words.
const FINE = { foot: 0, middle: 1.12, top: 2.25, soften: 0.08, edgeBonus: 0 };

/** Where `value` lies on the way from `none` to `full`, held within 0 to 1. */
export const ramp = (value, none, full) => Math.max(0, Math.min(1, (value - none) / (full - none)));

function measureRuns({ data, width }, thresholds, y, sums) {
  const { values, cell } = thresholds;
  const firstCell = Math.round(y / cell) * thresholds.width;
  const start = y * width;
  let length = 0;
  let peak = 0;
  for (let x = 0; x < width; x++) {
    const darkness = data[start + x];
    if (darkness > 1.2 * values[firstCell + ((x / cell + 0.5) | 0)]) {
      length++;
      if (darkness > peak) peak = darkness;
    } else if (length > 0) {
      // Dark strokes outvote grain, and a long rule counts as no more than a bold stroke.
      sums.weight += peak * peak;
      sums.logLength += peak * peak * Math.log(length < 16 ? length : 16);
      length = peak = 0;
    }
  }
}

/** Blends the two pens to suit the width of the page's strokes. */
export function* choosePen(page, thresholds) {
  const sums = { weight: 1, logLength: 0 };
  const { cell } = thresholds;
  const rows = { width: page.width, height: Math.ceil(page.height / cell) };
  yield* eachRow(rows, (row) => measureRuns(page, thresholds, row * cell, sums));
  const strokeWidth = Math.exp(sums.logLength / sums.weight);
  // On a tiny page letters run together, and seem wider than they are.
  const fineness = Math.max(ramp(strokeWidth, 3.9, 3.1), ramp(page.data.length, 270e3, 170e3));
  const blend = (key) => [key, FIRM[key] + fineness * (FINE[key] - FIRM[key])];
  return { ...Object.fromEntries(Object.keys(FIRM).map(blend)), fineness };
}
