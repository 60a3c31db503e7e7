import model from './latin-odds.json';
import { letterRuns, WEIGHT_DIGITS, WEIGHT_STEP } from './letter-runs';

const ZERO = WEIGHT_DIGITS.charCodeAt((WEIGHT_DIGITS.length - 1) / 2);

/**
 * The logarithm of the odds that a word was written in Latin letters, rather than being another
 * script that an engine mistook for them ("OTKPbITA"). `npm run train:latin-filter` makes the model.
 */
export const latinOdds = (word) =>
  WEIGHT_STEP *
  letterRuns(word).reduce((sum, bucket) => sum + model.weights.charCodeAt(bucket) - ZERO, 0);
