import { wrap } from 'comlink';

function start(name, onDeath) {
  const url = new URL(`engines/${name}.worker.js`, document.baseURI);
  const worker = new Worker(url, { type: 'module' });
  const waiting = new Set();
  worker.onerror = (event) => {
    worker.terminate();
    onDeath();
    waiting.forEach((reject) => reject(new Error(event.message ?? `${url} did not load`)));
  };
  const remote = wrap(worker);
  return (method, args) =>
    new Promise((resolve, reject) => {
      waiting.add(reject);
      remote[method](...args)
        .then(resolve, reject)
        .finally(() => waiting.delete(reject));
    });
}

/** Calls into `device/workers/<name>.worker.js`, which starts on first need and after a crash. */
export function callWorker(name) {
  let call = null;
  return (method, ...args) => {
    call ??= start(name, () => (call = null));
    return call(method, args);
  };
}
