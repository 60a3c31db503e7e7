// The numbers that the scorer sees. Changing them calls for training again.

import { AREA, sweptBy } from './interior';
import { BANK, CHANNELS, EDGE, indexAt } from './profile';

// In thumbnail pixels: how much of a side counts as its end, and the gap left around a corner.
const END_LENGTH = 15;
const CORNER_GAP = 3;
// A phone's main camera, as a share of the picture's long side.
const FOCAL_LENGTH = 0.85;

/** The mean of a channel between two indexes of a profile; 0 where the line is out of view. */
const meanOf = (sums, from, to, channel) =>
  from === to ? 0 : ((sums[to + channel] - sums[from + channel]) * CHANNELS) / (to - from);

/** A page's edge reaches its corner and stops there; `onward` points away from the side. */
function describeEnd({ profile, sign, inside }, along, onward) {
  const { sums } = profile;
  const at = (distance) => indexAt(profile, (along + onward * distance) * sign);
  const [before, corner, past, beyond] = [at(-END_LENGTH), at(0), at(CORNER_GAP), at(END_LENGTH)];
  const light = inside + BANK.light;
  return {
    reached: meanOf(sums, before, corner, EDGE.strength),
    supported: meanOf(sums, before, corner, EDGE.loose),
    overrun: meanOf(sums, past, beyond, EDGE.strength),
    continued: meanOf(sums, past, beyond, inside + BANK.brighter),
    drop:
      past === beyond ? 0 : meanOf(sums, before, corner, light) - meanOf(sums, past, beyond, light),
  };
}

/** One side's `features`, and what it adds to the description of each outline that it is part of. */
export function describeSide({ track, from, to, length }, { thumbnail, rowSums }) {
  const { profile, inside, outside, isBorder } = track;
  const mean = (channel) => meanOf(profile.sums, from.entryIndex, to.exitIndex, channel);
  const { min, max, abs } = Math;
  from.asStart ??= describeEnd(track, from.entry, -1);
  to.asEnd ??= describeEnd(track, to.exit, 1);
  const start = from.asStart;
  const end = to.asEnd;
  const light = mean(inside + BANK.light);
  const seen = (abs(to.exitIndex - from.entryIndex) / CHANNELS) * profile.step;
  const features = [
    isBorder ? 1 : 0,
    length / max(thumbnail.width, thumbnail.height),
    min(1, seen / length),
    mean(EDGE.loose),
    mean(EDGE.tight),
    mean(EDGE.strength),
    mean(EDGE.step),
    mean(EDGE.tint),
    mean(EDGE.shade),
    mean(inside + BANK.brighter),
    mean(outside + BANK.brighter),
    light,
    light - mean(inside + BANK.farLight),
    light - mean(outside + BANK.light),
    light - mean(outside + BANK.farLight),
    mean(inside + BANK.colour),
    mean(outside + BANK.colour),
    mean(inside + BANK.ink),
    mean(outside + BANK.ink),
    mean(inside + BANK.drift),
    mean(outside + BANK.drift),
    min(start.reached, end.reached),
    min(start.supported, end.supported),
    max(start.supported, end.supported),
    min(start.overrun, end.overrun),
    max(start.overrun, end.overrun),
    start.continued + end.continued,
    min(start.drop, end.drop),
    max(start.drop, end.drop),
  ];
  const swept = sweptBy(rowSums, from.point, to.point);
  return { features, swept, light, warm: mean(inside + BANK.warm), embedding: null };
}

const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** How far from square the corners are in space (a cosine), and how far the plane is tilted. */
function poseOf(sides, { width, height }) {
  const focal = FOCAL_LENGTH * Math.max(width, height);
  const planes = sides.map(({ track: { x, y, dx, dy } }) => [
    -dy,
    dx,
    ((x - width / 2) * dy - (y - height / 2) * dx) / focal,
  ]);
  const along = cross(planes[0], planes[2]);
  const down = cross(planes[1], planes[3]);
  const facing = cross(along, down);
  return {
    skew: Math.abs(dot(along, down)) / Math.sqrt(dot(along, along) * dot(down, down)),
    tilt: 1 - Math.abs(facing[2]) / Math.sqrt(dot(facing, facing)),
  };
}

/** The shape of a whole outline, and how its inside differs from the rest of the picture. */
export function describeOutline(sides, { thumbnail, rowSums: { totals } }) {
  const { min, max, abs, sqrt } = Math;
  const [a, b, c, d] = sides.map((side) => side.description);
  const inner = totals.map((_, i) => a.swept[i] + b.swept[i] + c.swept[i] + d.swept[i]);
  const count = max(1, inner[AREA.count]);
  const rest = max(1, totals[AREA.count] - count);
  const within = (channel) => inner[channel] / count;
  const around = (channel) => (totals[channel] - inner[channel]) / rest;
  const deviation = (mean) => sqrt(max(0, mean(AREA.lightSquared) - mean(AREA.light) ** 2));
  const wide = sides[0].length + sides[2].length;
  const tall = sides[1].length + sides[3].length;
  const centre = (axis) => sides.reduce((sum, { from }) => sum + from.point[axis], 0) / 4;
  const { skew, tilt } = poseOf(sides, thumbnail);
  return [
    sqrt(count / totals[AREA.count]),
    min(wide, tall) / max(wide, tall),
    Math.hypot(centre(0) / thumbnail.width - 0.5, centre(1) / thumbnail.height - 0.5),
    skew,
    tilt,
    within(AREA.light),
    around(AREA.light),
    deviation(within),
    deviation(around),
    sqrt(abs(within(AREA.ink))),
    sqrt(abs(around(AREA.ink))),
    inner[AREA.ink] / (totals[AREA.ink] + 5),
    within(AREA.edges),
    around(AREA.edges),
    within(AREA.colour),
    around(AREA.colour),
    max(a.light, b.light, c.light, d.light) - min(a.light, b.light, c.light, d.light),
    max(a.warm, b.warm, c.warm, d.warm) - min(a.warm, b.warm, c.warm, d.warm),
    (a.light + b.light + c.light + d.light) / 4 - within(AREA.light),
  ];
}
