import { distance, homography, isUsableQuad } from '../geometry';

const LONGEST_SIDE = 4096;
// Stretching a tilted page adds pixels but no detail. This bound keeps memory in check.
const MOST_PIXELS_PER_CAPTURED = 1.4;

// Focal lengths are in picture diagonals. A phone's main camera (27 mm equivalent) is 0.63.
const USUAL_FOCAL = 0.63;
// Corners a few pixels off can be squared by an absurd lens, so an unusual one must earn its place.
const FOCAL_SPREAD = 0.15;
const FOCALS = Array.from({ length: 501 }, (_, step) => USUAL_FOCAL * 1.005 ** (step - 150));
const SQUARE_ENOUGH = 0.0002;

/** The page's two sides as vectors in space, had the lens this focal length (Zhang and He). */
function sidesInSpace([a, b, , d, e, , g, h], focal) {
  const across = Math.hypot(a, d, g * focal);
  const down = Math.hypot(b, e, h * focal);
  return { ratio: across / down, cosine: (a * b + d * e + g * h * focal ** 2) / (across * down) };
}

/**
 * Width over height of the real page. The right focal length is the one that makes the corners
 * square. When two sides are parallel in the picture, every one does, and the usual lens wins.
 */
function trueRatio({ width, height }, corners) {
  const diagonal = Math.hypot(width, height);
  const map = homography(corners.map(([x, y]) => [x - width / 2, y - height / 2]));
  let best = { cost: Infinity };
  for (const focal of FOCALS) {
    const { ratio, cosine } = sidesInSpace(map, focal * diagonal);
    const oddness = Math.log(focal / USUAL_FOCAL) / FOCAL_SPREAD;
    const cost = Math.log(cosine ** 2 + SQUARE_ENOUGH ** 2) + oddness ** 2 / 2;
    if (cost < best.cost) best = { cost, ratio };
  }
  return best.ratio;
}

/** Scales a size down, never up, to whole pixels with no side over `maxSide`. */
export function fitWithin({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const whole = (side) => Math.max(1, Math.round(side * scale));
  return { width: whole(width), height: whole(height) };
}

/** The flattened page's size: true proportions, and as fine as the side nearest the camera. */
export function pageSize(frame, corners) {
  if (!isUsableQuad(corners)) {
    throw new RangeError('The corners must run clockwise around a page, without crossing.');
  }
  const [top, right, bottom, left] = corners.map((from, side) =>
    distance(from, corners[(side + 1) % 4]),
  );
  const ratio = trueRatio(frame, corners);
  const height = Math.min(
    Math.max(left, right, top / ratio, bottom / ratio),
    Math.sqrt((MOST_PIXELS_PER_CAPTURED * frame.width * frame.height) / ratio),
  );
  return fitWithin({ width: height * ratio, height }, LONGEST_SIDE);
}
