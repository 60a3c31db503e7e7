// Trains the outline scorer on generated scenes alone, and rewrites its weights.
// Usage: npm run train:edge-scorer -- [SCENES]

import { writeFileSync } from 'node:fs';
import { drawScene } from '../test/pictures/scene';
import { exampleOf } from './edge-scorer/examples';
import { fit } from './edge-scorer/fit';

const WEIGHTS = 'scanner/edges/weights.json';
// Tests and benchmarks draw their scenes from lower seeds.
const FIRST_SEED = 100_000;

const scenes = Number(process.argv[2] ?? 9000);
const examples = [];
for (let i = 0; i < scenes; i++) {
  // Larger frames are sampled more sparsely, as a capture is.
  const example = exampleOf(drawScene(FIRST_SEED + i, { side: i % 5 ? 352 : 560 }));
  if (example) examples.push(example);
  if (i % 500 === 499) console.log(`${i + 1} of ${scenes} scenes`);
}
const weights = fit(examples, (epoch, loss) =>
  console.log(`Epoch ${epoch}: loss ${loss.toFixed(4)}`),
);
writeFileSync(WEIGHTS, JSON.stringify(weights));
console.log(`Wrote ${WEIGHTS}; format it with Prettier.`);
