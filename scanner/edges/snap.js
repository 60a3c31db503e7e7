import { distance } from '../geometry';
import { LINES } from './candidates';
import { depthOf, lineThrough, meet, pointOn, turnOf } from './line';
import { agreedLine } from './refine';
import { findRidges } from './ridges';
import { findLines } from './segments';
import { thumbnailOf } from './thumbnail';
import { cellOf, traceEdge } from './trace';

const MOST_TURN = Math.sin((25 * Math.PI) / 180);
// The stretch next to the corner that must show an edge, as a share of the side.
const STRETCH = 0.3;
const LEAST_SUPPORT = 0.55;

// A drag asks many times about one capture.
const linesByFrame = new WeakMap();

function linesOf(frame) {
  if (!linesByFrame.has(frame)) {
    const thumbnail = thumbnailOf(frame);
    const scale = frame.width / thumbnail.width;
    const lines = findLines(findRidges(thumbnail), LINES.captured);
    linesByFrame.set(
      frame,
      lines.map(({ x, y, dx, dy }) => ({ x: x * scale, y: y * scale, dx, dy })),
    );
  }
  return linesByFrame.get(frame);
}

const footOn = (line, [x, y]) => pointOn({ ...line, x, y }, 0, -depthOf(line, x, y));

/** The most prominent edge that passes near the corner on its way towards a neighbour. */
function edgeTowards(frame, corner, neighbour, radius) {
  const side = lineThrough(corner, neighbour);
  const isNear = (line) => Math.abs(depthOf(line, ...corner)) <= radius;
  const rough = linesOf(frame).find(
    (line) => Math.abs(turnOf(line, side)) < MOST_TURN && isNear(line),
  );
  if (!rough) return null;
  const stretch = lineThrough(
    footOn(rough, corner),
    footOn(rough, pointOn(side, STRETCH * side.length)),
  );
  const edge = agreedLine(traceEdge(frame, stretch, 0), cellOf(frame));
  return edge?.support >= LEAST_SUPPORT ? edge : null;
}

/** The dragged corner, moved to a page's corner or else its edge within `radius`, or unchanged. */
export function snapCorner(frame, corners, index, radius) {
  const corner = corners[index];
  const edges = [corners[(index + 3) % 4], corners[(index + 1) % 4]]
    .map((neighbour) => edgeTowards(frame, corner, neighbour, radius))
    .filter(Boolean);
  const feet = edges
    .map((edge) => footOn(edge, corner))
    .sort((a, b) => distance(a, corner) - distance(b, corner));
  const targets = edges.length === 2 ? [meet(...edges), ...feet] : feet;
  return targets.find((target) => distance(target, corner) <= radius) ?? corner;
}
