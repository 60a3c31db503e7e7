// A mark is a connected patch of dark pixels: a letter, a rule, a speck or a smudge. Marks are rows
// in one table of numbers, not objects, since a halftone page can hold a million of them.

// These fields add up when two marks turn out to be one ...
export const AREA = 0;
export const CROSSINGS = 1;
export const CROSSING_SLOPES = 2;
export const SLOPES = 3;
export const DARKNESSES = 4;
export const CONTACT = 5;
export const HOLES = 6;
// ... and these keep the larger value.
export const PEAK = 7;
export const RIVAL = 8;
export const INSET = 9;
export const STEEPEST = 10;
export const FIELDS = 11;

export function noMarks() {
  return { count: 0, parents: new Int32Array(1024), table: new Float32Array(1024 * FIELDS) };
}

function doubled(array) {
  const larger = new array.constructor(array.length * 2);
  larger.set(array);
  return larger;
}

export function addMark(marks) {
  if (marks.count === marks.parents.length) {
    marks.parents = doubled(marks.parents);
    marks.table = doubled(marks.table);
  }
  marks.parents[marks.count] = marks.count;
  return marks.count++;
}

/** The mark that this one has become part of, or itself. */
export function wholeOf({ parents }, mark) {
  let whole = mark;
  while (parents[whole] !== whole) {
    parents[whole] = parents[parents[whole]];
    whole = parents[whole];
  }
  return whole;
}

/** Joins `other` to `kept`. Both must be whole marks. */
export function merge({ parents, table }, kept, other) {
  parents[other] = kept;
  for (let field = 0, to = kept * FIELDS, from = other * FIELDS; field < FIELDS; field++) {
    const value = table[from + field];
    if (field < PEAK) table[to + field] += value;
    else if (value > table[to + field]) table[to + field] = value;
  }
}

/** What was measured of a mark, or null if it joined another or holds no ink. */
export function describe({ parents, table }, mark) {
  const at = mark * FIELDS;
  const crossings = table[at + CROSSINGS];
  if (parents[mark] !== mark || crossings === 0) return null;
  return {
    area: table[at + AREA],
    holes: table[at + HOLES],
    // How often a row of pixels enters or leaves the ink, and how steeply.
    crossings,
    slope: Math.sqrt(table[at + CROSSING_SLOPES] / crossings),
    steepest: table[at + STEEPEST],
    // Slope against darkness over the whole mark: high for a thin, sharp stroke, however faint.
    wiriness: Math.sqrt(table[at + SLOPES] / table[at + DARKNESSES]),
    // Its darkest pixel, and the darkest ink near it.
    peak: table[at + PEAK],
    rival: table[at + RIVAL],
    // How many of its pixels lie on the paper's edge, and how far in from there it reaches.
    contact: table[at + CONTACT],
    inset: table[at + INSET],
  };
}
