// A handle is the list of the corners that it moves: one for a corner, two for a side.
import { findPage, snapCorner } from '../edges';
import { distance, isUsableQuad } from '../geometry';
import { between, centreOf, dot, minus, plus } from './points';

// As a share of the picture's short side. It keeps two handles from lying on each other.
const SHORTEST_SIDE = 0.1;
const HALVINGS = 12;

const inside = ({ width, height }, [x, y]) => [
  Math.min(Math.max(x, 0), width),
  Math.min(Math.max(y, 0), height),
];

const shortestSide = (corners) =>
  Math.min(...corners.map((corner, index) => distance(corner, corners[(index + 1) % 4])));

/** Moves the corners as far towards `wanted` as leaves a page inside the picture. */
function approach(picture, corners, wanted) {
  const least = Math.min(
    SHORTEST_SIDE * Math.min(picture.width, picture.height),
    shortestSide(corners),
  );
  const isAllowed = (shape) => isUsableQuad(shape) && shortestSide(shape) >= least;
  const goal = wanted.map((corner) => inside(picture, corner));
  if (isAllowed(goal)) return goal;

  let reached = corners;
  for (let share = 0, step = 1 / 2; step > 2 ** -HALVINGS; step /= 2) {
    const shape = corners.map((corner, index) => between(corner, goal[index], share + step));
    if (!isAllowed(shape)) continue;
    reached = shape;
    share += step;
  }
  return reached;
}

/** A side stays parallel to itself while its ends slide along their other sides. */
function slideSide(corners, [first, second], shift) {
  const [alongX, alongY] = minus(corners[second], corners[first]);
  const across = [-alongY, alongX];
  const rails = { [first]: (first + 3) % 4, [second]: (second + 1) % 4 };
  return corners.map((corner, index) => {
    if (!(index in rails)) return corner;
    const rail = minus(corners[rails[index]], corner);
    return plus(corner, rail, dot(shift, across) / dot(rail, across));
  });
}

/** The corners after a handle is moved by `shift`, in the picture's pixels. */
export function moveHandle(picture, corners, handle, shift) {
  const wanted =
    handle.length === 2
      ? slideSide(corners, handle, shift)
      : corners.map((corner, index) => (index === handle[0] ? plus(corner, shift) : corner));
  return approach(picture, corners, wanted);
}

/** The corners after a handle has settled on any paper edge within `radius`. */
export function snapHandle(frame, corners, handle, radius) {
  const wanted = corners.map((corner, index) =>
    handle.includes(index) ? snapCorner(frame, corners, index, radius) : corner,
  );
  return approach(frame, corners, wanted);
}

export const handlePoint = (corners, handle) => centreOf(handle.map((index) => corners[index]));

/** The page in a captured picture, with a cut-off corner brought to the border, or null. */
export function findCrop(frame) {
  const corners = findPage(frame)?.map((corner) => inside(frame, corner));
  return isUsableQuad(corners) ? corners : null;
}
