import { wrap } from 'comlink';

/**
 * Calls into one of `device/workers/`, published at `url`. It starts on first need, and again after a
 * crash or `stop()`, both of which reject the calls that were waiting.
 */
export function callWorker(url) {
  const waiting = new Set();
  let worker = null;
  let remote = null;

  function stop(reason = 'The worker was stopped') {
    worker?.terminate();
    worker = null;
    waiting.forEach((reject) => reject(new Error(reason)));
    waiting.clear();
  }

  function call(method, ...args) {
    if (!worker) {
      worker = new Worker(url, { type: 'module' });
      worker.onerror = (event) => stop(event.message ?? `${url} did not load`);
      remote = wrap(worker);
    }
    return new Promise((resolve, reject) => {
      waiting.add(reject);
      remote[method](...args)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
  }

  return Object.assign(call, { stop });
}
