// What the Latin-or-not model sees of a word. Its training script shares this file.

export const BUCKETS = 2 ** 16;

/** A weight is stored as one of these characters, the middle one being zero. */
export const WEIGHT_DIGITS = Array.from({ length: 57 }, (_, index) =>
  String.fromCharCode(35 + index),
).join('');
export const WEIGHT_STEP = 0.1;

const LONGEST_RUN = 4;

const SEED = 0x811c9dc5;
const mix = (hash, code) => Math.imul(hash ^ code, 0x01000193);
const bucketOf = (hash) => (hash ^ (hash >>> 15)) & (BUCKETS - 1);

/** The buckets of a word as a whole, and of each short run of its characters with its ends marked. */
export function letterRuns(word) {
  const marked = ` ${word.normalize('NFD').replace(/[\u0300-\u036f]/g, '')} `;
  const buckets = [];
  let whole = SEED;
  for (let start = 0; start < marked.length - 1; start++) {
    whole = mix(whole, marked.charCodeAt(start + 1));
    let run = SEED;
    for (let at = start; at < Math.min(marked.length, start + LONGEST_RUN); at++) {
      run = mix(run, marked.charCodeAt(at));
      if (at > 0) buckets.push(bucketOf(run));
    }
  }
  return [...buckets, bucketOf(mix(whole, 0))];
}
