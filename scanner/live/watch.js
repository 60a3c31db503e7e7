import { detectEdges, LIVE_SIDE } from '../edges';
import { Stall } from './shutter';
import { NO_OUTLINE, trackOutline } from './tracker';

const QUICKEST_MS = 60;
const AFTER_FAILURE_MS = 500;
// The share of a sample's time that a slow phone is left to rest before the next.
const REST = 0.25;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Samples the camera until `signal` aborts, and calls `onOutline` with `{ corners, size }` in the
 * sample's pixels, or with null. Rejects if the camera stalls; any other failure is just a miss.
 */
export async function watchForPage(shutter, { signal, onOutline }) {
  let outline = NO_OUTLINE;
  let size = { width: 1, height: 1 };
  while (!signal.aborted) {
    const startedAt = Date.now();
    const frame = await shutter.sample(LIVE_SIDE).catch((error) => {
      if (error instanceof Stall && !signal.aborted) throw error;
    });
    if (signal.aborted) return;

    if (frame) size = { width: frame.width, height: frame.height };
    outline = trackOutline(outline, frame && detectEdges(frame), size, Date.now());
    onOutline(outline.corners && { corners: outline.corners, size });

    const spent = Date.now() - startedAt;
    await pause(frame ? Math.max(QUICKEST_MS - spent, spent * REST) : AFTER_FAILURE_MS);
  }
}
