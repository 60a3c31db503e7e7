// Corners are [[x, y] × 4], clockwise from the top left. Pixel (0, 0) covers the square from 0 to 1.

// A corner within about 1° of closed or of flat leaves a sliver or a triangle, not a page.
const LEAST_CORNER_SINE = 0.02;

export const distance = ([ax, ay], [bx, by]) => Math.hypot(bx - ax, by - ay);

export function fullFrame(width, height) {
  return [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
}

const isPoint = (point) =>
  Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);

function turnsClockwise(from, corner, to) {
  const cross =
    (corner[0] - from[0]) * (to[1] - corner[1]) - (corner[1] - from[1]) * (to[0] - corner[0]);
  return cross > LEAST_CORNER_SINE * distance(from, corner) * distance(corner, to);
}

/** True for four finite corners that run clockwise around a convex shape with some area. */
export function isUsableQuad(corners) {
  if (!Array.isArray(corners) || corners.length !== 4 || ![...corners].every(isPoint)) return false;
  return corners.every((corner, index) => {
    const next = corners[(index + 1) % 4];
    return distance(corner, next) >= 1 && turnsClockwise(corners[(index + 3) % 4], corner, next);
  });
}

/** The perspective map from the unit square to the corners, as a 3 × 3 matrix in rows. */
export function homography([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const skewX = x0 - x1 + x2 - x3;
  const skewY = y0 - y1 + y2 - y3;
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  return [x1 - x0 + g * x1, x3 - x0 + h * x3, x0, y1 - y0 + g * y1, y3 - y0 + h * y3, y0, g, h, 1];
}

/** The map that undoes a homography. */
export function invert([a, b, c, d, e, f, g, h, i]) {
  return [
    ...[e * i - f * h, c * h - b * i, b * f - c * e],
    ...[f * g - d * i, a * i - c * g, c * d - a * f],
    ...[d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

/** Where a homography takes a point. */
export function project([a, b, c, d, e, f, g, h, i], [x, y]) {
  const depth = g * x + h * y + i;
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth];
}
