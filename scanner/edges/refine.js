import { distance, isUsableQuad } from '../geometry';
import { depthOf, lineOfMoments, lineThrough, meet, momentsOf } from './line';
import { cellOf, traceEdge } from './trace';

// How far a curled or folded edge may leave the straight line, as a share of the page's size.
const MOST_BULGE = 0.2;
// In cells: how far a point may lie from a line and still be on it, and the first search's reach.
const TOLERANCE = 0.65;
const NEARBY = 6;
const END_PROBES = 9;
// Shares of the probes: for a side fully seen, for a line to be trusted, and for a bent end.
const COMPLETE_SUPPORT = 0.85;
const STRAIGHT_SUPPORT = 0.3;
const BENT_SUPPORT = 0.5;
// As a share of the page's size.
const FARTHEST_MOVE = 0.25;

const pointsNear = (line, points, tolerance) =>
  points.filter((at) => Math.abs(depthOf(line, at[0], at[1])) < tolerance);

/** The line that most of the probes agree on, and their `support` as a share; null without one. */
export function agreedLine(probes, tolerance) {
  const points = probes.filter(Boolean);
  const near = (line) => pointsNear(line, points, tolerance);
  const apart = Math.ceil(points.length / 3);
  let agreeing = [];
  for (let i = 0; i + apart < points.length && agreeing.length < points.length - 1; i++) {
    const others = near(lineThrough(points[i], points[i + apart]));
    if (others.length > agreeing.length) agreeing = others;
  }
  if (agreeing.length < 4) return null;
  const fitted = near(lineOfMoments(momentsOf(agreeing)));
  if (fitted.length > agreeing.length) agreeing = fitted;
  return { ...lineOfMoments(momentsOf(agreeing)), support: agreeing.length / probes.length };
}

const endsOf = (probes) => [probes.slice(0, END_PROBES), probes.slice(-END_PROBES)];

/** The lines that a side leaves its first corner along and meets its second along. */
function tangentsOf(frame, rough, reach) {
  const tolerance = TOLERANCE * cellOf(frame);
  // Most edges stay near the rough line, which spares the wider search.
  const nearby = traceEdge(frame, rough, NEARBY);
  const shown = (end) => end.filter(Boolean).length / END_PROBES;
  const isComplete =
    endsOf(nearby).every((end) => shown(end) >= COMPLETE_SUPPORT) &&
    agreedLine(nearby, (NEARBY * tolerance) / 2)?.support >= COMPLETE_SUPPORT;
  const probes = isComplete ? nearby : traceEdge(frame, rough, reach);
  const whole = agreedLine(probes, tolerance);
  const straight = whole?.support >= STRAIGHT_SUPPORT ? whole : rough;
  return endsOf(probes).map((end) => {
    const onStraight = pointsNear(straight, end.filter(Boolean), tolerance).length / END_PROBES;
    const bent = agreedLine(end, tolerance);
    return bent?.support >= BENT_SUPPORT && bent.support > onStraight ? bent : straight;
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
    return isBorder[i] ? [side, side] : tangentsOf(frame, side, reach);
  });
  const refined = corners.map((corner, i) => {
    const meeting = meet(ends[(i + 3) % 4][1], ends[i][0]);
    return distance(meeting, corner) < FARTHEST_MOVE * size ? meeting : corner;
  });
  return isUsableQuad(refined) ? refined : corners;
}
