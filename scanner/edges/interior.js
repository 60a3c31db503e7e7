// Totals over any polygon from its sides alone: each side adds or takes away the part of every row
// that lies to its left (Green's theorem on a coarse grid).

const ROW_STEP = 5;
const COLUMN_STEP = 2;

export const AREA = { count: 0, light: 1, lightSquared: 2, ink: 3, edges: 4, colour: 5 };
const AREA_CHANNELS = 6;

/** Running sums of each channel along every few rows of the thumbnail. */
export function rowSumsOf({ width, height, grey, light, warm, green, white }, { strength }) {
  const rows = Math.floor(height / ROW_STEP);
  const columns = Math.floor(width / COLUMN_STEP);
  const sums = new Float32Array(rows * (columns + 1) * AREA_CHANNELS);
  const totals = new Float32Array(AREA_CHANNELS);
  for (let row = 0, at = 0; row < rows; row++) {
    let i = Math.floor((row + 0.5) * ROW_STEP) * width;
    at += 6;
    for (let column = 0; column < columns; column++, i += 2, at += 6) {
      const level = light[i] / white;
      const ink = light[i] - grey[i] + light[i + 1] - grey[i + 1];
      const clearInk = (ink * ink) / (light[i] + 20);
      const edge = strength[i] + strength[i + 1];
      const warmth = warm[i];
      const greenness = green[i];
      const colour = (warmth < 0 ? -warmth : warmth) + (greenness < 0 ? -greenness : greenness);
      sums[at] = column + 1;
      sums[at + 1] = sums[at - 5] + level;
      sums[at + 2] = sums[at - 4] + level * level;
      sums[at + 3] = sums[at - 3] + clearInk / (clearInk + 4);
      sums[at + 4] = sums[at - 2] + edge / (edge + 0.5 * white);
      sums[at + 5] = sums[at - 1] + colour / (colour + 0.3 * light[i] + 10);
    }
    for (let c = 0; c < AREA_CHANNELS; c++) totals[c] += sums[at - AREA_CHANNELS + c];
  }
  return { sums, totals, rows, columns };
}

/** A clockwise side's share of the totals inside its polygon. */
export function sweptBy({ sums, rows, columns }, from, to) {
  const swept = [0, 0, 0, 0, 0, 0];
  const sign = to[1] > from[1] ? 1 : -1;
  const slope = (to[0] - from[0]) / (to[1] - from[1]);
  const firstRow = Math.max(0, Math.ceil(Math.min(from[1], to[1]) / ROW_STEP - 0.5));
  const endRow = Math.min(rows, Math.ceil(Math.max(from[1], to[1]) / ROW_STEP - 0.5));
  for (let row = firstRow; row < endRow; row++) {
    const column = ((from[0] + ((row + 0.5) * ROW_STEP - from[1]) * slope) / COLUMN_STEP) | 0;
    const at = (row * (columns + 1) + (column < 0 ? 0 : column > columns ? columns : column)) * 6;
    for (let c = 0; c < 6; c++) swept[c] += sign * sums[at + c];
  }
  return swept;
}
