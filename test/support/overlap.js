import { distance } from '../../scanner/geometry';

const sidesOf = (polygon) => polygon.map((point, i) => [point, polygon[(i + 1) % polygon.length]]);
const signedArea = (polygon) =>
  sidesOf(polygon).reduce((sum, [[ax, ay], [bx, by]]) => sum + (ax * by - bx * ay) / 2, 0);
const clockwise = (polygon) => (signedArea(polygon) < 0 ? [...polygon].reverse() : polygon);

function keepInside(polygon, [[ax, ay], [bx, by]]) {
  const depth = ([x, y]) => (bx - ax) * (y - ay) - (by - ay) * (x - ax);
  return sidesOf(polygon).flatMap(([from, to]) => {
    const kept = depth(from) >= 0 ? [from] : [];
    if (depth(from) >= 0 === depth(to) >= 0) return kept;
    const share = depth(from) / (depth(from) - depth(to));
    return [...kept, from.map((value, axis) => value + share * (to[axis] - value))];
  });
}

/** Intersection over union of a polygon and a convex one. */
export function overlapOf(polygon, convex) {
  const [a, b] = [clockwise(polygon), clockwise(convex)];
  const shared = signedArea(sidesOf(b).reduce(keepInside, a));
  return shared / (signedArea(a) + signedArea(b) - shared);
}

/** The distance of the worst corner from its true place, whichever corner each list starts with. */
export function cornerError(found, truth) {
  const [a, b] = [clockwise(found), clockwise(truth)];
  const worstFrom = (first) => Math.max(...a.map((at, i) => distance(at, b[(first + i) % 4])));
  return Math.min(...[0, 1, 2, 3].map(worstFrom));
}
