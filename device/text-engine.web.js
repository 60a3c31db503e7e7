// The browser's text engine: a client of workers/text.worker.js. Its contract is in text-engine.js.
import { wrap } from 'comlink';

const PATIENCE_MS = 5 * 60_000;
const IDLE_MS = 60_000;

export const READS_TURNED_TEXT = true;

let running = null;
let idleTimer;

function start() {
  const worker = new Worker(new URL('engines/text.worker.js', document.baseURI), {
    type: 'module',
  });
  return { worker, engine: wrap(worker) };
}

/** Ending the worker is the only way to give WebAssembly's memory back, or to clear a crash. */
function stop() {
  running?.worker.terminate();
  running = null;
}

/** Comlink never settles a call to a worker that failed to load or hung, so this does. */
async function ask(call) {
  clearTimeout(idleTimer);
  running ??= start();
  const { worker, engine } = running;
  let watchdog;
  try {
    return await new Promise((resolve, reject) => {
      worker.onerror = (event) =>
        reject(new Error(event.message ?? 'The text engine did not load'));
      watchdog = setTimeout(() => reject(new Error('The text engine did not answer')), PATIENCE_MS);
      call(engine).then(resolve, reject);
    });
  } catch (error) {
    stop();
    throw error;
  } finally {
    clearTimeout(watchdog);
  }
}

export async function openPicture(fileUri, size) {
  await ask((engine) => engine.open(fileUri, size));
  return {
    read: (region) => ask((engine) => engine.read(region)),
    async close() {
      if (running) await ask((engine) => engine.close());
      idleTimer = setTimeout(stop, IDLE_MS);
    },
  };
}
