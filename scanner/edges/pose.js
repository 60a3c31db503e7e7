// A phone's main camera, as a share of the picture's long side.
const FOCAL_LENGTH = 0.85;

/** The direction in space of two lines that are parallel there: the way to their vanishing point. */
function sharedDirection(a, b, { width, height }) {
  const focal = FOCAL_LENGTH * Math.max(width, height);
  const offsetA = ((a.x - width / 2) * a.dy - (a.y - height / 2) * a.dx) / focal;
  const offsetB = ((b.x - width / 2) * b.dy - (b.y - height / 2) * b.dx) / focal;
  const x = a.dx * offsetB - offsetA * b.dx;
  const y = a.dy * offsetB - offsetA * b.dy;
  const z = a.dx * b.dy - a.dy * b.dx;
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

/**
 * Four sides taken as a parallelogram in space: `skew` is the cosine of its corner, 0 for a
 * rectangle, and `tilt` runs from 0, facing the camera, to 1, seen edge on.
 */
export function poseOf(sides, picture) {
  const along = sharedDirection(sides[0].track, sides[2].track, picture);
  const down = sharedDirection(sides[1].track, sides[3].track, picture);
  const skew = Math.abs(along.x * down.x + along.y * down.y + along.z * down.z);
  const facing = Math.abs(along.x * down.y - along.y * down.x) / Math.sqrt(1 - skew * skew);
  return { skew, tilt: 1 - facing };
}
