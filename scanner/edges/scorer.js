import { OUTLINE_FEATURES } from './features';
import { OUTLINE_UNITS, SIDE_UNITS, applyLayer, pool } from './network';
import weights from './weights.json';

// Plain arrays that start with a fraction: cheaper to make than typed ones, and all of one kind.
const vector = (length) => Array.from({ length }, () => 0.5);
const blankEmbedding = vector(SIDE_UNITS);
const pooled = vector(2 * SIDE_UNITS + OUTLINE_FEATURES);
const hidden = vector(OUTLINE_UNITS);
const score = vector(1);

const embed = (side) =>
  (side.embedding ??= applyLayer(weights.side, side.features, blankEmbedding.slice()));

/** The log odds of an outline being the page, against there being no page at all. */
export function scoreOf(sides, features) {
  pool(embed(sides[0]), embed(sides[1]), embed(sides[2]), embed(sides[3]), features, pooled);
  applyLayer(weights.outline, pooled, hidden);
  return applyLayer(weights.score, hidden, score, -Infinity)[0];
}
