import { OUTLINE_UNITS, SIDE_UNITS } from '../../scanner/edges/network';
import { seeded } from '../../test/support/random';
import { standardise } from './examples';
import { addGradient } from './gradient';

const EPOCHS = 32;
const BATCH = 16;
const LEARNING_RATE = 0.008;
const WEIGHT_DECAY = 0.03;
// Most outlines are hopeless, so all are scored only now and then, and the contenders in between.
const REVIEW_EVERY = 4;
const CONTENDER = 1e-5;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** Adam with decoupled weight decay. The returned step also clears the gradient. */
function optimiserOf(layer, gradient) {
  const [momentum, variance] = [new Float32Array(layer.length), new Float32Array(layer.length)];
  return (rate) => {
    gradient.forEach((slope, i) => {
      momentum[i] += 0.1 * (slope - momentum[i]);
      variance[i] += 0.01 * (slope * slope - variance[i]);
      layer[i] -= rate * (momentum[i] / (Math.sqrt(variance[i]) + 1e-6) + WEIGHT_DECAY * layer[i]);
    });
    gradient.fill(0);
  };
}

/** The same layer for raw inputs, where its last inputs were standardised in training. */
function forRawInputs(layer, units, { means, deviations }) {
  const raw = [...layer];
  const span = layer.length / units;
  for (let bias = 0; bias < raw.length; bias += span) {
    means.forEach((mean, i) => {
      const at = bias + span - means.length + i;
      raw[at] /= deviations[i];
      raw[bias] -= raw[at] * mean;
    });
  }
  return raw;
}

/** Trains the scorer's three layers, and returns them as `weights.json` holds them. */
export function fit(examples, onEpoch) {
  const random = seeded(7);
  const sideScales = standardise(examples.map(({ sides }) => sides));
  const outlineScales = standardise(examples.map(({ outlines }) => outlines));
  const randomLayer = (units, inputs) =>
    Float32Array.from(
      { length: units * (inputs + 1) },
      () => random.between(-1, 1) / inputs ** 0.5,
    );
  const layers = {
    side: randomLayer(SIDE_UNITS, sideScales.means.length),
    outline: randomLayer(OUTLINE_UNITS, 2 * SIDE_UNITS + outlineScales.means.length),
    score: randomLayer(1, OUTLINE_UNITS),
  };
  const gradients = mapValues(layers, (layer) => new Float32Array(layer.length));
  const steps = Object.keys(layers).map((name) => optimiserOf(layers[name], gradients[name]));
  const contenders = new Map();
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = (LEARNING_RATE * (1 + Math.cos((Math.PI * epoch) / EPOCHS))) / 2;
    const shuffled = examples.map((example, id) => ({ example, id, place: random.next() }));
    let total = 0;
    shuffled
      .sort((a, b) => a.place - b.place)
      .forEach(({ example, id }, i) => {
        const isReview = epoch === 0 || (epoch + id) % REVIEW_EVERY === 0;
        const chosen = isReview ? [...example.wanted.keys()] : contenders.get(id);
        const { loss, probabilities } = addGradient(layers, gradients, example, chosen);
        const matters = (outline, k) => probabilities[k] + example.wanted[outline] > CONTENDER;
        if (isReview) contenders.set(id, chosen.filter(matters));
        if (i % BATCH === BATCH - 1) steps.forEach((step) => step(rate));
        total += loss;
      });
    onEpoch(epoch + 1, total / examples.length);
  }
  const raw = {
    side: forRawInputs(layers.side, SIDE_UNITS, sideScales),
    outline: forRawInputs(layers.outline, OUTLINE_UNITS, outlineScales),
    score: [...layers.score],
  };
  return mapValues(raw, (layer) => layer.map((weight) => Number(weight.toFixed(3))));
}
