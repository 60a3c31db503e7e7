import { OUTLINE_FEATURES } from '../../scanner/edges/features';
import { OUTLINE_UNITS, SIDE_UNITS, applyLayer, pool } from '../../scanner/edges/network';

const NEGLIGIBLE = 1e-3;

const pooled = new Float32Array(2 * SIDE_UNITS + OUTLINE_FEATURES);
const hidden = new Float32Array(OUTLINE_UNITS);
const score = new Float32Array(1);

const rowOf = ({ values, columns }, row) => values.subarray(row * columns, (row + 1) * columns);

/** Adds one layer's gradient, and returns the errors of its inputs. */
function backThrough(layer, gradient, input, errors) {
  const inputErrors = new Float32Array(input.length);
  errors.forEach((error, unit) => {
    if (error === 0) return;
    let at = unit * (input.length + 1);
    gradient[at++] += error;
    for (let i = 0; i < input.length; i++, at++) {
      gradient[at] += error * input[i];
      inputErrors[i] += error * layer[at];
    }
  });
  return inputErrors;
}

/**
 * Adds the gradient of the cross-entropy over some of an example's outlines, `chosen`, and "no
 * page", whose score is fixed at zero. Returns the loss and each chosen outline's probability.
 */
export function addGradient(layers, gradients, { sides, outlines, sideLists, wanted }, chosen) {
  const embeddings = new Array(sides.values.length / sides.columns);
  const embed = (side) =>
    (embeddings[side] ??= applyLayer(
      layers.side,
      rowOf(sides, side),
      new Float32Array(SIDE_UNITS),
    ));
  const forward = (outline) => {
    const side = (i) => embed(sideLists[4 * outline + i]);
    pool(side(0), side(1), side(2), side(3), rowOf(outlines, outline), pooled);
    return applyLayer(
      layers.score,
      applyLayer(layers.outline, pooled, hidden),
      score,
      -Infinity,
    )[0];
  };
  const scores = chosen.map(forward);
  const top = Math.max(0, ...scores);
  const logTotal =
    top + Math.log(scores.reduce((sum, s) => sum + Math.exp(s - top), Math.exp(-top)));
  const probabilities = scores.map((value) => Math.exp(value - logTotal));
  let loss = logTotal;
  chosen.forEach((outline, k) => {
    loss -= wanted[outline] * scores[k];
    const error = probabilities[k] - wanted[outline];
    if (Math.abs(error) < NEGLIGIBLE) return;
    forward(outline);
    const hiddenErrors = backThrough(layers.score, gradients.score, hidden, [error]).map(
      (value, unit) => (hidden[unit] > 0 ? value : 0),
    );
    const pooledErrors = backThrough(layers.outline, gradients.outline, pooled, hiddenErrors);
    for (const side of sideLists.subarray(4 * outline, 4 * outline + 4)) {
      const errors = embed(side).map((value, unit) => {
        const viaMaximum =
          value === pooled[SIDE_UNITS + unit] ? pooledErrors[SIDE_UNITS + unit] : 0;
        return value > 0 ? pooledErrors[unit] / 4 + viaMaximum : 0;
      });
      backThrough(layers.side, gradients.side, rowOf(sides, side), errors);
    }
  });
  return { loss, probabilities };
}
