import { distance, isUsableQuad } from '../geometry';
import { depthOf, lineOfMoments, lineThrough, meet, momentsOf } from './line';
import { cellOf, traceEdge } from './trace';

// How far a curled or folded edge may leave the straight line, as a share of the page's size.
const MOST_BULGE = 0.12;
// In cells: how far a point may lie from a line and still be on it.
const TOLERANCE = 0.8;
const END_SHARE = 0.3;
const FARTHEST_MOVE = 0.25;

/** The line that most of the probes agree on, and their `support` as a share; null without one. */
export function agreedLine(probes, tolerance) {
  const points = probes.filter(Boolean);
  const near = (line) => points.filter((at) => Math.abs(depthOf(line, at[0], at[1])) < tolerance);
  const apart = Math.ceil(points.length / 3);
  let agreeing = [];
  for (let i = 0; i + apart < points.length && agreeing.length < points.length; i++) {
    const others = near(lineThrough(points[i], points[i + apart]));
    if (others.length > agreeing.length) agreeing = others;
  }
  if (agreeing.length < 4) return null;
  const fitted = near(lineOfMoments(momentsOf(agreeing)));
  if (fitted.length > agreeing.length) agreeing = fitted;
  return { ...lineOfMoments(momentsOf(agreeing)), support: agreeing.length / probes.length };
}

/** The lines that a side leaves its first corner along and meets its second along. */
function endsOf(frame, rough, reach) {
  const tolerance = TOLERANCE * cellOf(frame);
  const probes = traceEdge(frame, rough, reach);
  const whole = agreedLine(probes, tolerance);
  const straight = whole?.support >= 0.3 ? whole : rough;
  const count = Math.round(END_SHARE * probes.length);
  return [probes.slice(0, count), probes.slice(-count)].map((end) => {
    const onStraight = end.filter((at) => at && Math.abs(depthOf(straight, ...at)) < tolerance);
    const bent = agreedLine(end, tolerance);
    const isBent = bent?.support >= 0.55 && bent.support > onStraight.length / count + 0.15;
    return isBent ? bent : straight;
  });
}

/**
 * Moves rough corners to where the paper's edges meet in the full picture. Sides marked in
 * `isBorder` are the frame's own, and stay.
 */
export function refineCorners(frame, corners, isBorder) {
  const sides = corners.map((corner, i) => lineThrough(corner, corners[(i + 1) % 4]));
  const size = sides.reduce((sum, { length }) => sum + length, 0) / 4;
  const ends = sides.map((side, i) => {
    const reach = (MOST_BULGE * Math.min(size, 1.5 * sides[(i + 1) % 4].length)) / cellOf(frame);
    return isBorder[i] ? [side, side] : endsOf(frame, side, reach);
  });
  const refined = corners.map((corner, i) => {
    const meeting = meet(ends[(i + 3) % 4][1], ends[i][0]);
    return distance(meeting, corner) < FARTHEST_MOVE * size ? meeting : corner;
  });
  return isUsableQuad(refined) ? refined : corners;
}
