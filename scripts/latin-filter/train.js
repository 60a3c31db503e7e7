// Fits reading/latin-odds.json: logistic regression on a word's letter runs. Seeded, so repeatable.
import { writeFileSync } from 'node:fs';
import { BUCKETS, letterRuns, WEIGHT_DIGITS, WEIGHT_STEP } from '../../reading/letter-runs';
import { seeded } from '../../test/support/random';
import { exampleWords } from './examples';

const ROUNDS = 3_000_000;
const FIRST_RATE = 0.05;
const SHRINKAGE = 0.0005;

const draw = exampleWords(seeded(1));
const weights = new Float64Array(BUCKETS);

function learn(word, isLatin, rate) {
  const buckets = letterRuns(word);
  const odds = buckets.reduce((sum, bucket) => sum + weights[bucket], 0);
  const error = Number(isLatin) - 1 / (1 + Math.exp(-odds));
  for (const bucket of buckets) weights[bucket] += rate * (error - SHRINKAGE * weights[bucket]);
}

for (let round = 0; round < ROUNDS; round++) {
  const rate = FIRST_RATE * (1 - round / ROUNDS);
  learn(draw.latin(), true, rate);
  learn(draw.foreign(), false, rate);
}

const most = (WEIGHT_DIGITS.length - 1) / 2;
const digit = (weight) =>
  WEIGHT_DIGITS[most + Math.max(-most, Math.min(most, Math.round(weight / WEIGHT_STEP)))];
const model = { weights: Array.from(weights, digit).join('') };
writeFileSync('reading/latin-odds.json', `${JSON.stringify(model, null, 2)}\n`);
