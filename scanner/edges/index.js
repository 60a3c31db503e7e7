// A frame is `{ data, width, height }` with RGBA bytes. Corners are [[x, y] × 4] in its pixels,
// clockwise from the top left, and may lie a little outside it.

import { isUsableQuad } from '../geometry';
import { LINES, cornersOf, forEachCandidate } from './candidates';
import { lineThrough } from './line';
import { refineCorners } from './refine';
import { scoreOf } from './scorer';
import { THUMBNAIL_SIDE, thumbnailOf } from './thumbnail';

export { snapCorner } from './snap';

/** The long side, in pixels, that the live pass makes full use of. */
export const LIVE_SIDE = 2 * THUMBNAIL_SIDE;

const LEAST_SCORE = 1.5;

/** The highest-scoring outline, or null if none looks like a page. */
function bestOutline(frame, lineCount) {
  const thumbnail = thumbnailOf(frame);
  let best = null;
  let bestScore = LEAST_SCORE;
  forEachCandidate(thumbnail, lineCount, (sides, features) => {
    const score = scoreOf(sides, features);
    if (score <= bestScore) return;
    best = sides;
    bestScore = score;
  });
  const corners = best && cornersOf(best, thumbnail, frame);
  return isUsableQuad(corners) ? { corners, isBorder: best.map((side) => side.isBorder) } : null;
}

/** The same clockwise corners, starting with the side that runs most nearly left to right. */
function fromTopLeft(corners) {
  const rightward = corners.map((corner, i) => lineThrough(corner, corners[(i + 1) % 4]).dx);
  const first = rightward.indexOf(Math.max(...rightward));
  return corners.map((_, i) => corners[(first + i) % 4]);
}

/** The live pass: the page's corners to about half a percent of the frame, or null. */
export function detectEdges(frame) {
  const outline = bestOutline(frame, LINES.live);
  return outline && fromTopLeft(outline.corners);
}

/** The page's corners in a captured picture, refined on its full detail, or null. */
export function findPage(frame) {
  const outline = bestOutline(frame, LINES.captured);
  return outline && fromTopLeft(refineCorners(frame, outline.corners, outline.isBorder));
}
