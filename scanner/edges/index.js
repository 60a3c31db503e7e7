import { CAPTURED, LIVE, findCandidates } from './candidates';
import { scoreOf } from './scorer';

/** The long side, in pixels, that the live pass makes full use of. */
export const LIVE_SIDE = 2 * LIVE.side;

function startingTopLeft(corners) {
  const rightward = corners.map(([x, y], i) => {
    const [nextX, nextY] = corners[(i + 1) % 4];
    return (nextX - x) / Math.hypot(nextX - x, nextY - y);
  });
  const first = rightward.indexOf(Math.max(...rightward));
  return corners.map((_, i) => corners[(first + i) % 4]);
}

function bestOutline(frame, effort) {
  let best = null;
  let bestScore = 0;
  for (const candidate of findCandidates(frame, effort)) {
    const score = scoreOf(candidate);
    if (score > bestScore) {
      best = candidate.corners;
      bestScore = score;
    }
  }
  return best && startingTopLeft(best);
}

/** The live pass: the page's corners, clockwise from top-left, or null. */
export const detectEdges = (frame) => bestOutline(frame, LIVE);

/** The page's corners in a captured picture, or null. */
export const findPage = (frame) => bestOutline(frame, CAPTURED);

/** The dragged corner, moved to a page corner within `radius`, or unchanged. */
export function snapCorner(frame, corners, index, radius) {
  const [x, y] = corners[index];
  return findPage(frame)?.find((to) => Math.hypot(to[0] - x, to[1] - y) <= radius) ?? [x, y];
}
