import { addMoments, depthOf, lineOfMoments, momentsOf, turnOf } from './line';

const SAME_DIRECTION = Math.cos((24 * Math.PI) / 180);
const SHORTEST = 6;
const BENT_SCATTER = 0.9;
const NOISE_STRENGTH = 7;
const CLEAREST = 80;
const MOST_SEGMENTS = 160;
const JOIN_TURN = 0.2;
const JOIN_DISTANCE = 1.8;

/** Runs of touching edge pixels that face the same way, as lists of pixel indexes. */
function growChains({ width, pixels, strength, normalX, normalY }) {
  const neighbours = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const free = strength.slice();
  const queue = new Int32Array(pixels.length);
  const sameDirection = SAME_DIRECTION * SAME_DIRECTION;
  const chains = [];
  let end = 0;
  for (let p = 0, count = pixels.length; p < count; p++) {
    const seed = pixels[p];
    if (free[seed] === 0) continue;
    const start = end;
    let sumX = normalX[seed];
    let sumY = normalY[seed];
    free[seed] = 0;
    queue[end++] = seed;
    for (let head = start; head < end; head++) {
      const from = queue[head];
      for (let k = 0; k < 8; k++) {
        const to = from + neighbours[k];
        if (free[to] === 0) continue;
        const x = normalX[to];
        const y = normalY[to];
        const agreement = x * sumX + y * sumY;
        if (agreement * agreement < sameDirection * (sumX * sumX + sumY * sumY)) continue;
        sumX += agreement > 0 ? x : -x;
        sumY += agreement > 0 ? y : -y;
        free[to] = 0;
        queue[end++] = to;
      }
    }
    if (end - start >= SHORTEST) chains.push(queue.subarray(start, end));
  }
  return chains;
}

/** Long and clear chains matter most, but a long faint one outranks a short bold one. */
function weigh(chain, ridges) {
  const planeOfStrength = ridges.strength;
  let total = 0;
  for (let i = 0; i < chain.length; i++) total += planeOfStrength[chain[i]];
  const strength = total / chain.length;
  const clarity = Math.log(Math.min(strength, CLEAREST) / NOISE_STRENGTH);
  return { chain, strength, weight: (chain.length - SHORTEST / 2) * clarity };
}

/** The points as one straight piece, or, if they bend, as one rough piece and its halves. */
function piecesOf(points, strength, weight) {
  const moments = momentsOf(points);
  const line = lineOfMoments(moments);
  if (line.scatter < BENT_SCATTER || points.length < 4 * SHORTEST) {
    return [{ moments, line, strength, weight }];
  }
  const isAhead = (point) => (point[0] - line.x) * line.dx + (point[1] - line.y) * line.dy > 0;
  const halves = [points.filter(isAhead), points.filter((point) => !isAhead(point))];
  return [
    { moments, line, strength, weight },
    ...halves.flatMap((half) => piecesOf(half, strength, (weight * half.length) / points.length)),
  ];
}

function liesOn(line, { x, y, dx, dy, reach }) {
  const away = Math.abs((x - line.x) * line.dx + (y - line.y) * line.dy);
  // A short line says less about where its distant continuation lies.
  const allowed = JOIN_DISTANCE + Math.min(1.5, (0.3 * away) / line.reach);
  return (
    Math.abs(depthOf(line, x + dx * reach, y + dy * reach)) < allowed &&
    Math.abs(depthOf(line, x - dx * reach, y - dy * reach)) < allowed
  );
}

const heaviestFirst = (a, b) => b.weight - a.weight;

/** Joins the pieces of an edge that a finger, a cable or a change of background broke. */
function joinCollinear(pieces) {
  const groups = [];
  for (const piece of pieces.sort(heaviestFirst)) {
    const group = groups.find(
      ({ line }) => Math.abs(turnOf(line, piece.line)) < JOIN_TURN && liesOn(line, piece.line),
    );
    if (group) {
      group.moments = addMoments(group.moments, piece.moments);
      group.line = lineOfMoments(group.moments);
      group.weight += piece.weight;
    } else {
      groups.push(piece);
    }
  }
  return groups;
}

/** People aim at the page, so its edges lie around the middle and do not point at it. */
function framingOf(line, { width, height }) {
  const off = Math.hypot(line.x / width - 0.5, line.y / height - 0.5);
  const along = Math.abs((line.x - width / 2) * line.dx + (line.y - height / 2) * line.dy);
  return (1 - off) / (1 + (3 * along) / Math.max(width, height));
}

/** The heaviest groups, with each direction worth less the more lines it already has. */
function varied(groups, count) {
  const ranked = groups.sort(heaviestFirst).slice(0, 3 * count);
  const discounted = ranked.map(({ line, strength, weight }, rank) => {
    let parallels = 0;
    for (let i = 0; i < rank; i++) if (Math.abs(turnOf(line, ranked[i].line)) < 0.3) parallels++;
    return { line, strength, weight: weight / (3 + parallels) };
  });
  return discounted.sort(heaviestFirst).slice(0, count);
}

/** The `count` most prominent straight lines, in coordinates where pixel centres are at halves. */
export function findLines(ridges, count) {
  const { width } = ridges;
  const pieces = growChains(ridges)
    .map((chain) => weigh(chain, ridges))
    .sort(heaviestFirst)
    .slice(0, MOST_SEGMENTS)
    .flatMap(({ chain, strength, weight }) => {
      const points = [];
      for (let i = 0; i < chain.length; i++) {
        points.push([(chain[i] % width) + 0.5, ((chain[i] / width) | 0) + 0.5]);
      }
      return piecesOf(points, strength, weight);
    });
  const groups = joinCollinear(pieces);
  for (const group of groups) group.weight *= framingOf(group.line, ridges);
  return varied(groups, count).map(({ line, strength }) => ({ ...line, strength }));
}
