// What the Latin-or-not model sees of a word. Its training script shares this file.

export const BUCKETS = 2 ** 15;

/** A weight is stored as one of these characters, the middle one being zero. */
export const WEIGHT_DIGITS = Array.from({ length: 57 }, (_, index) =>
  String.fromCharCode(35 + index),
).join('');
export const WEIGHT_STEP = 0.1;

const LONGEST_RUN = 4;

/** The bucket of every run of one to four characters in a word, with its ends marked. */
export function letterRuns(word) {
  const marked = ` ${word.normalize('NFD').replace(/[\u0300-\u036f]/g, '')} `;
  const buckets = [];
  for (let start = 0; start < marked.length - 1; start++) {
    let hash = 0x811c9dc5;
    for (let at = start; at < Math.min(marked.length, start + LONGEST_RUN); at++) {
      hash = Math.imul(hash ^ marked.charCodeAt(at), 0x01000193);
      if (at > 0) buckets.push((hash ^ (hash >>> 15)) & (BUCKETS - 1));
    }
  }
  return buckets;
}
