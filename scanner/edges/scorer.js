import { OUTLINE_FEATURES } from './features';
import { OUTLINE_UNITS, SIDE_UNITS, applyLayer, pool } from './network';
import weights from './weights.json';

const sideLayer = new Float32Array(weights.side);
const outlineLayer = new Float32Array(weights.outline);
const scoreLayer = new Float32Array(weights.score);
const pooled = new Float32Array(2 * SIDE_UNITS + OUTLINE_FEATURES);
const hidden = new Float32Array(OUTLINE_UNITS);
const score = new Float32Array(1);

const embed = (side) =>
  (side.embedding ??= applyLayer(sideLayer, side.features, new Float32Array(SIDE_UNITS)));

/** The log odds of an outline being the page, against there being no page at all. */
export function scoreOf(sides, features) {
  pool(embed(sides[0]), embed(sides[1]), embed(sides[2]), embed(sides[3]), features, pooled);
  return applyLayer(scoreLayer, applyLayer(outlineLayer, pooled, hidden), score, -Infinity)[0];
}
