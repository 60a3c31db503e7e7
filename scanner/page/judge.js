// Tells print from grain, stains and show-through. Darkness alone can't: a faded receipt is fainter
// than many a stain. But print has steep edges, and whatever soaked in or shines through is soft.
import { eachRow, stage } from './bands';
import { describe } from './marks';
import { ramp } from './pen';

// Judging one mark costs about as much as this many pixels.
const MARK_COST = 40;
// A mark's core is what reaches this share of its darkest pixel.
const CORE_SHARE = 0.6;

/** A header or footer printed to the paper's edge: as long as a side, of even depth, with letters cut out. */
const isLetteredBand = ({ area, contact, holes, inset }, { shortSide }) =>
  holes >= 8 && inset > 0.02 * shortSide && contact > shortSide && area > 0.7 * inset * contact;

/** A sliver of desk or a fingertip: it runs along the paper's edge and never gets far from it. */
function isDesk(mark, scale) {
  const [{ contact, inset }, { shortSide }] = [mark, scale];
  const hugsEdge = inset < 0.08 * shortSide && contact > 0.025 * shortSide && contact > 1.5 * inset;
  return hugsEdge && !isLetteredBand(mark, scale);
}

function eachMark(marks, scale, visit) {
  return eachRow({ width: MARK_COST, height: marks.count }, (index) => {
    const mark = describe(marks, index);
    if (mark && !isDesk(mark, scale)) visit(mark, index);
  });
}

/** A mark's say in what the page's print is like. A long rule gets no more than a letter. */
const voteOf = (mark, { step }) => Math.min(mark.crossings, 100 * step);

/** How many times over a mark stands clear of the paper's grain. */
const clearanceOf = (mark, { grain }) => mark.peak / (24 + 3.5 * grain);

/** A discount for a mark smaller than `area`, gentler for a lower `power`. */
const bulkOf = (mark, area, power) => Math.min(1, mark.area / area) ** power;

/** How sharp a mark's edges are for its darkness, where those of `print` are 1. */
const crispnessOf = (mark, print) => mark.slope / mark.peak / (print.slope / print.peak);

/** The typical `slope`, `peak` and stroke `width` of the page's strongest print. */
function* strongestPrint(marks, scale) {
  let [weights, slopes, peaks, thinness] = [0, 0, 0, 0];
  yield* eachMark(marks, scale, (mark) => {
    const weight = voteOf(mark, scale) * (mark.slope ** 2 + 1);
    weights += weight;
    slopes += weight * mark.slope;
    peaks += weight * mark.peak;
    thinness += (weight * mark.crossings) / (2 * mark.area);
  });
  return { slope: slopes / weights || 1, peak: peaks / weights, width: weights / thinness };
}

/** Lowers the standard to the body text's, where that is as crisp as a bold logo but fainter. */
function* ordinaryPrint(marks, scale, strongest) {
  const votesBySlope = new Float64Array(512);
  let votes = 0;
  yield* eachMark(marks, scale, (mark) => {
    const isCrisp = crispnessOf(mark, strongest) > 0.8;
    const standsAlone = mark.peak > 0.75 * mark.rival;
    if (isCrisp && standsAlone && clearanceOf(mark, scale) > 1 && mark.area > 2 * scale.speck) {
      votesBySlope[Math.floor(mark.slope)] += voteOf(mark, scale);
      votes += voteOf(mark, scale);
    }
  });
  let quartile = 0;
  for (let below = votesBySlope[0]; below < votes / 4;) below += votesBySlope[++quartile];
  const share = quartile ? Math.min(1, (1.25 * quartile) / strongest.slope) : 1;
  return { ...strongest, slope: strongest.slope * share, peak: strongest.peak * share };
}

/** Pale ink is as crisp as black. Beside heavier print it might be show-through, and stays grey. */
function paleInkOpacityOf(mark, print, scale) {
  const bulk = bulkOf(mark, 2 * scale.speck, 0.3);
  const isInk =
    ramp(crispnessOf(mark, print) * bulk, 0.8, 0.95) * ramp(clearanceOf(mark, scale), 1.3, 1.8);
  return isInk * (0.48 + 0.52 * ramp(mark.peak / mark.rival, 0.85, 0.95));
}

/** From 0 for dirt to 1 for print. A doubtful mark is shown in grey, for the reader to judge. */
function opacityOf(mark, print, scale) {
  const likeness =
    (mark.slope / print.slope) ** 0.6 *
    (mark.peak / print.peak) ** 0.4 *
    bulkOf(mark, 0.6 * print.width ** 2, 0.2);
  // Fine print is drawn gently, so keeping a doubtful mark there does little harm.
  const standard = 0.66 - 0.36 * scale.fineness;
  const isLikePrint =
    (ramp(likeness, standard - 0.26, standard) + ramp(likeness, standard, standard + 0.08)) / 2;
  const isPenStroke = ramp(mark.wiriness * bulkOf(mark, 4 * scale.speck, 0.3), 0.76, 0.88);
  const isClear = ramp(clearanceOf(mark, scale) * bulkOf(mark, scale.speck / 2, 0.3), 0.75, 1.15);
  const hasEdge = ramp(mark.slope, 8, 16);
  return (
    Math.max(isLikePrint, isPenStroke, paleInkOpacityOf(mark, print, scale)) * isClear * hasEdge
  );
}

/** A word on a tint or a stain is one soft mark with it, but a few steep edges betray the word. */
function coreOpacityOf(mark, print, scale) {
  const size = mark.area / Math.max(2 * scale.speck, 2 * print.width ** 2);
  const isSteep = ramp(mark.steepest / print.slope, 0.5, 1.3);
  return isSteep * ramp(clearanceOf(mark, scale), 1.5, 2) * ramp(size, 0.5, 1);
}

/** For each mark, gives `opacities`, and `coreOpacities` for its pixels darker than `coreLevels`. */
export function* judge(marks, { width, height }, { grain, step, fineness }) {
  const speck = 12 * step * step * (1 - 0.75 * fineness);
  const scale = { grain, step, fineness, speck, shortSide: Math.min(width, height) };
  const strongest = yield* stage(0, 0.3, strongestPrint(marks, scale));
  const print = yield* stage(0.3, 0.6, ordinaryPrint(marks, scale, strongest));
  const [opacities, coreOpacities, coreLevels] = [0, 1, 2].map(() => new Float32Array(marks.count));
  const judgeOne = (mark, index) => {
    opacities[index] = opacityOf(mark, print, scale);
    coreOpacities[index] = Math.max(opacities[index], coreOpacityOf(mark, print, scale));
    coreLevels[index] = CORE_SHARE * mark.peak;
  };
  yield* stage(0.6, 1, eachMark(marks, scale, judgeOne));
  return { opacities, coreOpacities, coreLevels };
}
