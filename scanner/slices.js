const SLICE_MS = 25;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

// React Native's AbortSignal has no `throwIfAborted`, and may have no `reason`.
const abortError = (signal) =>
  signal.reason ?? Object.assign(new Error('The work was cancelled.'), { name: 'AbortError' });

/**
 * Runs a generator that yields its progress (0 to 1), leaving the screen a turn between slices.
 * Resolves with the generator's result, or rejects with an AbortError once `signal` aborts.
 */
export async function runInSlices(generator, { signal, onProgress } = {}) {
  for (;;) {
    if (signal?.aborted) throw abortError(signal);
    const sliceEnd = Date.now() + SLICE_MS;
    let step = generator.next();
    while (!step.done && Date.now() < sliceEnd) step = generator.next();
    onProgress?.(step.done ? 1 : step.value);
    if (step.done) return step.value;
    await nextTurn();
  }
}

/** Runs such a generator in one go, for callers with no screen to keep alive. */
export function runToEnd(generator) {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
}
