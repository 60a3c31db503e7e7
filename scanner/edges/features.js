// The numbers that the scorer sees. Changing them calls for training again.

import { AREA, sweptBy } from './interior';
import { BANK, CHANNELS, EDGE, indexAt } from './profile';

// In thumbnail pixels: how much of a side counts as its end, and the gap left around a corner.
const END_LENGTH = 15;
const CORNER_GAP = 3;

/** The mean of a channel between two indexes of a profile; 0 where the line is out of view. */
const meanOf = (sums, from, to, channel) =>
  from === to ? 0 : ((sums[to + channel] - sums[from + channel]) * CHANNELS) / (to - from);

/** A page's edge reaches its corner and stops there; `onward` points away from the side. */
function describeEnd({ profile, sign, inside }, along, onward) {
  const { sums } = profile;
  const at = (distance) => indexAt(profile, (along + onward * distance) * sign);
  const before = at(-END_LENGTH);
  const corner = at(0);
  const past = at(CORNER_GAP);
  const beyond = at(END_LENGTH);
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
  const warm = mean(inside + BANK.warm);
  return { features, isBorder, start: from.point, length, swept, light, warm, embedding: null };
}

export const OUTLINE_FEATURES = 19;

const spreadOf = (a, b, c, d) => Math.max(a, b, c, d) - Math.min(a, b, c, d);
const deviationOf = (mean, meanSquare) => Math.sqrt(Math.max(0, meanSquare - mean * mean));

/** Writes the shape of a whole outline, and how its inside differs from the rest of the picture. */
export function describeOutline(sides, pose, { thumbnail, rowSums: { totals } }, features) {
  const [a, b, c, d] = sides;
  const { min, max, abs, sqrt } = Math;
  const inner = (channel) =>
    a.swept[channel] + b.swept[channel] + c.swept[channel] + d.swept[channel];
  const count = max(1, inner(AREA.count));
  const rest = max(1, totals[AREA.count] - count);
  const within = (channel) => inner(channel) / count;
  const around = (channel) => (totals[channel] - inner(channel)) / rest;
  const wide = a.length + c.length;
  const tall = b.length + d.length;
  const offX = (a.start[0] + b.start[0] + c.start[0] + d.start[0]) / 4 / thumbnail.width - 0.5;
  const offY = (a.start[1] + b.start[1] + c.start[1] + d.start[1]) / 4 / thumbnail.height - 0.5;
  const light = within(AREA.light);
  const lightAround = around(AREA.light);
  let i = 0;
  features[i++] = sqrt(count / totals[AREA.count]);
  features[i++] = min(wide, tall) / max(wide, tall);
  features[i++] = sqrt(offX * offX + offY * offY);
  features[i++] = pose.skew;
  features[i++] = pose.tilt;
  features[i++] = light;
  features[i++] = lightAround;
  features[i++] = deviationOf(light, within(AREA.lightSquared));
  features[i++] = deviationOf(lightAround, around(AREA.lightSquared));
  features[i++] = sqrt(abs(within(AREA.ink)));
  features[i++] = sqrt(abs(around(AREA.ink)));
  features[i++] = inner(AREA.ink) / (totals[AREA.ink] + 5);
  features[i++] = within(AREA.edges);
  features[i++] = around(AREA.edges);
  features[i++] = within(AREA.colour);
  features[i++] = around(AREA.colour);
  features[i++] = spreadOf(a.light, b.light, c.light, d.light);
  features[i++] = spreadOf(a.warm, b.warm, c.warm, d.warm);
  features[i] = (a.light + b.light + c.light + d.light) / 4 - light;
}
