// Bars, bold letters and photographs are too wide to be erased as strokes, so at first they pass
// for dark paper. What gives them away is their outline: print ends in a cliff, where a shadow or
// a stain fades out.
import { stage } from './bands';
import { close, filter, largest } from './grid';

// Each search floods cells darker than `shade` times the paper, and wants an outline this `abrupt`.
// Heavy strokes and black areas have searches of their own, so that neither is lost with a shadow
// that it touches.
const HEAVY_STROKES = { shade: 0.75, abrupt: 0.67, spreads: false };
const BLACK_AREAS = { shade: 0.42, abrupt: 0.4, spreads: true };
const TONED_AREAS = { shade: 0.75, abrupt: 0.72, spreads: true };
const HEAVY_STROKE_RADIUS = 5;
const SMALLEST_PICTURE = 150;
const CELLS_PER_BAND = 3000;

/** The share of the climb out of an area that happens in a single step: near 1 for print. */
function abruptness(values, inside, outwards) {
  let steepest = 0;
  let low = values[inside];
  let high = low;
  for (let offset = -2, at = inside - 2 * outwards; offset <= 3; offset++, at += outwards) {
    // Beyond the grid these are undefined, and every comparison fails.
    const value = values[at];
    const next = values[at + outwards];
    if (next - value > steepest) steepest = next - value;
    if (value < low) low = value;
    if (next > high) high = next;
  }
  return high > low ? steepest / (high - low) : 0;
}

/** Measures the area's cells from `first` to before `last`, and takes in their dark neighbours. */
function widen({ bare, darkest, light, shade, spreads, seen, cells }, area, first, last) {
  const { values, width } = bare;
  const moves = [-1, 1, -width, width];
  for (let index = first; index < last; index++) {
    const at = cells[index];
    const level = values[at];
    area.levels += level;
    area.squares += level * level;
    if (level < shade * light[at]) {
      area.cliffs++;
      area.paper += (light[at] - area.paper) / area.cliffs;
    } else if (darkest[at] < 0.6 * level) {
      area.printed++;
    }
    // Past the cliffs the flood runs on over dark ground, but does not climb out into a shadow.
    const ceiling = spreads ? Math.min(shade * area.paper, 1.6 * level + 8) : 0;
    const column = at % width;
    for (let side = 0; side < 4; side++) {
      const next = at + moves[side];
      const wraps = side === 0 ? column === 0 : side === 1 && column === width - 1;
      if (wraps || next < 0 || next >= values.length) {
        area.leavesPage = true;
      } else if (seen[next]) {
        continue;
      } else if (values[next] < ceiling || values[next] < shade * light[next]) {
        seen[next] = 1;
        cells[area.size++] = next;
      } else {
        area.outline++;
        area.abruptness += abruptness(values, at, moves[side]);
      }
    }
  }
}

/** Floods the dark area around a cliff, leaving its cells at the head of `search.cells`. */
function* flood(search, start) {
  const sums = { levels: 0, squares: 0, cliffs: 0, printed: 0, outline: 0, abruptness: 0 };
  const area = { size: 1, paper: 0, leavesPage: false, ...sums };
  search.cells[0] = start;
  search.seen[start] = 1;
  for (let done = 0; done < area.size;) {
    const last = Math.min(area.size, done + CELLS_PER_BAND - search.sinceYield);
    widen(search, area, done, last);
    search.sinceYield = (search.sinceYield + last - done) % CELLS_PER_BAND;
    done = last;
    if (search.sinceYield === 0) yield search.progress;
  }
  return area;
}

/** Says whether an area is `solid` ink, a `picture`, or `paper` after all. */
function classify(area, { abrupt, spreads }) {
  if (area.abruptness < abrupt * area.outline) return 'paper';
  const level = area.levels / area.size;
  const variation = Math.sqrt(Math.max(0, area.squares / area.size - level ** 2)) / area.paper;
  if (spreads && variation > 0.12 && area.size > SMALLEST_PICTURE) return 'picture';
  const isTintBehindText = level > 0.35 * area.paper && area.printed > 0.08 * area.size;
  const isHardShadow = level > 0.5 * area.paper && area.leavesPage;
  return isTintBehindText || isHardShadow ? 'paper' : 'solid';
}

function nextCliff({ bare: { values }, light, shade, seen }, from) {
  const count = values.length;
  let at = from;
  while (at < count && (values[at] >= shade * light[at] || seen[at])) at++;
  return at;
}

function record({ underFills, pictures }, { bare, light, spreads, cells }, area, isPicture) {
  for (let index = 0; index < area.size; index++) {
    const at = cells[index];
    // A picture is set against one paper throughout, whatever was found in it before.
    const least = isPicture ? bare.values[at] : underFills.values[at];
    const paper = spreads ? area.paper : light[at];
    underFills.values[at] = paper > least ? paper : least;
    if (isPicture) pictures.values[at] = 1;
  }
}

function* runSearch(rules, grids, found) {
  const count = grids.bare.values.length;
  const search = { ...rules, ...grids, seen: new Uint8Array(count), sinceYield: 0, progress: 0 };
  for (let at = nextCliff(search, 0); at < count; at = nextCliff(search, at)) {
    search.progress = at / count;
    const area = yield* flood(search, at);
    const kind = classify(area, rules);
    if (kind !== 'paper') record(found, search, area, kind === 'picture');
  }
  yield 1;
}

/**
 * From the paper's lightness with strokes erased (`bare`) and each cell's `darkest` pixel, returns
 * `underFills`, the same with filled areas erased too, and `pictures`, 1 in a photograph's cells.
 */
export function* findFills(bare, darkest) {
  const count = bare.values.length;
  const found = {
    underFills: { ...bare, values: bare.values.slice() },
    pictures: { ...bare, values: new Uint8Array(count) },
  };
  const grids = { bare, darkest: darkest.values, cells: new Int32Array(count) };
  const around = yield* stage(0, 0.4, close(bare, HEAVY_STROKE_RADIUS));
  const beside = yield* stage(0.4, 0.55, filter(bare, largest, 2));
  yield* stage(0.55, 0.7, runSearch(HEAVY_STROKES, { ...grids, light: around.values }, found));
  yield* stage(0.7, 0.85, runSearch(BLACK_AREAS, { ...grids, light: beside.values }, found));
  yield* stage(0.85, 1, runSearch(TONED_AREAS, { ...grids, light: beside.values }, found));
  return found;
}
