import { crossingOn, lineThrough, pointOn, turnOf } from './line';
import { EDGE, INSIDE, OUTSIDE, indexAt, profileOf } from './profile';

const SHARPEST_TURN = Math.sin((35 * Math.PI) / 180);
// As shares of the thumbnail's long side.
const CORNER_OVERHANG = 0.1;
const SHORTEST_SIDE = 0.09;
const LEAST_SUPPORT = 0.42;

/** The frame's own borders stand in for the sides of a page that runs out of view. */
function bordersOf({ width, height }) {
  const inset = 0.01;
  const corners = [
    [inset, inset],
    [width - inset, inset],
    [width - inset, height - inset],
    [inset, height - inset],
  ];
  return corners.map((corner, i) => lineThrough(corner, corners[(i + 1) % 4]));
}

/** Each line in both directions, since the page may lie on either side of it. */
function tracksOf(lines, thumbnail, ridges) {
  const track = ({ x, y, dx, dy }, profile, sign, isBorder) => ({
    x,
    y,
    dx: dx * sign,
    dy: dy * sign,
    profile,
    sign,
    inside: sign > 0 ? INSIDE : OUTSIDE,
    outside: sign > 0 ? OUTSIDE : INSIDE,
    isBorder,
    entries: [],
    exits: [],
  });
  return [
    ...lines.flatMap((line) => {
      const profile = profileOf(line, thumbnail, ridges);
      return [track(line, profile, 1, false), track(line, profile, -1, false)];
    }),
    ...bordersOf(thumbnail).map((line) => track(line, profileOf(line, thumbnail, ridges), 1, true)),
  ];
}

// Exactly one corner of a convex outline turns from rising to falling. Loops start there.
const isSummit = (from, to) => from.dy < 0 && to.dy >= 0;

/** Records every clockwise turn from one track to another as an exit of one and an entry of the other. */
function connect(tracks, { width, height }) {
  const overhang = CORNER_OVERHANG * Math.max(width, height);

  for (let a = 0; a < tracks.length; a++) {
    const from = tracks[a];
    for (let b = 0; b < tracks.length; b++) {
      const to = tracks[b];
      // A page that hides a corner of the frame is not in view: there, cropping has nothing to add.
      if (turnOf(from, to) < SHARPEST_TURN || (from.isBorder && to.isBorder)) continue;
      const exit = crossingOn(from, to);
      const point = pointOn(from, exit);
      const x = point[0];
      const y = point[1];
      if (x < -overhang || y < -overhang || x > width + overhang || y > height + overhang) continue;
      const entry = crossingOn(to, from);
      const corner = {
        isSummit: isSummit(from, to),
        point,
        exit,
        entry,
        exitIndex: indexAt(from.profile, exit * from.sign),
        entryIndex: indexAt(to.profile, entry * to.sign),
        sides: [],
        arrivals: [],
        closing: null,
        asStart: null,
        asEnd: null,
      };
      from.exits.push(corner);
      to.entries.push(corner);
    }
  }
}

/** Gives each corner the sides that leave it: stretches of a track with an edge along them. */
function addSides(track, shortest) {
  const { entries, exits, isBorder, sign } = track;
  const { sums, step } = track.profile;
  const loose = EDGE.loose;
  const needed = isBorder ? 0 : LEAST_SUPPORT / step;
  for (let a = 0; a < entries.length; a++) {
    const from = entries[a];
    const { entry } = from;
    const before = sums[from.entryIndex + loose];
    for (let b = 0; b < exits.length; b++) {
      const to = exits[b];
      const length = to.exit - entry;
      if (length < shortest || (sums[to.exitIndex + loose] - before) * sign < needed * length) {
        continue;
      }
      const side = { track, from, to, length, description: null };
      from.sides.push(side);
      if (to.isSummit) to.arrivals.push(side);
    }
  }
}

/** Calls `visit` with each way of closing four sides into a loop through `start`. */
function forEachLoop(start, visit) {
  const { sides, arrivals } = start;
  for (let i = 0; i < arrivals.length; i++) arrivals[i].from.closing = arrivals[i];
  for (let i = 0; i < sides.length; i++) {
    const seconds = sides[i].to.sides;
    for (let j = 0; j < seconds.length; j++) {
      const thirds = seconds[j].to.sides;
      for (let k = 0; k < thirds.length; k++) {
        const { closing } = thirds[k].to;
        if (closing !== null) visit([sides[i], seconds[j], thirds[k], closing]);
      }
    }
  }
  for (let i = 0; i < arrivals.length; i++) arrivals[i].from.closing = null;
}

/** Visits every convex quadrilateral of lines and frame borders, as its four clockwise sides. */
export function forEachOutline(lines, thumbnail, ridges, visit) {
  const tracks = tracksOf(lines, thumbnail, ridges);
  connect(tracks, thumbnail);
  const shortest = SHORTEST_SIDE * Math.max(thumbnail.width, thumbnail.height);
  tracks.forEach((track) => addSides(track, shortest));
  for (const { exits } of tracks) {
    for (const corner of exits) if (corner.arrivals.length) forEachLoop(corner, visit);
  }
}
