// The browser's text engine, in workers/text.worker.js. Its contract is in text-engine.js.
import { callWorker } from './worker-client.web';

const PATIENCE_MS = 5 * 60_000;
const IDLE_MS = 60_000;

export const READS_TURNED_TEXT = true;

const call = callWorker('engines/text.worker.js');
let idleTimer;

/** WebAssembly doesn't recover from a failed load or a crash, so any failure ends the worker. */
async function ask(method, ...args) {
  clearTimeout(idleTimer);
  const watchdog = setTimeout(() => call.stop('The text engine did not answer'), PATIENCE_MS);
  try {
    return await call(method, ...args);
  } catch (error) {
    call.stop();
    throw error;
  } finally {
    clearTimeout(watchdog);
  }
}

export async function openPicture(fileUri, size) {
  await ask('open', fileUri, size);
  return {
    read: (region) => ask('read', region),
    async close() {
      await ask('close');
      // WebAssembly's memory never shrinks; only ending the worker gives it back.
      idleTimer = setTimeout(() => call.stop(), IDLE_MS);
    },
  };
}
