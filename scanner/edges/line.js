// A line is a point on it (`x`, `y`) and a unit direction (`dx`, `dy`). With y pointing down, a
// clockwise outline has the page on the side of (-dy, dx), called the inside.

export function lineThrough([x, y], [toX, toY]) {
  const length = Math.hypot(toX - x, toY - y);
  return { x, y, dx: (toX - x) / length, dy: (toY - y) / length, length };
}

export const pointOn = ({ x, y, dx, dy }, along, inward = 0) => [
  x + dx * along - dy * inward,
  y + dy * along + dx * inward,
];

/** How far inside the line a point lies. */
export const depthOf = (line, x, y) => (y - line.y) * line.dx - (x - line.x) * line.dy;

/** The sine of the clockwise turn from one line to the other. */
export const turnOf = (from, to) => from.dx * to.dy - from.dy * to.dx;

/** How far along `line` the other one crosses it. */
export const crossingOn = (line, other) => depthOf(other, line.x, line.y) / turnOf(line, other);

export const meet = (line, other) => pointOn(line, crossingOn(line, other));

/** The least-squares line of points given by their sums, with their `scatter` about it. */
export function lineOfMoments({ n, x, y, xx, xy, yy }) {
  const spreadX = (xx - (x * x) / n) / n;
  const spreadY = (yy - (y * y) / n) / n;
  const shear = (xy - (x * y) / n) / n;
  const angle = Math.atan2(2 * shear, spreadX - spreadY) / 2;
  const gap = Math.hypot(spreadX - spreadY, 2 * shear);
  return {
    x: x / n,
    y: y / n,
    dx: Math.cos(angle),
    dy: Math.sin(angle),
    scatter: Math.sqrt(Math.max(0, spreadX + spreadY - gap) / 2),
    // Half the length of an evenly filled segment with this spread.
    reach: Math.sqrt(1.5 * (spreadX + spreadY + gap)),
  };
}

export function momentsOf(points) {
  const sums = { n: points.length, x: 0, y: 0, xx: 0, xy: 0, yy: 0 };
  for (let i = 0; i < points.length; i++) {
    const x = points[i][0];
    const y = points[i][1];
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
    sums.yy += y * y;
  }
  return sums;
}

export const addMoments = (a, b) => ({
  n: a.n + b.n,
  x: a.x + b.x,
  y: a.y + b.y,
  xx: a.xx + b.xx,
  xy: a.xy + b.xy,
  yy: a.yy + b.yy,
});
