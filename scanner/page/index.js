import { homography, project } from '../geometry';
import { stage } from './bands';
import { enhance } from './enhance';
import { fitWithin, pageSize } from './proportions';
import { warp } from './warp';

export { pageSize };

// A paper's edge is blurred and never quite straight, so the crop stays this share inside it.
const TRIM = 0.004;

/** For top, right, bottom and left: true where the side is a paper's edge, not the picture's. */
function findPaperEdges({ width, height }, corners) {
  const borders = [
    ([x]) => x < 1,
    ([, y]) => y < 1,
    ([x]) => x > width - 1,
    ([, y]) => y > height - 1,
  ];
  return corners.map(
    (from, side) => !borders.some((touches) => touches(from) && touches(corners[(side + 1) % 4])),
  );
}

function trimmed(corners, paperEdges) {
  const [top, right, bottom, left] = paperEdges.map((isEdge) => (isEdge ? TRIM : 0));
  const map = homography(corners);
  return [
    [left, top],
    [1 - right, top],
    [1 - right, 1 - bottom],
    [left, 1 - bottom],
  ].map((point) => project(map, point));
}

function* finish(frame, corners, size, colour) {
  const paperEdges = findPaperEdges(frame, corners);
  const flattening = warp(frame, trimmed(corners, paperEdges), size, colour);
  if (colour) return yield* flattening;
  const page = yield* stage(0, 0.45, flattening);
  return yield* stage(0.45, 1, enhance(page, paperEdges));
}

/**
 * Turns a capture into a flat page: smooth black on white (`channels` 1), or RGBA with `colour`.
 * `quarterTurns` turns it clockwise, and `maxSide` makes a smaller page for a preview.
 *
 * Returns a generator that yields progress from 0 to 1 and returns `{ data, width, height,
 * channels }`; to cancel, stop resuming it. Unusable corners throw a RangeError at once.
 */
export function finishPage(frame, corners, { colour = false, quarterTurns = 0, maxSide } = {}) {
  if (!(
    frame.width > 1 &&
    frame.height > 1 &&
    frame.data.length >= frame.width * frame.height * 4
  )) {
    throw new RangeError('The picture must hold RGBA pixels, at least 2 × 2.');
  }
  const { width, height } = fitWithin(pageSize(frame, corners), maxSide ?? Infinity);
  const size = quarterTurns & 1 ? { width: height, height: width } : { width, height };
  const turned = corners.map((_, index) => corners[(index - quarterTurns) & 3]);
  return finish(frame, turned, size, colour);
}
