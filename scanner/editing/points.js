export const plus = ([x, y], [dx, dy], times = 1) => [x + dx * times, y + dy * times];

export const minus = (point, other) => plus(point, other, -1);

export const dot = ([ax, ay], [bx, by]) => ax * bx + ay * by;

/** The point `share` of the way from one point to another. */
export const between = (from, to, share) => plus(from, minus(to, from), share);

export const centreOf = (points) =>
  points.reduce((sum, point) => plus(sum, point, 1 / points.length), [0, 0]);
